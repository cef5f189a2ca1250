import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { problemSchema } from './problem.ts';

const problem = {
  description: 'A problem.',
  content: { 'application/problem+json': { schema: problemSchema } },
};

/** Builds the OpenAPI document from the schemas of the routes that are registered after this. */
export async function describeRoutes(app: FastifyInstance, title: string): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title, version: '1' },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: (route) => {
      const response = { ...(route.schema?.response as object | undefined), default: problem };
      const hide = route.schema?.hide ?? !route.schema;
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response, hide } });
    },
    transformObject: jsonSchemaTransformObject,
  });
}
