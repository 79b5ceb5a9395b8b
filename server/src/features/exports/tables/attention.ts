import { describeDeletion } from '@tracking/domain/delete-reasons';
import type { DistanceUnit } from '@tracking/domain/distance';
import { FIELD_LABELS } from '@tracking/domain/import/fields';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type {
  MissingAsset,
  NonWorkingAsset,
  SightedAsset,
  Sighting,
  UnknownTag,
  UnscannedLocation,
} from '@tracking/domain/schemas/attention';
import { mapUrlOf } from '@tracking/domain/whereabouts';
import { readAssets } from '../../assets/read-assets.ts';
import type { AttentionContext } from '../../attention/attention-context.ts';
import { listNeverScanned } from '../../attention/list-never-scanned.ts';
import { addReports } from '../../attention/list-non-working.ts';
import {
  addLastGoodSightings,
  addLastSightings,
  addSightingsAndReports,
} from '../../attention/list-sighted-assets.ts';
import { listUnknownTags } from '../../attention/list-unknown-tags.ts';
import { idsOfGroup, type RankedGroup } from '../../attention/page-of-group.ts';
import { money, number, text, time, type Column } from '../columns.ts';
import { rowsAtOnce, rowsByIds, type Rows } from '../rows.ts';
import type { ExportContext, Table } from '../table.ts';
import { CODE_AND_NAME, distance, lightColumns, ACCOUNT_AND_LOCATION } from './shared-columns.ts';

function assetColumns(unit: DistanceUnit): Column<AssetWithStatus>[] {
  return [
    ...CODE_AND_NAME,
    ...lightColumns(unit),
    ...ACCOUNT_AND_LOCATION,
    money('Value', (asset) => asset.costCents),
  ];
}

function wrongPlaceColumns(unit: DistanceUnit): Column<SightedAsset>[] {
  return [...assetColumns(unit), ...sightingColumns('Last seen', unit)];
}

function missingColumns(unit: DistanceUnit): Column<MissingAsset>[] {
  return [
    ...assetColumns(unit),
    ...sightingColumns('Last seen', unit),
    time('Reported not found', (asset) => asset.notFoundAt),
    text('Reported by', (asset) => asset.notFoundReport?.memberName),
    text('Note', (asset) => asset.notFoundReport?.note),
  ];
}

function unconfirmedColumns(unit: DistanceUnit): Column<SightedAsset>[] {
  return [
    ...assetColumns(unit),
    time('Last scan', (asset) => asset.lastScannedAt),
    ...sightingColumns('Last good position', unit),
  ];
}

function nonWorkingColumns(unit: DistanceUnit): Column<NonWorkingAsset>[] {
  return [
    ...assetColumns(unit),
    time('Since', (asset) => asset.since),
    text('Reported by', (asset) => asset.reportedBy),
    text('Note', (asset) => asset.note),
  ];
}

const NEVER_SCANNED: Column<UnscannedLocation>[] = [
  ...ACCOUNT_AND_LOCATION,
  text(FIELD_LABELS.route, (location) => location.route),
  number('Assets', (location) => location.assetCount),
  number('Scanned', (location) => location.scannedCount),
  number('To scan', (location) => location.count),
  money('Value to scan', ({ count, unknownCostCount, valueCents }) =>
    unknownCostCount === count ? null : valueCents,
  ),
  number('Without a cost', (location) => location.unknownCostCount),
];

function unknownTagColumns(unit: DistanceUnit): Column<UnknownTag>[] {
  return [
    text(FIELD_LABELS.code, (tag) => tag.code),
    number('Scans', (tag) => tag.scanCount),
    ...sightingColumns('Last seen', unit),
    text('Was on', (tag) => (tag.deletedAsset ?? tag.relabeledAsset)?.name),
    text(
      'Deleted as',
      ({ deletedAsset }) =>
        deletedAsset?.deleteReason && describeDeletion(deletedAsset.deleteReason),
    ),
    text('New code', (tag) => tag.relabeledAsset?.code),
  ];
}

export async function wrongPlaceTable(context: ExportContext): Promise<Table<SightedAsset>> {
  return {
    columns: wrongPlaceColumns(context.company.distanceUnit),
    rows: await rowsOfGroup(context, 'wrongPlace', addLastSightings),
  };
}

export async function missingTable(context: ExportContext): Promise<Table<MissingAsset>> {
  return {
    columns: missingColumns(context.company.distanceUnit),
    rows: await rowsOfGroup(context, 'missing', addSightingsAndReports),
  };
}

export async function unconfirmedTable(context: ExportContext): Promise<Table<SightedAsset>> {
  return {
    columns: unconfirmedColumns(context.company.distanceUnit),
    rows: await rowsOfGroup(context, 'unconfirmed', addLastGoodSightings),
  };
}

export async function nonWorkingTable(context: ExportContext): Promise<Table<NonWorkingAsset>> {
  return {
    columns: nonWorkingColumns(context.company.distanceUnit),
    rows: await rowsOfGroup(context, 'nonWorking', addReports),
  };
}

export async function neverScannedTable(
  context: AttentionContext,
): Promise<Table<UnscannedLocation>> {
  return {
    columns: NEVER_SCANNED,
    rows: await rowsAtOnce((page) => listNeverScanned(context, page)),
  };
}

export async function unknownTagTable(context: ExportContext): Promise<Table<UnknownTag>> {
  return {
    columns: unknownTagColumns(context.company.distanceUnit),
    rows: await rowsAtOnce((page) => listUnknownTags(context, page)),
  };
}

async function rowsOfGroup<Row extends AssetWithStatus>(
  context: AttentionContext,
  group: RankedGroup,
  addEvidence: (context: AttentionContext, assets: AssetWithStatus[]) => Promise<Row[]>,
): Promise<Rows<Row>> {
  return rowsByIds(await idsOfGroup(context, group), async (ids) => {
    const assets = await readAssets(context.db, context.member, context.limits, ids);
    return addEvidence(context, assets);
  });
}

function sightingColumns(
  whenHeader: string,
  unit: DistanceUnit,
): Column<{ sighting: Sighting | null }>[] {
  return [
    time(whenHeader, ({ sighting }) => sighting?.scannedAt),
    text('Seen by', ({ sighting }) => sighting?.memberName),
    text('Seen near account', ({ sighting }) => sighting?.place?.accountName),
    text('Seen near location', ({ sighting }) => sighting?.place?.locationName),
    distance('Distance from there', unit, ({ sighting }) => sighting?.place?.distanceM),
    distance('Off site by', unit, ({ sighting }) => sighting?.offSiteM),
    text('Map', ({ sighting }) => sighting?.spot && mapUrlOf(sighting.spot)),
  ];
}
