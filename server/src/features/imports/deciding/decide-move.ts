import { formatDate } from '@tracking/domain/formats';
import { compareAddresses } from '@tracking/domain/import/compare-addresses';
import type { ImportValues } from '@tracking/domain/import/fields';
import { fullPlaceName } from '@tracking/domain/place-name';
import type { Hold } from '@tracking/domain/schemas/import';
import { nameKey } from '@tracking/domain/text';
import { dateIn, type CalendarDate } from '@tracking/domain/time';
import { hashOfPlace } from '../../exports/record-stamp.ts';
import { isSameValue } from './changes.ts';
import type { ImportContext } from './context.ts';
import { isHeld, type ListRow, type Problems } from './decision.ts';
import type { StoredAsset } from './load-assets.ts';
import type { KnownPlaces, MatchedLocation } from './load-places.ts';
import { matchLocation } from './match-places.ts';
import type { SinceExport } from './since-export.ts';
import { holdsOfAddress } from './site-details.ts';

const PLACE_FIELDS = ['accountName', 'customerNumber', 'locationName'] as const;

export interface Move {
  location: MatchedLocation;
  /** The asset never stood where its record says, so its stay is corrected in place. */
  isCorrection: boolean;
  /** For a move before today. */
  movedOn: CalendarDate | null;
}

interface MoveDecision {
  move?: Move;
  problems?: Problems;
  holds?: Hold[];
  /** The row has the place of its export, which the asset has left since. */
  isStale?: boolean;
}

/** Whether a row gives an existing asset another location, and from when. */
export function decideMove(
  context: ImportContext,
  places: KnownPlaces,
  row: ListRow,
  stored: StoredAsset,
  since: SinceExport | undefined,
): MoveDecision {
  if (!row.isMove) {
    const given = givenPlace(context, row);
    if (!namesOtherPlace(given, stored)) return {};
    const isAsExported = since?.placeHash === hashOfPlace([given.accountName, given.locationName]);
    if (isAsExported) return { isStale: since.hasMoved };
  }

  const { found: location, problems } = matchLocation(context, places, row);
  if (!location || location.id === stored.asset.locationId) return { problems };

  const isCorrection = context.choices.locationChange === 'corrected';
  const ownDate = isCorrection ? null : laterInstallDate(context, row, stored);
  const date = isCorrection ? null : (ownDate ?? context.choices.movedOn);
  const move = { location, isCorrection, movedOn: date === context.today ? null : date };

  // An export's version, or a later install date, shows that the row knows of the last move.
  const scanHolds = since === undefined && ownDate === null ? holdsOfScan(stored) : [];
  // A held row is probably just out of date, so the move's date is not checked against it.
  const moveProblems = isHeld(context, row, scanHolds) ? {} : checkMove(context, stored, move);
  return {
    move,
    problems: { ...problems, ...moveProblems },
    holds: [...holdsOfAddress(location, row), ...scanHolds],
  };
}

/** Without the defaults, which are only for new records. */
function givenPlace({ columns }: ImportContext, { values }: ListRow): ImportValues {
  const given = { ...values };
  for (const field of PLACE_FIELDS) {
    if (!columns.some((column) => column.field === field)) given[field] = undefined;
  }
  return given;
}

function namesOtherPlace(given: ImportValues, { place }: StoredAsset): boolean {
  if (namesOtherAccount(given, place)) return true;
  if (given.locationName !== undefined) {
    return nameKey(given.locationName) !== nameKey(place.locationName);
  }
  const namesAccount = given.accountName !== undefined || given.customerNumber !== undefined;
  return namesAccount && compareAddresses(given, place) === 'different';
}

function namesOtherAccount(
  { accountName, customerNumber }: ImportValues,
  place: StoredAsset['place'],
): boolean {
  if (customerNumber !== undefined && (place.customerNumber !== null || !accountName)) {
    return !isSameValue('customerNumber', customerNumber, place.customerNumber);
  }
  return accountName !== undefined && nameKey(accountName) !== nameKey(place.accountName ?? '');
}

/** A list that is kept by hand gives a moved machine a new install date. */
function laterInstallDate(
  context: ImportContext,
  { values: { installedOn } }: ListRow,
  stored: StoredAsset,
): CalendarDate | null {
  const arrivedOn = arrivalDate(context, stored) ?? '';
  return installedOn !== undefined && installedOn > arrivedOn ? installedOn : null;
}

function arrivalDate({ timeZone }: ImportContext, { asset }: StoredAsset): CalendarDate | null {
  return asset.assignedAt === null ? asset.installedOn : dateIn(timeZone, asset.assignedAt);
}

function checkMove(context: ImportContext, stored: StoredAsset, move: Move): Problems {
  const { assignedAt, assignedByScanId } = stored.asset;
  if (move.isCorrection && assignedAt !== null && assignedByScanId !== null) {
    return { locationName: 'A scan moved it to where it is, so only a new move can change that.' };
  }
  const arrivedOn = move.movedOn && arrivalDate(context, stored);
  if (move.movedOn && arrivedOn && move.movedOn <= arrivedOn) {
    const day = formatDate(arrivedOn);
    return { locationName: `It has been at its location since ${day}. A move must be later.` };
  }
  return {};
}

function holdsOfScan({ asset, place }: StoredAsset): Hold[] {
  if (asset.assignedByScanId === null) return [];
  const message = `A scan put it at ${fullPlaceName(place.accountName, place.locationName)}.`;
  return [{ reason: 'fieldMove', message }];
}
