import type { CapturedScan } from '@tracking/domain/captured-scan';
import { assetMatcher } from '@tracking/domain/scan-attribution';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { NewServiceRecord } from '@tracking/domain/schemas/service';
import type { Task } from '@tracking/domain/schemas/task';
import { workOfMove, type RecordedWork } from '@tracking/domain/task-work';
import type { Instant } from '@tracking/domain/time';
import { currentPlacement, isAfter, momentOf } from '@tracking/domain/tracking';

export interface UnsyncedWork {
  /** Oldest first. */
  moves: CapturedScan[];
  /** The ids of the moves that put a machine in as a swap's replacement. */
  replacementIds: string[];
  serviceRecords: NewServiceRecord[];
}

/** The member's work in the terms that tasks count. `assets` are as the server last sent them. */
export function taskWorkOf(assets: Asset[], unsynced: UnsyncedWork): RecordedWork[] {
  const assetOf = assetMatcher(assets);
  const work: RecordedWork[] = [];

  function locationAt(asset: Asset, at: Instant): string {
    const lastMove = work.findLast(
      (piece) => piece.assetId === asset.id && piece.action === 'arrived' && piece.at <= at,
    );
    return lastMove?.locationId ?? asset.locationId;
  }

  for (const move of unsynced.moves) {
    const asset = assetOf(move);
    if (asset === null || move.movedToLocationId === null) continue;
    // The server's record has this move or a later one, so only the server knows where it was from.
    if (!isAfter(momentOf(move), currentPlacement(asset))) continue;
    work.push(
      ...workOfMove({
        id: move.id,
        at: move.scannedAt,
        assetId: asset.id,
        category: asset.category,
        isReplacement: unsynced.replacementIds.includes(move.id),
        fromLocationId: locationAt(asset, move.scannedAt),
        toLocationId: move.movedToLocationId,
        visitedLocationId: move.visitedLocationId,
      }),
    );
  }

  for (const { clientId, assetId, doneAt } of unsynced.serviceRecords) {
    const asset = assets.find(({ id }) => id === assetId);
    if (asset === undefined) continue;
    work.push({
      id: clientId,
      action: 'serviced',
      at: doneAt,
      locationId: locationAt(asset, doneAt),
      assetId,
      category: asset.category,
      isReplacement: false,
    });
  }
  return work;
}

/** The member's scans of the machines that these searches look for. */
export function sightingsFor(searches: Task[], scans: CapturedScan[]): RecordedWork[] {
  const sought = searches.flatMap(({ machines, locationId }) =>
    machines.map(({ id, category }) => ({ assetId: id, category, locationId })),
  );
  const soughtById = new Map(sought.map((machine) => [machine.assetId, machine]));

  return scans.flatMap(({ id, kind, assetId, scannedAt }): RecordedWork[] => {
    const machine = assetId === null ? undefined : soughtById.get(assetId);
    if (machine === undefined || kind === 'missing') return [];
    return [{ ...machine, id, action: 'seen', at: scannedAt, isReplacement: false }];
  });
}
