import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { server } from '../../../testing/server-of-this-file.ts';

// Add a table only once the steps of a merge move its rows, and a deletion removes or refuses them.
const HANDLED_TABLES = [
  'assets',
  'attachments',
  'locations',
  'pin_changes',
  'placements',
  'receipts',
  'revenue_figures',
  'revenue_refreshes',
  'scans',
  'tasks',
  'use_tax_payments',
];

test('merging and deleting handle every table that points to an account or a location', async () => {
  const { rows } = await sql<{ name: string }>`
    select distinct conrelid::regclass::text as name from pg_constraint
    where confrelid in ('accounts'::regclass, 'locations'::regclass)
  `.execute(server.db);

  expect(rows.map(({ name }) => name).toSorted()).toEqual(HANDLED_TABLES);
});
