import type { Asset } from '@tracking/domain/schemas/asset';
import type { TimelineEntry } from '@tracking/domain/schemas/timeline';
import { titleOfEntry } from '@tracking/domain/timeline';
import { beforeAll, describe, expect, test } from 'vitest';
import { attach } from '../../../testing/attachments.ts';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { csvRowsAt } from '../../../testing/exported-files.ts';
import type { Person } from '../../../testing/person.ts';
import { logService } from '../../../testing/service.ts';
import { sendSwaps, swapOf } from '../../../testing/swaps.ts';
import { daysAgo, scanOf } from '../../../testing/values.ts';

const MARKED = 'Marked non-working in a form or a file';
const DESK_MOVE = 'Moved here, from the office';

function timelineOf(person: Person, asset: Asset, query = 'limit=50'): Promise<TimelineEntry[]> {
  return person.listAllPages(`/timeline?assetId=${asset.id}&${query}`);
}

describe('a machine with a long story', () => {
  let admin: Person;
  let scanner: Person;
  let asset: Asset;

  async function titles(query?: string): Promise<string[]> {
    const entries = await timelineOf(admin, asset, query);
    return entries.map(titleOfEntry);
  }

  beforeAll(async () => {
    const company = await companyWithOneAsset();
    ({ admin, scanner, asset } = company);
    const depot = await admin.addLocation({ name: 'Depot' });

    const fault = scanOf(asset, { kind: 'confirm', working: false, note: 'Leaks' });
    await scanner.send([fault]);
    await attach(scanner, { scanId: fault.clientId, name: 'leak.jpg' });
    const repair = await logService(admin, asset, { costCents: 8500, note: 'New seal' });
    await attach(admin, { serviceRecordId: repair.id, name: 'seal.jpg' });
    await admin.scan(asset, { kind: 'move', locationId: depot.id });
    await attach(admin, { assetId: asset.id, name: 'front.jpg' });
    await admin.edit(`/assets/${asset.id}`, { locationId: company.location.id });
    await admin.edit(`/assets/${asset.id}`, { working: false });
    await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'scrapped' });
  });

  test.each([1, 50])('has each event once, the latest first, in pages of %i', async (limit) => {
    expect(await titles(`limit=${limit}`)).toEqual([
      'Scrapped',
      MARKED,
      DESK_MOVE,
      'Photo',
      'Moved here',
      'Repair',
      'Scanned',
      'Added',
    ]);
  });

  test.each([
    ['scans', ['Moved here', 'Scanned']],
    ['moves', ['Scrapped', DESK_MOVE, 'Moved here', 'Added']],
    ['service', [MARKED, 'Repair', 'Scanned']],
    ['photos', ['Photo', 'Repair', 'Scanned']],
  ])('can show only its %s', async (topic, expected) => {
    expect(await titles(`show=${topic}`)).toEqual(expected);
  });

  test('has each photo with what it is of', async () => {
    expect(await timelineOf(admin, asset, 'show=photos')).toMatchObject([
      { kind: 'file', attachments: [{ name: 'front.jpg' }] },
      { kind: 'service', attachments: [{ name: 'seal.jpg' }] },
      { kind: 'scan', attachments: [{ name: 'leak.jpg' }] },
    ]);
  });

  test('does not tell a scanner what the repair cost', async () => {
    const told = JSON.stringify(await timelineOf(scanner, asset));

    expect(told).toContain('New seal');
    expect(told).not.toContain('costCents');
  });

  test('exports', async () => {
    const rows = await csvRowsAt(admin, `/exports/timeline?assetId=${asset.id}&show=service`);

    expect(rows.slice(1)).toMatchObject([
      { What: 'Repair', Working: 'Yes', 'Service cost': '85.00', Files: 'seal.jpg' },
      { What: 'Scanned', Working: 'No', Note: 'Leaks', By: 'Sam Scanner', 'Code typed': 'No' },
    ]);
  });
});

test('a swap names the other machine', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const van = await admin.addLocation({ name: 'Van' });
  const replacement = await admin.addAsset(van, { code: 'BR-002' });
  await sendSwaps(admin, [swapOf({ broken: asset, replacement, van })]);

  const [latest] = await timelineOf(admin, asset);

  expect(latest).toMatchObject({ scan: { swap: { otherAssetCode: 'BR-002' } } });
});

test('a removed record leaves the timeline', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const { id } = await logService(admin, asset);

  await admin.call('DELETE', `/service-records/${id}`);

  expect(await timelineOf(admin, asset)).toMatchObject([{ kind: 'stay' }]);
});

test('a range of dates leaves out the other days', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await logService(admin, asset, { doneAt: '2025-03-10T12:00:00Z' });
  await admin.scan(asset, { scannedAt: daysAgo(1) });

  const entries = await timelineOf(admin, asset, 'from=2025-03-01&to=2025-03-31');

  expect(entries).toMatchObject([{ kind: 'service' }]);
});
