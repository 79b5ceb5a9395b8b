import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { server } from '../../../../testing/server-of-this-file.ts';

// A new table here needs a case in `SPECIAL_CASES`, or an undo would fail on its rows or erase them.
test('every table that points to a removable record is one that the undo knows', async () => {
  const { rows } = await sql<{ name: string }>`
    select distinct conrelid::regclass::text as name from pg_constraint
    where confrelid::regclass::text in ('assets', 'locations', 'accounts', 'categories')
  `.execute(server.db);

  expect(rows.map(({ name }) => name).toSorted()).toEqual([
    'assets',
    'attachments',
    'categories',
    'desk_marks',
    'finds',
    'locations',
    'pin_changes',
    'placements',
    'receipt_lines',
    'receipts',
    'revenue_figures',
    'revenue_refreshes',
    'scans',
    'service_records',
    'task_assets',
    'task_work',
    'tasks',
    'use_tax_payments',
  ]);
});
