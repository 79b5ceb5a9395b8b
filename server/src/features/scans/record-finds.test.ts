import type { DeleteReason } from '@tracking/domain/delete-reasons';
import type { AttentionSummary } from '@tracking/domain/schemas/attention';
import { describe, expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { daysAgo, scanOf } from '../../../testing/values.ts';

const TAGS = '/attention/unknown-tags';

async function companyWithWriteOff(deleteReason: DeleteReason = 'lost') {
  const company = await companyWithOneAsset();
  const { admin, asset } = company;
  await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason });
  return {
    ...company,
    sticker: { code: asset.code },
    find: { isFind: true, deletedAsset: { id: asset.id } },
    restore: () => admin.call('POST', `/assets/${asset.id}/restore`),
    dismiss: (seenAt = daysAgo(0)) =>
      admin.call('POST', `/assets/${asset.id}/dismiss-find`, { seenAt }),
  };
}

async function companyWithFind() {
  const company = await companyWithWriteOff();
  await company.scanner.scan(company.sticker);
  return company;
}

test.each([
  ['lost', true],
  ['stolen', true],
  ['sold', false],
  ['mistake', false],
] as const)('a scan of an asset deleted as "%s" is a find: %s', async (reason, isFind) => {
  const { admin, scanner, asset, sticker } = await companyWithWriteOff(reason);

  await scanner.scan(sticker);

  expect(await admin.list(TAGS)).toMatchObject([{ isFind, deletedAsset: { id: asset.id } }]);
});

describe('a lost asset is listed as found', () => {
  test('though its code was dismissed earlier', async () => {
    const { admin, scanner, sticker, find } = await companyWithWriteOff();
    await admin.call('POST', `${TAGS}/dismiss`, sticker);

    await scanner.scan(sticker);

    expect(await admin.list(TAGS)).toMatchObject([find]);
  });

  test('though a new asset is saved with its code after the scan', async () => {
    const { admin, location, sticker, find } = await companyWithFind();

    const successor = await admin.addAsset(location, sticker);

    expect(await admin.list(TAGS)).toMatchObject([{ ...find, currentAsset: { id: successor.id } }]);
  });

  test('though the scan arrives only after its code was reused', async () => {
    const { admin, scanner, location, sticker, find } = await companyWithWriteOff();
    const scan = scanOf(sticker);
    await admin.addAsset(location, sticker);

    await scanner.send([scan]);

    expect(await admin.list(TAGS)).toMatchObject([find]);
  });

  test('though a fast clock dates the scan after the asset that was made from it', async () => {
    const { admin, location, sticker, find } = await companyWithWriteOff();
    const clientId = crypto.randomUUID();
    await admin.addAsset(location, { ...sticker, scanClientId: clientId });

    await admin.scan(sticker, { clientId });

    expect(await admin.list(TAGS)).toMatchObject([find]);
  });

  test('when the phone had not heard of the write-off', async () => {
    const { admin, scanner, asset, find } = await companyWithWriteOff();

    await scanner.scan(asset);

    expect(await admin.list(TAGS)).toMatchObject([find]);
  });

  test('when a scan from before the write-off arrives after it', async () => {
    const { admin, scanner, asset, find } = await companyWithWriteOff();

    await scanner.scan(asset, { scannedAt: daysAgo(1) });

    expect(await admin.list(TAGS)).toMatchObject([find]);
  });

  test('when a sticker that it had earlier is scanned', async () => {
    const { admin, scanner, asset } = await companyWithOneAsset();
    await admin.edit(`/assets/${asset.id}`, { code: 'SECOND' });
    await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'lost' });

    await scanner.scan({ code: asset.code });

    expect(await admin.list(TAGS)).toMatchObject([{ isFind: true }]);
  });
});

describe('nothing is raised by', () => {
  test('a scan of the new asset that carries a reused code', async () => {
    const { admin, scanner, location, sticker } = await companyWithWriteOff();

    await scanner.scan(await admin.addAsset(location, sticker));

    expect(await admin.list(TAGS)).toEqual([]);
  });

  test('such a scan from a phone that still takes the code for the lost asset', async () => {
    const { admin, scanner, asset, location, sticker } = await companyWithWriteOff();
    await admin.addAsset(location, sticker);

    await scanner.scan(asset);

    expect(await admin.list(TAGS)).toEqual([]);
  });

  test('a late scan from before the asset was reported not found', async () => {
    const { admin, scanner, asset, location } = await companyWithWriteOff();
    await admin.scan(asset, { kind: 'missing', locationId: location.id, scannedAt: daysAgo(1) });

    await scanner.scan(asset, { scannedAt: daysAgo(2) });

    expect(await admin.list(TAGS)).toEqual([]);
  });

  test("another company's scan of the same code", async () => {
    const { admin, sticker } = await companyWithWriteOff();
    const theirs = await companyWithWriteOff();

    await theirs.scanner.scan(sticker);

    expect(await admin.list(TAGS)).toEqual([]);
  });
});

test("a find counts once in Attention's summary, however often it is scanned", async () => {
  const { admin, scanner, sticker } = await companyWithFind();

  await scanner.scan(sticker);

  const { unknownTags } = await admin.get<AttentionSummary>('/attention');
  expect(unknownTags).toEqual({ count: 1 });
});

test('a find that was restored does not come back with a second write-off', async () => {
  const { admin, asset, restore } = await companyWithFind();
  await restore();

  await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'lost' });

  expect(await admin.list(TAGS)).toEqual([]);
});

test('a restored asset takes its scans back from a duplicate that was deleted as a mistake', async () => {
  const { admin, asset, location, sticker, restore } = await companyWithFind();
  const duplicate = await admin.addAsset(location, sticker);
  await admin.call('DELETE', `/assets/${duplicate.id}`, { deleteReason: 'mistake' });

  await restore();

  expect(await admin.historyOf(asset)).toMatchObject([{ locationId: location.id, distanceM: 0 }]);
});

test('a dismissed find leaves the list', async () => {
  const { admin, dismiss } = await companyWithFind();

  await dismiss();

  expect(await admin.list(TAGS)).toEqual([]);
});

test('dismissing the code of a find that is listed dismisses the find', async () => {
  const { admin, sticker } = await companyWithFind();

  await admin.call('POST', `${TAGS}/dismiss`, sticker);

  expect(await admin.list(TAGS)).toEqual([]);
});

test('a later scan raises a dismissed find again', async () => {
  const { admin, scanner, sticker, find, dismiss } = await companyWithFind();
  await dismiss();

  await scanner.scan(sticker);

  expect(await admin.list(TAGS)).toMatchObject([{ ...find, scanCount: 1 }]);
});

test('a scan that the administrator has not been shown is not dismissed', async () => {
  const { admin, scanner, sticker, find, dismiss } = await companyWithWriteOff();
  const shown = scanOf(sticker);
  await scanner.send([shown]);
  await scanner.scan(sticker);

  await dismiss(shown.scannedAt);

  expect(await admin.list(TAGS)).toMatchObject([find]);
});

test('a find that someone has restored cannot be kept written off', async () => {
  const { restore, dismiss } = await companyWithFind();
  await restore();

  await expect(dismiss()).rejects.toThrow('asset_not_deleted');
});

test("a dismissal is in the asset's change log", async () => {
  const { admin, asset, dismiss } = await companyWithFind();

  await dismiss();

  const [latest] = await admin.list(`/changes?recordId=${asset.id}`);
  expect(latest).toMatchObject({ fields: { dismissedFind: { to: asset.code } } });
});
