import type { Asset } from './schemas/asset.ts';
import type { Category } from './schemas/category.ts';
import type { NewServiceRecord, ServiceCost, ServiceKind } from './schemas/service.ts';
import type { Tracking } from './schemas/tracking.ts';
import { addCalendarDays, addDays, dateIn, type CalendarDate, type Instant } from './time.ts';
import { applyMark } from './tracking.ts';

export const SERVICE_KIND_NAMES: Record<ServiceKind, string> = {
  repair: 'Repair',
  maintenance: 'Maintenance',
};

export type AppliedService = Pick<
  NewServiceRecord,
  'clientId' | 'kind' | 'doneAt' | 'workingAgain'
>;

/**
 * Takes from a record whatever is newer than what the asset holds. Records and scans may come in
 * any order, and more than once.
 */
export function applyServiceRecord<T extends Tracking>(asset: T, record: AppliedService): T {
  const { clientId, kind, doneAt, workingAgain } = record;
  const isLastMaintenance = kind === 'maintenance' && doneAt > (asset.lastMaintainedAt ?? '');
  const maintained = isLastMaintenance ? { ...asset, lastMaintainedAt: doneAt } : asset;
  if (!workingAgain) return maintained;
  return applyMark(maintained, { working: true, at: doneAt, scanId: clientId });
}

/** A repair must outrank the fault on the screen, even if the device's clock is a little behind. */
export function timeAfterLastMark(
  { workingSetAt }: Pick<Tracking, 'workingSetAt'>,
  now: Instant,
): Instant {
  if (workingSetAt === null || workingSetAt < now) return now;
  return new Date(Date.parse(workingSetAt) + 1).toISOString();
}

type DueFacts = Pick<Asset, 'lastMaintainedAt' | 'arrivedAt' | 'installedOn' | 'createdAt'> & {
  /** Null in storage. */
  accountId: string | null;
  deletedAt: Instant | null;
};

type Interval = Pick<Category, 'serviceIntervalDays' | 'serviceIntervalSetAt'>;

/** Null unless the machine is on loan and its category has an interval. */
export function serviceDueOn(
  asset: DueFacts,
  category: Interval | undefined,
  timeZone: string,
): CalendarDate | null {
  if (asset.accountId === null || asset.deletedAt !== null) return null;
  if (!category?.serviceIntervalDays || !category.serviceIntervalSetAt) return null;

  const start = startOfInterval(asset, category.serviceIntervalSetAt, timeZone);
  return addCalendarDays(start, category.serviceIntervalDays);
}

function startOfInterval(asset: DueFacts, intervalSetAt: Instant, timeZone: string): CalendarDate {
  if (asset.lastMaintainedAt !== null) return dateIn(timeZone, asset.lastMaintainedAt);
  // The install date is that of its first stay, so a move takes its place.
  if (asset.arrivedAt !== null) return dateIn(timeZone, asset.arrivedAt);
  if (asset.installedOn !== null) return asset.installedOn;
  // A machine that was added after the interval was set is not overdue on its first day.
  return dateIn(timeZone, asset.createdAt > intervalSetAt ? asset.createdAt : intervalSetAt);
}

export function isServiceDue(dueOn: CalendarDate | null, today: CalendarDate): boolean {
  return dueOn !== null && dueOn <= today;
}

/** The warranty's last day counts. Null when nobody recorded one. */
export function isUnderWarranty(
  { warrantyEndsOn }: Pick<Asset, 'warrantyEndsOn'>,
  today: CalendarDate,
): boolean | null {
  return warrantyEndsOn === null ? null : today <= warrantyEndsOn;
}

/** When a non-working asset was reported. One that was added as such has no report. */
export function brokenSince(asset: Pick<Asset, 'workingSetAt' | 'createdAt'>): Instant {
  return asset.workingSetAt ?? asset.createdAt;
}

/** Null when work was done and none of it names a cost. */
export function knownServiceCents(cost: ServiceCost): number | null {
  const isUnknown = cost.recordCount > 0 && cost.lackingCostCount === cost.recordCount;
  return isUnknown ? null : cost.costCents;
}

/** The first day of the twelve months that end today. */
export function startOfLastTwelveMonths(today: CalendarDate): CalendarDate {
  const start = new Date(addDays(today, 1));
  start.setUTCFullYear(start.getUTCFullYear() - 1);
  return start.toISOString().slice(0, 10);
}
