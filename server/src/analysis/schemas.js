/** Returns the JSON Schema of an object that must have all of `properties`. */
export function createObjectSchema(properties) {
  return {type: 'object', properties, required: Object.keys(properties)};
}
