import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import type { Person } from '../../../testing/person.ts';
import { pageTextsOf } from '../../../testing/printed-pages.ts';
import { signFor, voidReceipt } from '../../../testing/receipts.ts';

async function statementOf(person: Person, account: { id: string }, query = ''): Promise<string> {
  const pdf = await person.get<Buffer>(`/accounts/${account.id}/statement?${query}`);
  return (await pageTextsOf(pdf)).join(' ');
}

/** In Los Angeles, urn UR-7 came on the evening of March 1, 2025, and left on June 10. */
async function companyWithPastLoan() {
  const { admin, account, location } = await companyWithOneAsset();
  await admin.edit('/settings', { timeZone: 'America/Los_Angeles' });
  const depot = await admin.addLocation();
  const urn = await admin.addAsset(depot, { name: 'Urn', code: 'UR-7', serial: 'SN77' });
  const move = (to: { id: string }, scannedAt: string) =>
    admin.scan(urn, { kind: 'move', locationId: to.id, scannedAt });

  await move(location, '2025-03-02T04:00:00Z');
  const receipt = await signFor(admin, location, [urn], { signedAt: '2025-03-05T20:00:00Z' });
  await admin.scan(urn, { scannedAt: '2025-04-15T20:00:00Z' });
  await move(depot, '2025-06-10T20:00:00Z');
  return { admin, account, location, urn, receipt };
}

test('a machine is listed with its serial, since when, its last sighting and who signed', async () => {
  const { admin, account } = await companyWithPastLoan();

  expect(await statementOf(admin, account, 'date=2025-05-01')).toContain(
    'Urn UR-7 SN77 Mar 1, 2025 Apr 15, 2025 Dana Whitfield Mar 5, 2025',
  );
});

test('a machine is listed from the day it came until the day before it left', async () => {
  const { admin, account } = await companyWithPastLoan();

  const listedOn: string[] = [];
  for (const date of ['2025-02-28', '2025-03-01', '2025-06-09', '2025-06-10']) {
    if ((await statementOf(admin, account, `date=${date}`)).includes('UR-7')) listedOn.push(date);
  }

  expect(listedOn).toEqual(['2025-03-01', '2025-06-09']);
});

test('a statement tells of no sighting or signature from after its date', async () => {
  const { admin, account } = await companyWithPastLoan();

  expect(await statementOf(admin, account, 'date=2025-03-03')).toContain(
    'SN77 Mar 1, 2025 Mar 1, 2025 Not signed',
  );
});

test('a voided receipt names no signer', async () => {
  const { admin, account, receipt } = await companyWithPastLoan();

  await voidReceipt(admin, receipt);

  expect(await statementOf(admin, account, 'date=2025-05-01')).not.toContain('Dana');
});

test('a machine that was entered after the date is marked as assumed', async () => {
  const { admin, account } = await companyWithOneAsset();

  expect(await statementOf(admin, account, 'date=2025-05-01')).toContain('BR-001 – Assumed');
});

test('a machine is not listed before it was bought', async () => {
  const { admin, account } = await companyWithOneAsset({ asset: { purchaseDate: '2025-06-01' } });

  expect(await statementOf(admin, account, 'date=2025-05-01')).toContain(
    'No equipment was on loan',
  );
});

test('a machine that was sold is listed only before its disposal', async () => {
  const { admin, account, asset } = await companyWithOneAsset();

  await admin.call('DELETE', `/assets/${asset.id}`, {
    deleteReason: 'sold',
    disposedOn: '2025-05-02',
  });

  expect(await statementOf(admin, account, 'date=2025-05-01')).toContain('BR-001');
  expect(await statementOf(admin, account)).not.toContain('BR-001');
});

test('cost is shown only when it is asked for', async () => {
  const { admin, account } = await companyWithOneAsset({ asset: { costCents: 1_150_000 } });

  expect(await statementOf(admin, account)).not.toMatch(/cost|11,500/i);
  expect(await statementOf(admin, account, 'cost=true')).toContain('Total cost $11,500.00');
});

test('a member who may not see cost cannot ask for it', async () => {
  const { scanner, account } = await companyWithOneAsset();

  const reply = await scanner.attempt('GET', `/accounts/${account.id}/statement?cost=true`);

  expect(reply).toMatchObject({ status: 403 });
});
