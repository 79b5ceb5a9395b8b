import { receiptNumber } from '@tracking/domain/receipts';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { receiptFor, sendReceipts, signFor, voidReceipt } from '../../../testing/receipts.ts';

test('voiding is logged on the location, with its reason', async () => {
  const { admin, scanner, location, asset } = await companyWithOneAsset();
  const receipt = await signFor(scanner, location, [asset]);

  await voidReceipt(admin, receipt);

  const [change] = await admin.list(`/changes?recordId=${location.id}`);
  expect(change).toMatchObject({
    action: 'voidedReceipt',
    fields: { receiptNumber: { to: receiptNumber(receipt.id) }, voidReason: { to: 'Wrong site' } },
  });
});

test('a second voiding is refused, so the first reason stays', async () => {
  const { admin, location, asset } = await companyWithOneAsset();
  const receipt = await signFor(admin, location, [asset]);
  await voidReceipt(admin, receipt);

  const reply = await admin.attempt('POST', `/receipts/${receipt.id}/void`, { reason: 'Other' });

  expect(reply).toMatchObject({ status: 409 });
});

test('a voided receipt stays void when the phone sends it again', async () => {
  const { admin, scanner, location, asset } = await companyWithOneAsset();
  const receipt = receiptFor(location, [asset]);
  await sendReceipts(scanner, [receipt]);
  await voidReceipt(admin, { id: receipt.clientId });

  await sendReceipts(scanner, [receipt]);

  expect(await admin.list('/receipts')).toMatchObject([
    { voidedByName: 'Ada Admin', voidReason: 'Wrong site' },
  ]);
});
