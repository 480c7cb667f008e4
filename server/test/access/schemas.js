import {OPENAPI, OPERATIONS} from '../support/openApi.js';

/** `value` with each `$ref`, at any depth, replaced by its target. */
export function resolveReferences(value) {
  if (Array.isArray(value)) {
    return value.map(resolveReferences);
  }
  if (value === null || typeof value !== 'object') {
    return value;
  }
  const {$ref: reference, ...fields} = value;
  const target = reference
    ?.split('/')
    .slice(1)
    .reduce((parent, name) => parent[name], OPENAPI);
  const resolvedEntries = Object.entries(fields).map(([name, field]) => [name, resolveReferences(field)]);
  return {...resolveReferences(target), ...Object.fromEntries(resolvedEntries)};
}

/** The operations that take a JSON body, with its `schema`. */
export const JSON_OPERATIONS = OPERATIONS.flatMap((operation) => {
  const schema = operation.requestBody?.content['application/json']?.schema;
  return schema ? [{...operation, schema: resolveReferences(schema)}] : [];
});

/** Lists `schema` and all schemas in it. `keys` lead from the body to the value; 0 stands for an array's items. */
export function listFields(schema, keys = []) {
  return [
    {schema, keys},
    ...(schema.oneOf ?? []).flatMap((variant) => listFields(variant, keys)),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, field]) => listFields(field, [...keys, name])),
    ...(schema.items ? listFields(schema.items, [...keys, 0]) : []),
  ];
}

export function hasType(schema, type) {
  return [schema.type].flat().includes(type);
}
