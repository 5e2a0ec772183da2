import * as z from 'zod/mini';
import { settings } from '../settings.js';
import { VERSION } from '../version.js';

const ERROR_SCHEMA = z.object({
  error: z.object({ code: z.string(), message: z.string(), fields: z.optional(z.record(z.string(), z.string())) }),
});

const IDEMPOTENCY_KEY = {
  name: 'Idempotency-Key',
  in: 'header',
  description: 'The same user and key get the first answer again, and no second effect.',
  schema: { type: 'string', maxLength: 255 },
};

function jsonSchema(schema) {
  const { $schema, ...rest } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return rest;
}

function parameters(route) {
  const inPath = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const { properties = {}, required = [] } = route.query ? jsonSchema(route.query) : {};
  const inQuery = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
  const takesKey = route.writes && !route.policy.isPublic;
  return [...inPath, ...inQuery, ...(takesKey ? [{ $ref: '#/components/parameters/IdempotencyKey' }] : [])];
}

function requestBody({ body, upload }) {
  const schema = body && jsonSchema(body);
  const json = schema && { 'application/json': { schema } };
  const requiredFields = [...(upload && !upload.optional ? ['file'] : []), ...(schema?.required ?? [])];
  const required = requiredFields.length > 0;
  if (!upload) return json && { required, content: json };
  const properties = { file: { type: 'string', format: 'binary' }, ...schema?.properties };
  return {
    required,
    content: {
      'multipart/form-data': { schema: { type: 'object', properties, required: requiredFields } },
      ...(upload.optional && json),
    },
  };
}

/** `POST /rfqs/:id/price-sheet` as `postRfqsIdPriceSheet`, which client generators use as a function name. */
const buildOperationId = ({ method, path }) =>
  method.toLowerCase() + path.replace(/\W+(\w)/g, (_, letter) => letter.toUpperCase());

const operation = (route) => ({
  operationId: buildOperationId(route),
  summary: route.summary,
  description: [route.description, `Who may call it: ${route.policy.description}`].filter(Boolean).join('\n\n'),
  tags: [route.path.split('/')[1]],
  security: route.policy.isPublic ? [] : undefined,
  parameters: parameters(route),
  requestBody: requestBody(route),
  responses: {
    '2XX': { description: route.answer ?? 'Done.' },
    default: { $ref: '#/components/responses/Refusal' },
  },
});

export function openApiDocument(routes) {
  const paths = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Hawser', version: VERSION },
    servers: [{ url: `${settings.publicUrl}/api` }],
    security: [{ session: [] }],
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      parameters: { IdempotencyKey: IDEMPOTENCY_KEY },
      responses: {
        Refusal: {
          description: 'Nothing changed.',
          content: { 'application/json': { schema: jsonSchema(ERROR_SCHEMA) } },
        },
      },
    },
  };
}
