import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, test } from 'vitest';
import { document, operationOf } from '../../testing/openapi.ts';
import { ROUTES } from '../../testing/route-table.ts';

const routes = Object.keys(ROUTES);

function parameterOf(route: string, name: string) {
  return operationOf(route).parameters?.find((parameter) => parameter.name === name);
}

test('the document is valid OpenAPI', async () => {
  expect(await new Validator().validate(document)).toEqual({ valid: true });
});

test('every route is there, with a summary', () => {
  expect(routes.filter((route) => !operationOf(route).summary)).toEqual([]);
});

test('all routes but the public ones ask for the token', () => {
  const open = routes.filter((route) => operationOf(route).security.length === 0);

  expect(open).toEqual(routes.filter((route) => ROUTES[route]?.access === 'public'));
});

test.each([
  ['POST /auth/login', 'anyone, with no token'],
  ['GET /assets', 'every member'],
  [
    'POST /assets/move',
    'administrators, and members with `canMove` or `canModifyAssets` or `canAddLocations`',
  ],
  ['GET /import', 'administrators'],
])('%s is said to be for %s', (route, who) => {
  expect(operationOf(route).description).toBe(`Who may call it: ${who}.`);
});

test('a shared record is a named component', () => {
  expect(operationOf('GET /assets/:id').responses[200]?.content).toEqual({
    'application/json': { schema: { $ref: '#/components/schemas/Asset' } },
  });
});

test.each([
  ['GET /assets', 'limit', { type: 'integer', minimum: 1, maximum: 200, default: 50 }],
  ['GET /assets', 'working', { type: 'boolean' }],
  ['GET /tax', 'year', { type: 'integer', minimum: 1900, maximum: 2100 }],
])('%s shows %s as what it is read as', (route, name, schema) => {
  expect(parameterOf(route, name)?.schema).toEqual(schema);
});

test('an export shows its list’s filters and its format', () => {
  expect(parameterOf('GET /exports/tax-assets', 'year')).toMatchObject({ required: true });
  expect(parameterOf('GET /exports/tax-assets', 'format')).toMatchObject({ required: false });
});

test('an upload is a form with a file', () => {
  expect(operationOf('POST /import').requestBody?.content).toMatchObject({
    'multipart/form-data': {
      schema: { required: ['kind', 'file'], properties: { file: { format: 'binary' } } },
    },
  });
});

test('a batch shows the fields of its scans', () => {
  expect(operationOf('POST /scans').requestBody?.content['application/json']).toMatchObject({
    schema: { items: { required: ['clientId', 'rawCode', 'kind', 'scannedAt'] } },
  });
});

test.each([
  ['POST /assets', true],
  ['DELETE /assets/:id', false],
])('that %s needs a body is %s', (route, required) => {
  expect(operationOf(route).requestBody).toMatchObject({ required });
});
