import { randomUUID } from 'node:crypto';
import type { Location } from '@tracking/domain/schemas/location';
import { describe, expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { sendSwaps, swapOf } from '../../../testing/swaps.ts';
import { FAR_AWAY } from '../../../testing/values.ts';

const NO_PIN = { lat: null, lng: null };

/** A broken brewer at Harbor Café, and a spare one in the warehouse. */
async function brokenBrewer() {
  const { admin, scanner, location, asset } = await companyWithOneAsset({
    asset: { working: false },
  });
  const driver = await admin.addMember({ canMove: true }, 'Dana Driver');
  const van = await admin.addLocation({ name: 'Van 2', isVehicle: true, ...NO_PIN });
  const warehouse = await admin.addLocation({ name: 'Warehouse', ...FAR_AWAY });
  const replacement = await admin.addAsset(warehouse, { code: 'BR-002', name: 'Spare brewer' });
  const parties = { broken: asset, replacement, van };
  return { admin, scanner, driver, location, parties, ...parties, swap: swapOf(parties) };
}

describe('a swap', () => {
  test('puts the replacement at the site and the broken asset in the van', async () => {
    const { driver, location, broken, replacement, van, swap } = await brokenBrewer();

    const results = await sendSwaps(driver, [swap]);

    expect(results).toEqual([{ clientId: swap.clientId, outcome: 'saved' }]);
    expect(await driver.read(replacement)).toMatchObject({
      locationId: location.id,
      status: 'green',
    });
    expect(await driver.read(broken)).toMatchObject({ locationId: van.id, working: false });
  });

  test('names the other asset in the history of each', async () => {
    const { driver, broken, replacement, swap } = await brokenBrewer();

    await sendSwaps(driver, [swap]);

    expect(await driver.historyOf(broken)).toMatchObject([
      { swap: { part: 'takenOut', otherAssetId: replacement.id, otherAssetName: 'Spare brewer' } },
    ]);
    expect(await driver.historyOf(replacement)).toMatchObject([
      { swap: { part: 'putIn', otherAssetId: broken.id, otherAssetCode: 'BR-001' } },
    ]);
  });

  test('is stored once, however often it is sent', async () => {
    const { driver, swap } = await brokenBrewer();

    const results = [
      ...(await sendSwaps(driver, [swap, swap])),
      ...(await sendSwaps(driver, [swap])),
    ];

    expect(results.map(({ outcome }) => outcome)).toEqual(['saved', 'duplicate', 'duplicate']);
    expect(await driver.allScans()).toHaveLength(2);
  });

  test('does not pin storage at the customer’s site', async () => {
    const { admin, driver, parties } = await brokenBrewer();
    const shed = await admin.addLocation(NO_PIN);

    await sendSwaps(driver, [swapOf({ ...parties, van: shed })]);

    expect(await admin.get(`/locations/${shed.id}`)).toMatchObject(NO_PIN);
  });

  test('into a van that was since deactivated brings the van back', async () => {
    const { admin, driver, van, swap } = await brokenBrewer();
    await admin.edit<Location>(`/locations/${van.id}`, { active: false });

    await sendSwaps(driver, [swap]);

    expect(await admin.get(`/locations/${van.id}`)).toMatchObject({ active: true });
  });

  test('into a van that was since merged uses the van that was kept', async () => {
    const { admin, driver, broken, van, swap } = await brokenBrewer();
    const kept = await admin.addLocation({ isVehicle: true, ...NO_PIN });
    await admin.call('POST', `/locations/${van.id}/merge`, { intoId: kept.id });

    await sendSwaps(driver, [swap]);

    expect(await driver.read(broken)).toMatchObject({ locationId: kept.id });
  });

  test('is not held up by a bad one in its batch', async () => {
    const { driver, swap } = await brokenBrewer();

    const results = await sendSwaps(driver, [{ clientId: 'bad' }, swap]);

    expect(results).toMatchObject([{ clientId: 'bad', outcome: 'rejected' }, { outcome: 'saved' }]);
  });
});

describe('nothing of a swap is stored', () => {
  type Company = Awaited<ReturnType<typeof brokenBrewer>>;

  async function expectRefusal({ driver }: Company, swap: unknown, words: string) {
    expect(await sendSwaps(driver, [swap])).toMatchObject([
      { outcome: 'rejected', error: { message: expect.stringContaining(words) } },
    ]);
    expect(await driver.allScans()).toEqual([]);
  }

  test('for a member who may not move assets', async () => {
    const { scanner, swap } = await brokenBrewer();

    expect(await scanner.attempt('POST', '/swaps', [swap])).toMatchObject({
      status: 403,
      body: { results: [{ clientId: swap.clientId, outcome: 'rejected' }] },
    });
    expect(await scanner.allScans()).toEqual([]);
  });

  test('when the replacement had been deleted', async () => {
    const company = await brokenBrewer();
    await company.admin.call('DELETE', `/assets/${company.replacement.id}`);

    await expectRefusal(company, swapOf(company.parties), 'The replacement is deleted');
  });

  test('when the van has been deleted', async () => {
    const company = await brokenBrewer();
    await company.admin.call('DELETE', `/locations/${company.van.id}`);

    await expectRefusal(company, company.swap, 'The van or storage location is deleted');
  });

  test('when both stickers are on the same asset', async () => {
    const company = await brokenBrewer();
    const swap = swapOf({ ...company.parties, replacement: { code: 'br-001' } });

    await expectRefusal(company, swap, 'cannot replace itself');
  });

  test('when a move is dated before its asset was bought', async () => {
    const company = await brokenBrewer();
    await company.admin.edit(`/assets/${company.replacement.id}`, { purchaseDate: '2024-01-15' });
    const putIn = { ...company.swap.putIn, scannedAt: '2020-01-01T00:00:00.000Z' };

    await expectRefusal(company, { ...company.swap, putIn }, 'was bought on');
  });

  test('when its scans share an id', async () => {
    const company = await brokenBrewer();
    const { takenOut, putIn } = company.swap;
    const swap = {
      clientId: randomUUID(),
      takenOut,
      putIn: { ...putIn, clientId: takenOut.clientId },
    };

    await expectRefusal(company, swap, 'a new id');
  });
});
