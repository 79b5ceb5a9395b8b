import { randomUUID } from 'node:crypto';
import type { Receipt } from '@tracking/domain/schemas/receipt';
import type { TimelineEntry } from '@tracking/domain/schemas/timeline';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { companyWithTwoLocations, mergeLocation } from '../../../testing/merges.ts';
import { receiptFor, sendReceipts, signFor } from '../../../testing/receipts.ts';
import { daysAgo } from '../../../testing/values.ts';

const SHOWN_PLACE = { accountName: 'Harbor Cafe', locationName: 'Counter', address: '1 Pier St' };

test('a receipt that is sent twice is stored once, as it first came', async () => {
  const { scanner, location, asset } = await companyWithOneAsset();
  const receipt = receiptFor(location, [asset]);

  const results = await sendReceipts(scanner, [receipt, { ...receipt, signerName: 'Another' }]);

  expect(results).toMatchObject([{ outcome: 'saved' }, { outcome: 'duplicate' }]);
  expect(await scanner.list('/receipts')).toMatchObject([{ signerName: 'Dana Whitfield' }]);
});

test('a bad receipt is rejected by name, and holds up no other', async () => {
  const { scanner, location, asset } = await companyWithOneAsset();
  const unsigned = receiptFor(location, [asset], { signature: [[]] });

  const results = await sendReceipts(scanner, [unsigned, receiptFor(location, [asset])]);

  expect(results).toMatchObject([
    { clientId: unsigned.clientId, error: { fields: { signature: 'The signature is empty.' } } },
    { outcome: 'saved' },
  ]);
});

test('no later edit changes a receipt', async () => {
  const { admin, scanner, account, location, asset } = await companyWithOneAsset();
  const signed = await signFor(scanner, location, [asset]);

  await admin.edit(`/assets/${asset.id}`, { name: 'Urn', code: 'UR-900', serial: 'NEW' });
  await admin.edit(`/locations/${location.id}`, { name: 'Patio', address: '9 Elm St' });
  await admin.edit(`/accounts/${account.id}`, { name: 'Gull Diner', agreementNumber: 'A-2' });
  await admin.edit('/settings', { name: 'Other', loanTerms: 'New', timeZone: 'Asia/Tokyo' });
  await admin.editMember(scanner.member, { name: 'Samuel' });

  expect(await admin.get(`/receipts/${signed.id}`)).toEqual(signed);
});

test('a late receipt keeps the line of a machine that was deleted meanwhile', async () => {
  const { admin, scanner, location, asset } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`);

  const { lines } = await signFor(scanner, location, [asset]);

  expect(lines).toMatchObject([{ assetId: asset.id, code: 'BR-001' }]);
});

test('a line for a machine that the company does not have keeps only its words', async () => {
  const { scanner, location } = await companyWithOneAsset();
  const { asset: foreign } = await companyWithOneAsset();

  const { lines } = await signFor(scanner, location, [foreign]);

  expect(lines).toMatchObject([{ assetId: null, code: 'BR-001' }]);
});

test('a late receipt for a merged location is the survivor’s, under the names shown', async () => {
  const { admin, scanner, location, kitchen, asset } = await companyWithTwoLocations();
  await mergeLocation(admin, location, kitchen);

  const receipt = await signFor(scanner, location, [asset], { shownPlace: SHOWN_PLACE });

  expect(receipt).toMatchObject({ locationId: kitchen.id, ...SHOWN_PLACE });
});

test('a late receipt for an erased location keeps that location’s name', async () => {
  const { admin, scanner, kitchen, asset } = await companyWithTwoLocations();
  await admin.call('DELETE', `/locations/${kitchen.id}`);

  const receipt = await signFor(scanner, kitchen, [asset]);

  expect(receipt).toMatchObject({ locationId: null, locationName: 'Harbor Café · Kitchen' });
});

test('a receipt for an unknown location is taken only if it names the place', async () => {
  const { scanner, asset } = await companyWithOneAsset();
  const lost = { id: randomUUID() };

  const results = await sendReceipts(scanner, [
    receiptFor(lost, [asset]),
    receiptFor(lost, [asset], { shownPlace: SHOWN_PLACE }),
  ]);

  expect(results).toMatchObject([{ error: { code: 'not_found' } }, { outcome: 'saved' }]);
});

test('a time in the future becomes the time of arrival', async () => {
  const { scanner, location, asset } = await companyWithOneAsset();

  const { signedAt } = await signFor(scanner, location, [asset], { signedAt: daysAgo(-3) });

  expect(signedAt <= daysAgo(0)).toBe(true);
});

test('a machine’s receipts are listed page by page, the latest first', async () => {
  const { admin, location, asset } = await companyWithOneAsset();
  const older = await signFor(admin, location, [asset], { signedAt: daysAgo(2) });
  const newer = await signFor(admin, location, [asset, asset]);
  await signFor(admin, location, [await admin.addAsset(location)]);

  const listed = await admin.listAllPages<Receipt>(`/receipts?assetId=${asset.id}&limit=1`);

  expect(listed.map(({ id }) => id)).toEqual([newer.id, older.id]);
});

test('a receipt shows in its machine’s timeline', async () => {
  const { scanner, location, asset } = await companyWithOneAsset();
  const { id } = await signFor(scanner, location, [asset]);

  const entries = await scanner.list<TimelineEntry>(`/timeline?assetId=${asset.id}&show=photos`);

  expect(entries).toMatchObject([{ kind: 'receipt', memberName: 'Sam Scanner', receipt: { id } }]);
});

test('the company’s loan terms reach a phone', async () => {
  const { admin, scanner } = await companyWithOneAsset();

  await admin.edit('/settings', { loanTerms: 'It stays ours.\n\nKeep it clean.' });

  expect(await scanner.get('/sync')).toMatchObject({
    company: { loanTerms: 'It stays ours.\n\nKeep it clean.' },
  });
});
