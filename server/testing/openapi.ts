import { Ajv2020, type ErrorObject } from 'ajv/dist/2020.js';
import formats from 'ajv-formats';
import { callApi, type Reply } from './call-api.ts';
import './server-of-this-file.ts';

type Content = Record<string, { schema: { properties?: Record<string, unknown> } }>;

interface Operation {
  summary?: string;
  description: string;
  security: object[];
  parameters?: { name: string; required: boolean; schema: object }[];
  requestBody?: { required: boolean; content: Content };
  responses: Record<string, { content?: Content }>;
}

type Document = {
  paths: Record<string, Record<string, Operation>>;
  components: object;
};

export const { body: document } = await callApi<Document>('GET', '/openapi.json');

const ajv = new Ajv2020({ allErrors: true, keywords: ['components'], allowUnionTypes: true });
formats.default(ajv);

/** `route` is written as in the route table: `GET /assets/:id`. */
export function operationOf(route: string): Operation {
  const [method = '', path = ''] = route.split(' ');
  const operation = document.paths[path.replace(':id', '{id}')]?.[method.toLowerCase()];
  if (operation === undefined) throw new Error(`${route} is not in the OpenAPI document.`);
  return operation;
}

/** Each way in which a real reply differs from what the document says of it. */
export function driftOf(route: string, { status, body }: Reply<unknown>): (string | ErrorObject)[] {
  const { responses } = operationOf(route);
  const documented = responses[status] ?? (status >= 400 ? responses.default : undefined);
  if (documented === undefined) return [`The status ${status} is not documented.`];

  const { 'application/json': json, ...files } = documented.content ?? {};
  if (status === 204) return documented.content ? ['A 204 has no content.'] : [];
  if (typeof body === 'string' || Buffer.isBuffer(body)) {
    return Object.keys(files).length > 0 ? [] : ['No file is documented.'];
  }
  if (json === undefined) return ['No JSON is documented.'];

  const matches = ajv.compile({ ...json.schema, components: document.components });
  return matches(body) ? [] : (matches.errors ?? []);
}
