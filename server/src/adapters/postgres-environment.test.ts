import { expect, test } from 'vitest';
import { postgresEnvironment } from './postgres-environment.ts';

test.each([
  [
    'postgresql://ada:p%40ss%2Fword@db.example:5433/tracking',
    {
      PGUSER: 'ada',
      PGPASSWORD: 'p@ss/word',
      PGHOST: 'db.example',
      PGPORT: '5433',
      PGDATABASE: 'tracking',
    },
  ],
  ['postgresql://ada@/tracking?host=/run/postgresql', { PGUSER: 'ada', PGHOST: '/run/postgresql' }],
  ['postgresql://db.example/tracking?password=sesame', { PGPASSWORD: 'sesame' }],
  ['postgresql://db.example/tracking?sslmode=verify-full', { PGSSLMODE: 'verify-full' }],
  ['postgresql://db.example/tracking?sslmode=no-verify', { PGSSLMODE: 'require' }],
  ['postgresql://db.example/tracking?sslmode=prefer', { PGSSLMODE: 'require' }],
  ['postgresql://db.example/tracking?ssl=true', { PGSSLMODE: 'verify-full' }],
  ['postgresql://db.example/tracking?sslmode=verify-ca', { PGSSLMODE: 'verify-full' }],
  ['postgresql://db.example/tracking?sslrootcert=system', { PGSSLMODE: 'verify-full' }],
  ['postgresql://db.example/tracking?sslmode=require&password=a%2Bb%20c', { PGPASSWORD: 'a+b c' }],
])('%s reaches pg_dump as variables', (url, variables) => {
  expect(postgresEnvironment(url)).toMatchObject(variables);
});

test('a misspelt sslmode is refused', () => {
  const url = 'postgresql://db.example/tracking?sslmode=required';

  expect(() => postgresEnvironment(url)).toThrow('Set sslmode');
});
