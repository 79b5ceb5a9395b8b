import { describeWriteOff } from '@tracking/domain/delete-reasons';
import { describeLight } from '@tracking/domain/light';
import { formatMoney } from '@tracking/domain/money';
import { formatMonth } from '@tracking/domain/month';
import { fullPlaceName } from '@tracking/domain/place-name';
import type { SightedAsset, Tally, UnknownTag } from '@tracking/domain/schemas/attention';
import type { AccountToReview, ReviewTally } from '@tracking/domain/schemas/revenue';
import type { WaitingAsset } from '@tracking/domain/schemas/service';
import type { ListedTask } from '@tracking/domain/schemas/task';
import { describeTask } from '@tracking/domain/task-words';
import { countOf } from '@tracking/domain/text';
import { wholeDaysBetween } from '@tracking/domain/time';
import { mapUrlOf } from '@tracking/domain/whereabouts';
import { DAYS_AHEAD, QUIET_DAYS, type Digest, type DueLocation, type ShortList } from './digest.ts';
import { sanitizeCode, inlineName, inlineNote } from '../../jobs/mail-text.ts';

/** Each `path` is a page of the back office. */
export interface Section extends ShortList<{ lines: string[]; path?: string }> {
  title: string;
  summary: string;
  link: { label: string; path: string };
}

/** Empty sections are left out. */
export function sectionsOf(digest: Digest): Section[] {
  const sections = [
    redSection(digest),
    brokenSection(digest),
    failedTaskSection(digest),
    lateTaskSection(digest),
    dueSection(digest),
    maintenanceSection(digest),
    stoppedBuyingSection(digest),
    belowMinimumSection(digest),
    tagSection(digest),
    memberSection(digest),
  ];
  return sections.filter(({ count }) => count > 0);
}

function redSection({ newReds, company: { currency, distanceUnit } }: Digest): Section {
  return {
    title: 'NEWLY RED',
    summary: `${countOf(newReds.count, 'asset')}, ${describeValue(newReds, currency)}.`,
    count: newReds.count,
    rows: newReds.rows.map(({ costCents = null, ...asset }) => ({
      lines: [
        `${inlineName(asset.name)} (${sanitizeCode(asset.code)})`,
        placeOf(asset),
        `${describeLight(asset, distanceUnit)}, ${costCents === null ? 'cost unknown' : formatMoney(costCents, currency)}`,
        ...offSiteLines(asset),
      ],
      path: `/equipment/${asset.id}`,
    })),
    link: { label: 'All red assets', path: '/equipment?status=red&sort=-cost' },
  };
}

/** Where an asset was last seen, if that was away from its own location. */
function offSiteLines({ sighting }: SightedAsset): string[] {
  if (!sighting?.spot || sighting.offSiteM === null) return [];
  const place = sighting.place ? placeOf(sighting.place) : 'no known location';
  return [`Last seen at ${place}:`, mapUrlOf(sighting.spot)];
}

function dueSection({ due }: Digest): Section {
  const overdue =
    due.overdueCount > 0 ? `, ${due.overdueCount.toLocaleString()} already overdue` : '';
  return {
    title: `DUE FOR A SCAN WITHIN ${DAYS_AHEAD} DAYS`,
    summary: `${countOf(due.assetCount, 'asset')}${overdue}, at ${countOf(due.count, 'location')}.`,
    count: due.count,
    rows: due.rows.map((location) => ({
      lines: [`${placeOf(location)}: ${countOf(location.assetCount, 'asset')}`],
      path: `/locations/${location.id}`,
    })),
    link: { label: 'All assets, longest unscanned first', path: '/equipment?sort=lastSeen' },
  };
}

/** It does not speak of service, since a company with no technician gets it too. */
function brokenSection({ broken }: Digest): Section {
  return {
    title: 'NON-WORKING',
    summary: `${countOf(broken.count, 'machine')} out of order.`,
    count: broken.count,
    rows: broken.rows.map((asset) => machineRow(asset, describeWait(asset.daysWaiting))),
    link: { label: 'All non-working assets', path: '/attention?group=non-working' },
  };
}

function describeWait(days: number): string {
  return days === 0 ? 'Reported today' : `Reported ${countOf(days, 'day')} ago`;
}

function maintenanceSection({ maintenance }: Digest): Section {
  return {
    title: 'DUE FOR MAINTENANCE',
    summary: `${countOf(maintenance.count, 'machine')} due.`,
    count: maintenance.count,
    rows: maintenance.rows.map((asset) => machineRow(asset)),
    link: { label: 'All that are due', path: '/service?only=due' },
  };
}

function machineRow(asset: WaitingAsset, ...details: string[]): Section['rows'][number] {
  return {
    lines: [`${inlineName(asset.name)} (${sanitizeCode(asset.code)})`, placeOf(asset), ...details],
    path: `/equipment/${asset.id}`,
  };
}

function failedTaskSection({ failedTasks: { rows, count } }: Digest): Section {
  return {
    title: 'FAILED TASKS',
    summary: `${countOf(count, 'task')} could not be done.`,
    count,
    rows: rows.map((task) => taskRow(task, `"${inlineNote(task.failure?.reason ?? '')}"`)),
    link: { label: 'All failed tasks', path: '/attention?group=failed-tasks' },
  };
}

function lateTaskSection({ lateTasks: { rows, count } }: Digest): Section {
  return {
    title: 'LATE TASKS',
    summary: `${countOf(count, 'task')} overdue.`,
    count,
    rows: rows.map((task) => taskRow(task, `Due on ${task.dueOn}`)),
    link: { label: 'All late tasks', path: '/attention?group=late-tasks' },
  };
}

function taskRow(task: ListedTask, detail: string): Section['rows'][number] {
  return {
    lines: [inlineName(describeTask(task)), placeOf(task), detail],
    path: `/locations/${task.locationId}`,
  };
}

function stoppedBuyingSection({ stoppedBuying, company: { currency } }: Digest): Section {
  return {
    title: 'STOPPED BUYING',
    summary: `${countOf(stoppedBuying.count, 'account')} with ${describeHeld(stoppedBuying, currency)}.`,
    count: stoppedBuying.count,
    rows: stoppedBuying.rows.map((account) => {
      const month = account.lastBoughtIn ? formatMonth(account.lastBoughtIn) : 'an earlier month';
      return accountRow(account, `Last bought in ${month}`, currency);
    }),
    link: { label: 'All that stopped buying', path: '/attention?group=stopped-buying' },
  };
}

function belowMinimumSection({ belowMinimum, company: { currency } }: Digest): Section {
  return {
    title: 'BELOW MINIMUM',
    summary: `${countOf(belowMinimum.count, 'account')} with ${describeHeld(belowMinimum, currency)}.`,
    count: belowMinimum.count,
    rows: belowMinimum.rows.map((account) => {
      const average = formatMoney(account.monthlyAverageCents ?? 0, currency);
      const minimum = formatMoney(account.monthlyMinimumCents ?? 0, currency);
      return accountRow(account, `Buys ${average} a month, and agreed to ${minimum}`, currency);
    }),
    link: { label: 'All below their minimum', path: '/attention?group=below-minimum' },
  };
}

function accountRow(
  account: AccountToReview,
  reason: string,
  currency: string,
): Section['rows'][number] {
  return {
    lines: [inlineName(account.name), reason, `Has ${describeHeld(account, currency)}`],
    path: `/accounts/${account.id}`,
  };
}

function describeHeld(held: AccountToReview | ReviewTally, currency: string): string {
  if (held.assetCount === 0) return 'no equipment';
  const value = describeValue({ ...held, count: held.assetCount }, currency);
  return `${countOf(held.assetCount, 'asset')} to recover, ${value}`;
}

function tagSection({ unknownTags }: Digest): Section {
  return {
    title: 'UNKNOWN TAGS',
    summary: `${countOf(unknownTags.count, 'scanned code')} to look into.`,
    count: unknownTags.count,
    rows: unknownTags.rows.map((tag) => ({
      lines: [
        `Tag "${sanitizeCode(tag.code)}", ${countOf(tag.scanCount, 'scan')}`,
        ...writeOffLines(tag),
      ],
    })),
    link: { label: 'All unknown tags', path: '/attention?group=unknown-tags' },
  };
}

function writeOffLines({ deletedAsset }: UnknownTag): string[] {
  if (!deletedAsset?.deleteReason) return [];
  const { name, deleteReason, disposedOn } = deletedAsset;
  return [`Was on ${inlineName(name)}, ${describeWriteOff(deleteReason, disposedOn)}`];
}

function memberSection({ quietMembers, now }: Digest): Section {
  return {
    title: 'STOPPED SCANNING',
    summary: `${countOf(quietMembers.count, 'member')} with no scan in ${QUIET_DAYS} days.`,
    count: quietMembers.count,
    rows: quietMembers.rows.map(({ name, lastScannedAt }) => ({
      lines: [`${inlineName(name)}, last scan ${wholeDaysBetween(lastScannedAt, now)} days ago`],
    })),
    link: { label: 'All users', path: '/users' },
  };
}

function describeValue({ count, valueCents, unknownCostCount }: Tally, currency: string): string {
  if (unknownCostCount === count) return 'cost unknown';
  const worth = `worth ${formatMoney(valueCents, currency)} at cost`;
  if (unknownCostCount === 0) return worth;
  return `${worth} (${unknownCostCount.toLocaleString()} without a cost)`;
}

function placeOf(place: Pick<DueLocation, 'accountName' | 'locationName'>): string {
  const { accountName, locationName } = place;
  return fullPlaceName(accountName && inlineName(accountName), inlineName(locationName));
}
