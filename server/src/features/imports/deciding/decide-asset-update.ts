import { checkAssetFigures, checkMoveDate } from '@tracking/domain/asset-figures';
import { ASSET_FIELDS, fieldNames } from '@tracking/domain/record-fields';
import type { Hold } from '@tracking/domain/schemas/import';
import { dateIn, type CalendarDate } from '@tracking/domain/time';
import type { AssetUpdate } from '../../assets/edit-asset.ts';
import { checkPaymentNotUndone } from '../../assets/recorded-payment.ts';
import {
  checkDisposal,
  checkInstallDate,
  checkServiceDate,
  disposalOf,
  type Disposal,
} from './asset-dates.ts';
import { asRecordChanges, changesTo, extraColumnsOf } from './changes.ts';
import type { ImportContext } from './context.ts';
import { decideMove, type Move } from './decide-move.ts';
import {
  hasProblems,
  reject,
  unlessHeld,
  update,
  type Decision,
  type ListRow,
  type Problems,
  type RowValues,
} from './decision.ts';
import type { AssetRecords } from './load-asset-records.ts';
import type { StoredAsset } from './load-assets.ts';
import { holdsOfConflicts, intendedChanges, noteOfKept, type SinceExport } from './since-export.ts';
import { withLocation } from './site-details.ts';

const UPDATED_FIELDS = [
  ...fieldNames(ASSET_FIELDS),
  'installedOn',
  'disposedOn',
  'deleteReason',
  'proceedsCents',
  'deleteNote',
] as const;

const LATER_SERVICE = 'The later maintenance on record is kept.';

type Changes = AssetUpdate['changes'] & Partial<Disposal> & { lastServicedOn?: CalendarDate };

export interface AssetUpdatePlan extends AssetUpdate {
  action: 'update';
  move?: Move;
  disposal: Disposal | null;
  lastServicedOn?: CalendarDate;
}

export function decideAssetUpdate(
  context: ImportContext,
  records: AssetRecords,
  givenRow: ListRow,
  stored: StoredAsset,
): Decision<AssetUpdatePlan> {
  const category = records.categoryOf(givenRow)?.name;
  const row = { ...givenRow, values: { ...givenRow.values, category } };
  const since = records.sinceExport.get(row.row);
  const before = valuesOf(context, stored);

  // The row's code only finds the asset. It does not change how the stored code is spelt.
  const { code, ...differences } = changesTo(context, row, before);
  const { changes, kept, conflicts } = intendedChanges(differences, since);
  const { move, ...moving } = changes.disposedOn
    ? {}
    : decideMove(context, records.places, row, stored, since);
  if (moving.isStale) kept.push('locationName');
  if (move && since?.hasMoved) conflicts.push('locationName');
  if (!isOfFirstStay(context, row, stored, since, move)) delete changes.installedOn;
  if (changes.proceedsCents === 0 && !changes.disposedOn) delete changes.proceedsCents;
  // The date adds a record of maintenance, and cannot take a later one away.
  const hasLaterService = isBefore(changes.lastServicedOn, before.lastServicedOn);
  if (hasLaterService) delete changes.lastServicedOn;

  const allChanges = asRecordChanges<Changes>(changes);
  const problems = { ...moving.problems, ...checkUpdate(context, row, stored, allChanges, move) };
  if (hasProblems(row, problems)) return reject(context, row, problems);

  const { disposedOn, deleteReason, proceedsCents, deleteNote, lastServicedOn, ...ownChanges } =
    allChanges;
  const plan: AssetUpdatePlan = {
    action: 'update',
    before: stored.asset,
    changes: ownChanges,
    move,
    disposal: disposalOf(allChanges),
    lastServicedOn,
  };
  const { accountName, locationName } = stored.place;
  const oldPlace = { accountName, locationName };
  const note = noteOfKept(context, kept) ?? (hasLaterService ? LATER_SERVICE : row.note);
  const shownRow = { ...(move ? withMove(row, move) : row), note };
  const after = { ...before, ...changes, ...(move ? valuesOfPlace(move) : oldPlace) };

  return unlessHeld(context, update(shownRow, { ...before, ...oldPlace }, after, plan), [
    ...(moving.holds ?? []),
    ...holdsOfConflicts(context, conflicts),
    ...holdsOfScans(context, stored, allChanges, since),
  ]);
}

function valuesOf(context: ImportContext, { asset }: StoredAsset): RowValues {
  const own = Object.fromEntries(UPDATED_FIELDS.map((field) => [field, asset[field]]));
  const lastServicedOn = asset.lastMaintainedAt && dateIn(context.timeZone, asset.lastMaintainedAt);
  return { ...own, lastServicedOn, ...extraColumnsOf(context, asset.extra) };
}

function isBefore(date: unknown, other: unknown): boolean {
  return typeof date === 'string' && typeof other === 'string' && date < other;
}

function withMove(row: ListRow, { location, movedOn }: Move): ListRow {
  return { ...withLocation(location, row), isMove: true, movedOn };
}

function valuesOfPlace({ location }: Move): RowValues {
  const { account, name, details } = location;
  return { accountName: account?.name ?? null, locationName: name, ...details };
}

/** Whether the row's install date is that of the first stay, and not the day of a later move. */
function isOfFirstStay(
  { timeZone }: ImportContext,
  { values: { installedOn = '' } }: ListRow,
  { firstMovedAt }: StoredAsset,
  since: SinceExport | undefined,
  move: Move | undefined,
): boolean {
  if (since?.hasMoved || (move && !move.isCorrection)) return false;
  return firstMovedAt === null || installedOn < dateIn(timeZone, firstMovedAt);
}

function checkUpdate(
  { today }: ImportContext,
  row: ListRow,
  { asset, paidInYear }: StoredAsset,
  changes: Changes,
  move: Move | undefined,
): Problems {
  const after = { ...asset, ...changes };
  const installedOn = move ? row.values.installedOn : changes.installedOn;
  const tooEarly = move?.movedOn && checkMoveDate(after, move.movedOn);
  return {
    ...checkAssetFigures(after, today),
    ...checkPaymentNotUndone(after, paidInYear),
    ...checkInstallDate({ ...after, installedOn }, today),
    ...checkServiceDate(changes, today),
    ...checkDisposal(after, today),
    ...(tooEarly && { locationName: tooEarly }),
  };
}

function holdsOfScans(
  { timeZone }: ImportContext,
  { asset }: StoredAsset,
  { working, disposedOn }: Changes,
  since: SinceExport | undefined,
): Hold[] {
  const holds: Hold[] = [];
  // With an export's version, a changed cell is known to be newer than the mark.
  if (working !== undefined && asset.workingSetByScanId !== null && since === undefined) {
    const mark = asset.working ? 'working' : 'non-working';
    holds.push({ reason: 'fieldMark', message: `A scan or a repair marked it as ${mark}.` });
  }
  if (disposedOn && asset.lastScannedAt && dateIn(timeZone, asset.lastScannedAt) > disposedOn) {
    holds.push({ reason: 'scannedSince', message: 'It was scanned after this disposal date.' });
  }
  return holds;
}
