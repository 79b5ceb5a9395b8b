import { randomUUID } from 'node:crypto';
import type { Asset } from '@tracking/domain/schemas/asset';
import { addDays, type Instant } from '@tracking/domain/time';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { repairOf, sendService } from '../../../testing/service.ts';
import { daysAgo, scanOf } from '../../../testing/values.ts';

const A_WEEK_AGO = daysAgo(7);
const DESK_DAYS_AGO = 4.5;

const anyEvent = fc.record({
  what: fc.constantFrom('fault', 'fault', 'markedWorking', 'repair', 'attempt', 'maintenance'),
  // Few different times, so that ties are common.
  at: fc.constantFrom(0, 1, 2, 3, 4).map((days) => addDays(A_WEEK_AGO, days)),
  isRemoved: fc.constantFrom(false, false, true),
});
type Event = (typeof anyEvent extends fc.Arbitrary<infer Value> ? Value : never) & { id: string };

const anyDelivery = fc.array(anyEvent, { minLength: 2, maxLength: 7 }).chain((events) => {
  const twice = [...events.keys(), ...events.keys()];
  return fc.record({
    events: fc.constant(events),
    order: fc.shuffledSubarray(twice, { minLength: twice.length }),
    hasDeskMark: fc.boolean(),
  });
});

function isScan({ what }: Event): boolean {
  return what === 'fault' || what === 'markedWorking';
}

/** What the events say when they are simply read in the order of their times. */
function truthOf(events: Event[], deskMarkAt: Instant | null): Partial<Asset> {
  const kept = events
    .filter((event) => isScan(event) || !event.isRemoved)
    .toSorted((one, other) => (one.at + one.id < other.at + other.id ? -1 : 1));
  const mark = kept.findLast(({ what }) => what !== 'attempt' && what !== 'maintenance');
  const lastMaintainedAt = kept.findLast(({ what }) => what === 'maintenance')?.at ?? null;

  if (mark === undefined || mark.at < (deskMarkAt ?? '')) {
    return { working: deskMarkAt === null, workingSetAt: deskMarkAt, lastMaintainedAt };
  }
  return { working: mark.what !== 'fault', workingSetAt: mark.at, lastMaintainedAt };
}

test('scans, a desk edit and service records give one asset in any order of arrival', async () => {
  const { admin, location } = await companyWithOneAsset();

  async function markAtDesk(asset: Asset): Promise<Instant | null> {
    server.clock.daysAhead = -DESK_DAYS_AGO;
    const { workingSetAt } = await admin.edit<Asset>(`/assets/${asset.id}`, { working: false });
    server.clock.daysAhead = 0;
    return workingSetAt;
  }

  async function send(asset: Asset, event: Event): Promise<void> {
    const { id: clientId, what, at } = event;
    if (isScan(event)) {
      await admin.send([scanOf(asset, { clientId, scannedAt: at, working: what !== 'fault' })]);
      return;
    }
    const kind = what === 'maintenance' ? 'maintenance' : 'repair';
    const record = repairOf(asset, { clientId, kind, doneAt: at, workingAgain: what === 'repair' });
    await sendService(admin, [record]);
    if (event.isRemoved) await admin.attempt('DELETE', `/service-records/${clientId}`);
  }

  await fc.assert(
    fc.asyncProperty(anyDelivery, async ({ events: plans, order, hasDeskMark }) => {
      const asset = await admin.addAsset(location);
      // Ids are unique in the company, and their first digit settles ties the same way in each run.
      const events = plans.map((plan, index) => ({ ...plan, id: index + randomUUID().slice(1) }));
      const deskMarkAt = hasDeskMark ? await markAtDesk(asset) : null;

      for (const event of order.flatMap((index) => events[index] ?? [])) await send(asset, event);

      expect(await admin.read(asset)).toMatchObject(truthOf(events, deskMarkAt));
    }),
    { seed: 1, numRuns: 25 },
  );
});
