import {
  requiresMembership,
  type Endpoint,
} from '@rotaloom/core/contract/endpoint';
import { problemSchema } from '@rotaloom/core/contract/problem';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.BaseSchema;

const FILE_SCHEMA: JsonSchema = { type: 'string', format: 'binary' };

function toJsonSchema(schema: z.ZodType, io: 'input' | 'output'): JsonSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
  });
  return jsonSchema;
}

function describeParameters(
  schema: z.ZodType | undefined,
  location: 'path' | 'query',
): object[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = toJsonSchema(schema, 'input');
  return Object.entries(properties).map(([name, propertySchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: propertySchema,
  }));
}

function describeHeaders({ access, method }: Endpoint): object[] {
  if (!requiresMembership(access)) return [];
  const organisationId = {
    name: 'Organisation-Id',
    in: 'header',
    required: true,
    schema: { type: 'string', format: 'uuid' },
  };
  const idempotencyKey = {
    name: 'Idempotency-Key',
    in: 'header',
    schema: { type: 'string' },
  };
  return method === 'POST'
    ? [organisationId, idempotencyKey]
    : [organisationId];
}

function describeRequestBody({ body, upload }: Endpoint): object | undefined {
  const schema = body && toJsonSchema(body, 'input');
  if (!upload)
    return (
      schema && {
        required: Boolean(schema.required),
        content: { 'application/json': { schema } },
      }
    );
  const formSchema = {
    type: 'object',
    properties: { ...schema?.properties, file: FILE_SCHEMA },
    required: [...(schema?.required ?? []), 'file'],
  };
  return {
    required: true,
    content: { 'multipart/form-data': { schema: formSchema } },
  };
}

function describeSuccess({ response, download, status }: Endpoint): object {
  if (download)
    return {
      200: {
        description: 'The file',
        content: { '*/*': { schema: FILE_SCHEMA } },
      },
    };
  if (!response) return { 204: { description: 'Success' } };
  const content = {
    'application/json': { schema: toJsonSchema(response, 'output') },
  };
  return { [status ?? 200]: { description: 'Success', content } };
}

function describeOperation(endpoint: Endpoint): object {
  return {
    summary: endpoint.summary,
    description: `Access: ${endpoint.access}`,
    tags: [endpoint.path.split('/')[1]],
    security: endpoint.access === 'public' ? [] : [{ session: [] }],
    parameters: [
      ...describeHeaders(endpoint),
      ...describeParameters(endpoint.params, 'path'),
      ...describeParameters(endpoint.query, 'query'),
    ],
    requestBody: describeRequestBody(endpoint),
    responses: {
      ...describeSuccess(endpoint),
      default: { $ref: '#/components/responses/Problem' },
    },
  };
}

export function buildOpenApiDocument(
  endpoints: Endpoint[],
  publicUrl: string,
): object {
  const paths: Record<string, object> = {};
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [endpoint.method.toLowerCase()]: describeOperation(endpoint),
    };
  }
  const problemContent = {
    'application/problem+json': {
      schema: toJsonSchema(problemSchema, 'output'),
    },
  };
  return {
    openapi: '3.1.0',
    info: { title: 'Rotaloom', version: '1' },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: {
        Problem: { description: 'An error', content: problemContent },
      },
    },
  };
}
