import { expect, test } from 'vitest';
import { blockTable } from '../../../testing/faults/block-table.ts';
import type { Person } from '../../../testing/person.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { companyWithBrewer, payAll, taxRowsOf } from '../../../testing/tax.ts';

const EVERY_PAYMENT = { year: 2024, all: true };

/** Starts filing 2024, and runs `meanwhile` while that stands waiting to copy the year. */
async function whileFiling<Result>(admin: Person, meanwhile: () => Promise<Result>) {
  const block = await blockTable(server.db, 'filed_locations');
  const filing = admin.call('POST', '/tax/filings', { year: 2024 });
  await block.caughtWrite();
  const result = await meanwhile();
  await block.lift();
  await filing;
  return result;
}

test.each([
  ['POST', '/tax/payments/undo', EVERY_PAYMENT],
  ['POST', '/tax/payments', EVERY_PAYMENT],
  ['DELETE', '/tax/filings?year=2024', undefined],
] as const)('%s %s is refused while a year is being filed', async (method, path, body) => {
  const { admin } = await companyWithBrewer();
  await payAll(admin, 2024);

  const { body: refusal } = await whileFiling(admin, () => admin.attempt(method, path, body));

  expect(refusal.message).toBe('A year is being marked as filed. Try again in a moment.');
});

test('a filing waits for an undo that is under way, and files the tax as unpaid', async () => {
  const { admin } = await companyWithBrewer();
  await payAll(admin, 2024);
  const block = await blockTable(server.db, 'changes');
  const undo = admin.call('POST', '/tax/payments/undo', EVERY_PAYMENT);
  await block.caughtWrite();

  const filing = admin.call('POST', '/tax/filings', { year: 2024 });
  await block.caughtQueries(2);
  await block.lift();
  await Promise.all([undo, filing]);

  expect(await taxRowsOf(admin, 2024)).toMatchObject([{ useTaxPaid: false }]);
});

test('a scan is saved while a year is being filed', async () => {
  const { admin, scanner, asset } = await companyWithBrewer();

  await whileFiling(admin, () => scanner.scan(asset));

  expect(await scanner.lightOf(asset)).toBe('green');
});
