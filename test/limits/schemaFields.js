// Reads a route's fields from its operation in the served OpenAPI document.
import { randomUUID } from 'node:crypto';
import { inDays } from '#test/supply.js';

function listAlternatives(schema) {
  if (schema.anyOf) {
    return schema.anyOf.flatMap((member) => listAlternatives({ examples: schema.examples, ...member }));
  }
  return [schema.type].flat().flatMap((type) => (type === 'null' ? [] : { ...schema, type }));
}

function createSample(schema) {
  const [{ type, format, examples, enum: members, minimum, items, properties, required = [] }] =
    listAlternatives(schema);
  if (examples ?? members) return (examples ?? members)[0];
  if (type === 'object') return Object.fromEntries(required.map((name) => [name, createSample(properties[name])]));
  if (type === 'array') return [createSample(items)];
  if (type === 'integer') return minimum;
  if (type === 'boolean') return true;
  if (format === 'uuid') return randomUUID();
  return format === 'date' ? inDays(3) : 'Sample';
}

function listChildSchemas({ items, properties = {}, propertyNames, additionalProperties }) {
  if (items) return [[0, items]];
  return propertyNames ? [[createSample(propertyNames), additionalProperties]] : Object.entries(properties);
}

/**
 * Every field below `schema`, at any depth, as `{path, schemas, validValue, parentValues}`. Values come from
 * `validValue` where it has them, and are otherwise sampled from the schema.
 */
export function listFields(schema, validValue, parentPath = [], parentValues = []) {
  return listChildSchemas(listAlternatives(schema)[0]).flatMap(([key, childSchema]) => {
    const path = [...parentPath, key];
    const value = validValue[key] ?? createSample(childSchema);
    return [
      { path, schemas: listAlternatives(childSchema), validValue: value, parentValues },
      ...listFields(childSchema, value, path, [...parentValues, value]),
    ];
  });
}

/** One object schema for all that an `operation` reads: `params`, `query`, `body` and the upload's `fileName`. */
export function buildRequestSchema({ parameters, requestBody }) {
  const collectParameters = (location) => ({
    type: 'object',
    properties: Object.fromEntries(
      parameters.filter((parameter) => parameter.in === location).map(({ name, schema }) => [name, schema]),
    ),
  });
  const [content] = Object.values(requestBody?.content ?? {});
  const { file, ...bodyProperties } = content?.schema.properties ?? {};
  return {
    type: 'object',
    properties: {
      params: collectParameters('path'),
      query: collectParameters('query'),
      ...(content && { body: { type: 'object', properties: bodyProperties } }),
      ...(file && { fileName: { type: 'string' } }),
    },
  };
}
