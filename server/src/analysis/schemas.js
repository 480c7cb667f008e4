/** Returns the JSON Schema of an object that must have all of `properties`. */
export function createObjectSchema(properties) {
  return {type: 'object', properties, required: Object.keys(properties)};
}

/** Like `createObjectSchema`, for a model server, which would otherwise let the model add properties. */
export function createClosedObjectSchema(properties) {
  return {...createObjectSchema(properties), additionalProperties: false};
}
