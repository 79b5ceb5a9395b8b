import type { SyncPage } from '@tracking/domain/schemas/sync';
import { isServiceDue } from '@tracking/domain/service';
import { addMinutes } from '@tracking/domain/time';
import * as fc from 'fast-check';
import { categoryNamed } from '../../../../../server/testing/definitions.ts';
import { metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { handsetOf } from '../../../../testing/handset.ts';
import { companyWithDueAsset } from '../../../../testing/service.ts';
import { countNeedingService, listNeedingService } from './read-service-list.ts';
import { todayOf } from './service-sql.ts';
import { savePage } from './write-cache.ts';

/** Downtown has a due brewer and a broken urn, and the kiosk uptown a broken machine. */
async function phoneWithTwoSites() {
  const { admin, technician, account, location } = await companyWithDueAsset();
  const uptown = metersNorthOf(PIN, 5000);
  const kiosk = await admin.addLocation({ accountId: account.id, ...uptown });
  await admin.addAsset(location, { code: 'UR-001', name: 'Urn', working: false });
  await admin.addAsset(location, { code: 'FINE', category: 'Brewers' });
  await admin.addAsset(kiosk, { code: 'KT-001', working: false });
  const { session } = await handsetOf(technician);
  return { session, uptown };
}

test('the nearest site comes first, and at a site the broken machines do', async () => {
  const { session, uptown } = await phoneWithTwoSites();

  const listed = await listNeedingService(session, uptown, 10);

  expect(listed.map(({ asset }) => asset.code)).toEqual(['KT-001', 'UR-001', 'BR-001']);
});

test('a list that is cut short keeps the first machine of the nearest site', async () => {
  const { session } = await phoneWithTwoSites();

  const listed = await listNeedingService(session, PIN, 1);

  expect(listed.map(({ asset }) => asset.code)).toEqual(['UR-001']);
});

test("what SQL finds due agrees with the domain's rule", async () => {
  const { admin, technician, asset, location } = await companyWithDueAsset();
  const storage = await admin.addLocation({ accountId: null });
  const category = await categoryNamed(admin, 'Brewers');
  const phone = await handsetOf(technician);
  const { session } = phone;
  const page = await technician.get<SyncPage>('/sync');
  const midnight = phone.clock.now().slice(0, 10);
  const instant = fc
    .integer({ min: 0, max: 5 * 24 })
    .map((hours) => addMinutes(midnight, -60 * hours));
  const facts = fc.record({
    lastMaintainedAt: fc.option(instant, { freq: 2 }),
    arrivedAt: fc.option(instant, { freq: 2 }),
    installedOn: fc.option(
      instant.map((time) => time.slice(0, 10)),
      { freq: 2 },
    ),
    createdAt: instant,
    category: fc.option(fc.constant(category.name)),
    locationId: fc.constantFrom(location.id, location.id, storage.id),
  });
  const interval = fc.record({
    serviceIntervalDays: fc.option(fc.integer({ min: 1, max: 3 })),
    serviceIntervalSetAt: instant,
  });
  const zone = fc.constantFrom('UTC', 'America/Los_Angeles', 'Pacific/Auckland');

  await fc.assert(
    fc.asyncProperty(facts, interval, zone, async (assetFacts, categoryFacts, timeZone) => {
      const assets = [{ ...asset, ...assetFacts }];
      const categories = [{ ...category, ...categoryFacts }];
      const saved = { updatedAt: null, downloadedBy: 'a test' };
      await savePage(phone.cacheDb, { ...page, assets, categories }, saved);
      session.state.setState({ company: { ...page.company, timeZone } });
      const dueOn = (await phone.read(asset))?.serviceDueOn ?? null;

      const due = Number(isServiceDue(dueOn, todayOf(session)));
      expect(await countNeedingService(session)).toBe(due);
    }),
    { seed: 1, numRuns: 500 },
  );
});
