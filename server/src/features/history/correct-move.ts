import type { Company } from '@tracking/domain/schemas/company';
import { dateIn, earliest, type CalendarDate, type Instant } from '@tracking/domain/time';
import type { NotNull } from 'kysely';
import { logAction } from '../../db/change-log.ts';
import { anyOf } from '../../db/conditions.ts';
import { findRecordName } from '../../db/record-names.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { getStoredAsset } from '../assets/read-assets.ts';
import { deskMoveTime } from '../tracking/desk-move-time.ts';
import { loadPlacements, type LocatedPlacement } from '../tracking/placements.ts';
import { recomputeTracking } from '../tracking/recompute-tracking.ts';

interface DeskMove {
  id: number;
  assetId: string;
  locationId: string;
  at: Instant;
}

export async function redateMove(
  write: Write,
  { timeZone }: Company,
  id: number,
  movedOn: CalendarDate,
): Promise<void> {
  const move = await getDeskMove(write, id);
  const asset = await getStoredAsset(write, move.assetId);
  const { at, ...day } = deskMoveTime(movedOn, [asset], { timeZone, now: write.now });
  const before = { id: asset.id, moveDate: dateIn(timeZone, move.at) };
  if (movedOn === before.moveDate) return;

  // A repeat of the move before its new date would keep the stay starting there.
  const { replaced, repeats } = await findHiddenMoves(write, move);
  const earlierRepeats = repeats.filter((repeat) => repeat.at !== null && repeat.at < at);
  await deletePlacements(write, asset.id, [...replaced, ...earlierRepeats]);
  await write.db
    .updateTable('placements')
    .set({ placedAt: at, ...day })
    .where('companyId', '=', write.companyId)
    .where('assetId', '=', asset.id)
    .where('id', '=', id)
    .execute();
  await recomputeTracking(write, [asset.id], earliest([move.at, at]));

  const redatedMoveTo = await findRecordName(write, move.locationId);
  await logAction(write, 'redatedMove', 'asset', before, { redatedMoveTo, moveDate: movedOn });
}

/** The stay that the move began becomes part of the one before it. */
export async function removeMove(write: Write, { timeZone }: Company, id: number): Promise<void> {
  const move = await getDeskMove(write, id);
  const { replaced, repeats } = await findHiddenMoves(write, move);
  await deletePlacements(write, move.assetId, [move, ...replaced, ...repeats]);
  await recomputeTracking(write, [move.assetId], move.at);

  const removedMoveTo = await findRecordName(write, move.locationId);
  const movedOn = dateIn(timeZone, move.at);
  await logAction(write, 'removedMove', 'asset', { id: move.assetId }, { removedMoveTo, movedOn });
}

/** A move made on a phone is a scan, and no scan is ever changed. */
async function getDeskMove(write: Write, id: number): Promise<DeskMove> {
  const move = await write.db
    .selectFrom('placements')
    .innerJoin('assets', 'assets.id', 'placements.assetId')
    .select(['placements.id', 'assetId', 'placements.locationId', 'placedAt as at', 'deletedAt'])
    .where('placements.companyId', '=', write.companyId)
    .where('assets.companyId', '=', write.companyId)
    .where('placements.id', '=', id)
    .where('placedAt', 'is not', null)
    .where('scanId', 'is', null)
    .$narrowType<{ at: NotNull }>()
    .executeTakeFirstOrThrow(() => errors.notFound('desk move'));
  if (move.deletedAt !== null) throw errors.assetDeleted();
  return move;
}

/**
 * The desk moves that the history does not show because of this one, and that would turn up in its
 * place: those it replaced at the same instant, and later ones to the same location.
 */
async function findHiddenMoves(
  write: Write,
  move: DeskMove,
): Promise<{ replaced: LocatedPlacement[]; repeats: LocatedPlacement[] }> {
  const placements = await loadPlacements(write, [move.assetId]);
  const history = placements.get(move.assetId) ?? [];
  const index = history.findIndex(({ id }) => id === move.id);

  const earlier = history.slice(0, index);
  const replaced = earlier.filter(({ at, scanId }) => at === move.at && scanId === null);
  const repeats: LocatedPlacement[] = [];
  for (const later of history.slice(index + 1)) {
    if (later.locationId !== move.locationId) break;
    if (later.scanId === null) repeats.push(later);
  }
  return { replaced, repeats };
}

async function deletePlacements(
  write: Write,
  assetId: string,
  placements: { id: number }[],
): Promise<void> {
  await write.db
    .deleteFrom('placements')
    .where('companyId', '=', write.companyId)
    .where('assetId', '=', assetId)
    .where('id', '=', anyOf(placements.map(({ id }) => id)))
    .execute();
}
