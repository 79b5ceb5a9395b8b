import type { ScanInput } from '@tracking/domain/schemas/scan';
import type { ServiceRecordInput } from '@tracking/domain/schemas/service';
import { BREAKDOWNS, MAINTENANCE } from './data/breakdowns.ts';
import type { Category } from './data/catalogue.ts';
import type { Demo, DemoAsset, Site } from './demo.ts';
import { sendBatch } from './scans.ts';
import { isOneIn, oneOf, wholeBetween } from './variation.ts';

const WORKDAYS_IN_A_WEEK = 5;
/** In these last weeks the technician fell behind, which leaves a few machines due. */
const WEEKS_BEHIND = 4;

type Work = Omit<ServiceRecordInput, 'clientId' | 'assetId' | 'doneAt'>;

/** Now and then, what a driver adds to a scan of a broken machine. Its repair is then planned. */
export function findFault(
  demo: Demo,
  asset: DemoAsset,
  workdaysAgo: number,
): Partial<ScanInput> | undefined {
  const key = `${asset.code} on day ${workdaysAgo}`;
  const visitsPerFault = oneOf([12, 30, 60, 90, 150], `build of the ${asset.model}`);
  if (!isOneIn(visitsPerFault, `fault of ${key}`)) return undefined;

  const breakdown = oneOf(BREAKDOWNS[asset.category as Category], `breakdown of ${key}`);
  const wait = wholeBetween(1, 6, `wait of ${key}`);
  demo.plannedRepairs.push({ workdaysAgo: workdaysAgo - wait, asset, breakdown });
  const [note] = breakdown;
  return { working: false, note };
}

/** The technician's workday: the repairs that are due and, once a week, the filters. */
export async function serviceMachines(demo: Demo, workdaysAgo: number): Promise<void> {
  const repairs = demo.plannedRepairs
    .filter((planned) => planned.workdaysAgo === workdaysAgo)
    .map(({ asset, breakdown: [, note, dollars] }) => {
      const costCents = dollars * wholeBetween(85, 130, `repair of ${asset.code}`);
      return recordOf(demo, asset, { kind: 'repair', note, costCents, workingAgain: true });
    });
  const weeksAgo = workdaysAgo / WORKDAYS_IN_A_WEEK;
  const filters = Number.isInteger(weeksAgo) ? changeFilters(demo, weeksAgo) : [];
  await sendService(demo, [...repairs, ...filters]);
}

function changeFilters(demo: Demo, weeksAgo: number): ServiceRecordInput[] {
  const onLoan = demo.sites.filter(isCustomer).flatMap((site) => site.assets);
  return onLoan.flatMap((asset) => {
    const routine = MAINTENANCE[asset.category ?? ''];
    if (routine === undefined) return [];

    const { everyWeeks, note, dollars } = routine;
    const itsWeek = wholeBetween(0, everyWeeks - 1, `filter week of ${asset.code}`);
    const isPutOff = weeksAgo <= WEEKS_BEHIND && isOneIn(2, `delay of ${asset.code}`);
    if (weeksAgo % everyWeeks !== itsWeek || isPutOff) return [];
    return recordOf(demo, asset, { kind: 'maintenance', note, costCents: dollars * 100 });
  });
}

export function isCustomer({ kit }: Site): boolean {
  return kit !== 'warehouse' && kit !== 'van';
}

/** It takes the technician a while. */
export function recordOf({ clock }: Demo, asset: DemoAsset, work: Work): ServiceRecordInput {
  clock.pass(wholeBetween(10, 25, `work on ${asset.code} at ${clock.now()}`) * 60);
  return { clientId: crypto.randomUUID(), assetId: asset.id, doneAt: clock.now(), ...work };
}

export async function sendService({ staff }: Demo, records: ServiceRecordInput[]): Promise<void> {
  if (records.length > 0) await sendBatch(staff.technician, '/service-records', records);
}
