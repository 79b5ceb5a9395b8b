import { randomUUID } from 'node:crypto';
import type { Asset } from '@tracking/domain/schemas/asset';
import { MAX_RECEIPT_LINES, MAX_RECEIPTS_PER_BATCH } from '@tracking/domain/schemas/receipt';
import { receiptFor } from '../../../../../server/testing/receipts.ts';
import { addTask } from '../../../../../server/testing/tasks.ts';
import { metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { answering } from '../../../../testing/faults.ts';
import { handsetOf } from '../../../../testing/handset.ts';
import { allReceipts, companyWithVan, type CompanyWithVan } from '../../../../testing/loans.ts';
import { readOutbox } from '../outbox-entries.ts';
import { recordSwap } from '../record-swap.ts';
import { readHandovers } from './read-handovers.ts';
import { recordReceipt } from './record-receipt.ts';

async function atTheSite(prepared?: CompanyWithVan) {
  const company = prepared ?? (await companyWithVan());
  const { driver, location, asset: brewer, van } = company;
  const phone = await handsetOf(driver);
  await phone.goOffline();
  const since = phone.session.device.clock.now();

  return {
    ...company,
    phone,
    move: async (asset: { id: string; code: string }, to: { id: string }) => {
      const shownLocationId = (await phone.read(asset))?.locationId;
      const move = { movedToLocationId: to.id, visitedLocationId: location.id, shownLocationId };
      await phone.scan(asset, { kind: 'move', ...move });
    },
    swapBrewerFor: async ({ id, code, locationId }: Asset) => {
      const sticker = { typed: false, fix: null };
      await recordSwap(phone.session, {
        broken: { ...sticker, assetId: brewer.id, rawCode: brewer.code },
        replacement: { ...sticker, assetId: id, rawCode: code, shownLocationId: locationId },
        readAt: phone.session.device.clock.now(),
        siteId: location.id,
        vanId: van.id,
        isOnVisit: false,
      });
    },
    unsigned: async () => {
      const handovers = await readHandovers(phone.session, location.id, since);
      return handovers.unsigned.map(({ code, action }) => `${code} ${action}`);
    },
  };
}

describe('what is left to sign for', () => {
  test('is each machine that came or went', async () => {
    const { asset, urn, van, location, move, unsigned } = await atTheSite();

    await move(urn, location);
    await move(asset, van);

    expect(await unsigned()).toEqual(['UR-001 delivered', 'BR-001 pickedUp']);
  });

  test('has both halves of a swap that was made with no visit', async () => {
    const { urn, swapBrewerFor, unsigned } = await atTheSite();

    await swapBrewerFor(urn);

    expect((await unsigned()).sort()).toEqual(['BR-001 pickedUp', 'UR-001 delivered']);
  });

  test('has no delivery for a replacement that was at the site already', async () => {
    const { grinder, swapBrewerFor, unsigned } = await atTheSite();

    await swapBrewerFor(grinder);

    expect((await unsigned()).sort()).toEqual(['BR-001 pickedUp', 'GR-001 held']);
  });

  test('leaves out a machine that was picked up and put back', async () => {
    const { asset, van, location, move, unsigned } = await atTheSite();

    await move(asset, van);
    await move(asset, location);

    expect(await unsigned()).toEqual([]);
  });

  test('has a machine again that is taken back after its delivery was signed for', async () => {
    const { urn, van, location, phone, move, unsigned } = await atTheSite();
    await move(urn, location);
    await recordReceipt(phone.session, receiptFor(location, [urn]), null);
    expect(await unsigned()).toEqual([]);

    await move(urn, van);

    expect(await unsigned()).toEqual(['UR-001 pickedUp']);
  });
});

describe('a machine that is recorded at the depot and moved to the site', () => {
  async function withKettleAtDepot(taskKind?: 'deliver' | 'pickUp') {
    const company = await companyWithVan();
    const { admin, location } = company;
    const depot = await admin.addLocation({ name: 'Depot' });
    const kettle = await admin.addAsset(depot, { code: 'KE-001' });
    if (taskKind) await addTask(admin, location, { kind: taskKind, count: 1 });
    const site = await atTheSite(company);
    await site.move(kettle, location);
    return { ...site, kettle };
  }

  test('is signed for as on site, since the move may only correct its record', async () => {
    const { unsigned } = await withKettleAtDepot();

    expect(await unsigned()).toEqual(['KE-001 held']);
  });

  test('is delivered if a task asked for it', async () => {
    const { unsigned } = await withKettleAtDepot('deliver');

    expect(await unsigned()).toEqual(['KE-001 delivered']);
  });

  test('is picked up if it is then taken away for a task', async () => {
    const { kettle, van, move, unsigned } = await withKettleAtDepot('pickUp');

    await move(kettle, van);

    expect(await unsigned()).toEqual(['KE-001 pickedUp']);
  });
});

describe("a site's machine that is moved away with no visit", () => {
  test('is picked up if it went from the site to a van', async () => {
    const { asset, location, van, phone, unsigned } = await atTheSite();

    await phone.scan(asset, {
      kind: 'move',
      shownLocationId: location.id,
      movedToLocationId: van.id,
    });

    expect(await unsigned()).toEqual(['BR-001 pickedUp']);
  });

  test('is not picked up if it turned up far away', async () => {
    const { asset, location, van, phone, unsigned } = await atTheSite();
    const at = metersNorthOf(PIN, 5000);

    await phone.scan(asset, {
      kind: 'move',
      shownLocationId: location.id,
      movedToLocationId: van.id,
      at,
    });

    expect(await unsigned()).toEqual([]);
  });

  test('is not picked up if it turned up at the customer next door', async () => {
    const company = await companyWithVan();
    const { admin, asset, location } = company;
    const nextDoor = await admin.addLocation({ accountId: (await admin.addAccount()).id });
    const { phone, unsigned } = await atTheSite(company);

    await phone.scan(asset, {
      kind: 'move',
      shownLocationId: location.id,
      movedToLocationId: nextDoor.id,
    });

    expect(await unsigned()).toEqual([]);
  });
});

test('a receipt that waits is listed in the outbox by its signer and site', async () => {
  const { asset, location, phone } = await atTheSite();
  const shownPlace = { accountName: 'Harbor Café', locationName: 'Patio', address: null };

  await recordReceipt(phone.session, receiptFor(location, [asset], { shownPlace }), null);

  expect((await readOutbox(phone.session)).waiting).toMatchObject([
    { noun: 'Receipt', name: 'Dana Whitfield, Harbor Café · Patio' },
  ]);
});

test('more receipts than one request may hold are all sent', async () => {
  const { asset, location, phone } = await atTheSite();
  for (let count = 0; count <= MAX_RECEIPTS_PER_BATCH; count += 1) {
    await recordReceipt(phone.session, receiptFor(location, [asset]), null);
  }

  await phone.goOnline();
  await phone.refresh();

  expect(phone.state).toMatchObject({ unsentCount: 0, rejected: [] });
});

test('more machines than one receipt may name go on two', async () => {
  const { asset, location, phone } = await atTheSite();
  const machines = Array.from({ length: MAX_RECEIPT_LINES + 1 }, () => ({
    ...asset,
    id: randomUUID(),
  }));

  await recordReceipt(phone.session, receiptFor(location, machines), null);

  expect(phone.state.unsentCount).toBe(2);
});

test('a receipt that the server has lost is sent again when it resets the lists, as after a restore', async () => {
  const { admin, driver, asset, location, phone } = await atTheSite();
  await recordReceipt(phone.session, receiptFor(location, [asset]), null);
  const { waiting } = await readOutbox(phone.session);
  const results = waiting.map(({ id }) => ({ clientId: id, outcome: 'saved' }));
  phone.faults.set('/receipts', answering({ results }));
  await phone.goOnline();
  await phone.refresh();
  phone.faults.clear();
  expect(await allReceipts(admin)).toEqual([]);

  await admin.editMember(driver.member, { canEdit: true });
  await phone.refresh();

  expect(await allReceipts(admin)).toMatchObject([{ id: waiting[0]?.id }]);
});
