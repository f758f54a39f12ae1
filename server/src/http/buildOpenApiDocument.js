import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { errorSchema } from './schemas.js';

const SECURITY_BY_AUTHENTICATION = {
  required: [{ bearerToken: [] }],
  optional: [{}, { bearerToken: [] }],
  none: [],
};

function describeContent(mediaType, schema) {
  return { content: { [mediaType]: { schema } } };
}

function describeBody({ body, upload }) {
  if (!upload) return body && { required: true, ...describeContent('application/json', body) };
  const formSchema = z.object({
    [upload.field]: z.string().meta({ format: 'binary' }),
    ...body?.shape,
  });
  return { required: true, ...describeContent('multipart/form-data', formSchema) };
}

function describeSuccess({ response, responseType }) {
  if (response)
    return { 200: { description: 'Success', ...describeContent('application/json', response) } };
  if (responseType)
    return { 200: { description: 'Success', ...describeContent(responseType, z.string()) } };
  return { 204: { description: 'Success' } };
}

/** @param {import('./createRouter.js').Route[]} routes */
export function buildOpenApiDocument(routes) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });
  for (const route of routes) {
    registry.registerPath({
      operationId: route.operationId,
      summary: route.summary,
      method: route.method,
      path: route.path.replace(/:(\w+)/g, '{$1}'),
      security: SECURITY_BY_AUTHENTICATION[route.authentication ?? 'required'],
      request: { params: route.params, query: route.query, body: describeBody(route) },
      responses: {
        ...describeSuccess(route),
        default: {
          description: 'Error',
          ...describeContent('application/json', z.object({ error: errorSchema })),
        },
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Keyturn API', version: '1.0.0' },
  });
}
