import {
  authorOf,
  changeLineText,
  describeAction,
  describeChange,
} from '@tracking/domain/change-words';
import { describeDeletion } from '@tracking/domain/delete-reasons';
import type { DistanceUnit } from '@tracking/domain/distance';
import type { Reader } from '@tracking/domain/field-words';
import { FIELD_LABELS } from '@tracking/domain/import/fields';
import { describeSwap, MOCKED_POSITION, SCAN_KIND_NAMES } from '@tracking/domain/scan-words';
import type {
  ChangeQuery,
  HistoryQuery,
  LoggedChange,
  Stay,
  StayQuery,
} from '@tracking/domain/schemas/history';
import type { Scan } from '@tracking/domain/schemas/scan';
import { startOfStay } from '@tracking/domain/stay-start';
import { isStray, mapUrlOf, offSiteSpotOf } from '@tracking/domain/whereabouts';
import { listChanges, matchingChanges } from '../../history/list-changes.ts';
import { listStayIds, readStays } from '../../history/list-stays.ts';
import { listScans, matchingScans } from '../../scans/list-scans.ts';
import { date, number, text, time, yesOrNo, type Column } from '../columns.ts';
import { rowsByIds, rowsByPages } from '../rows.ts';
import type { ExportContext, Table } from '../table.ts';
import { ACCOUNT_AND_LOCATION, distance } from './shared-columns.ts';

export function scanColumns(unit: DistanceUnit): Column<Scan>[] {
  return [
    time('When', (scan) => scan.scannedAt),
    text(FIELD_LABELS.code, (scan) => scan.rawCode),
    text('Asset', (scan) => scan.assetName),
    text('Scan', (scan) => SCAN_KIND_NAMES[scan.kind]),
    ...ACCOUNT_AND_LOCATION,
    text('By', (scan) => scan.memberName),
    distance('Distance', unit, (scan) => scan.distanceM),
    number(FIELD_LABELS.lat, (scan) => scan.lat),
    number(FIELD_LABELS.lng, (scan) => scan.lng),
    distance('Accuracy', unit, (scan) => scan.accuracyM),
    yesOrNo('Low accuracy', (scan) => (scan.lat === null ? null : scan.lowAccuracy)),
    yesOrNo('Code typed', (scan) => scan.typed),
    yesOrNo(FIELD_LABELS.working, (scan) => scan.working),
    text('Account visited', (scan) => scan.visitedAccountName),
    text('Location visited', (scan) => scan.visitedLocationName),
    text('Note', (scan) => scan.note),
    yesOrNo(MOCKED_POSITION, (scan) => (scan.lat === null ? null : scan.mocked)),
    yesOrNo('Stray', (scan) => (scan.assetId === null ? null : isStray(scan))),
    text('Seen at account', (scan) => scan.seenAt?.accountName),
    text('Seen at location', (scan) => scan.seenAt?.locationName),
    distance('Off site by', unit, (scan) => scan.offSiteM),
    text('Map', mapLinkOf),
    text('Swap', (scan) => scan.swap && describeSwap(scan.swap)),
  ];
}

const STAY: Column<Stay>[] = [
  text(FIELD_LABELS.code, (stay) => stay.assetCode),
  text('Asset', (stay) => stay.assetName),
  ...ACCOUNT_AND_LOCATION,
  time('From', (stay) => startOfStay(stay).at),
  text('How it began', (stay) => startOfStay(stay).cause),
  time('Until', (stay) => stay.movedOutAt),
  text('How it ended', endOf),
  text('Next account', (stay) => stay.nextAccountName),
  text('Next location', (stay) => stay.nextLocationName),
  date('Disposal date', (stay) => stay.disposedOn),
  yesOrNo('Assumed', (stay) => stay.assumed),
];

export function scanTable({ db, company }: ExportContext, query: HistoryQuery): Table<Scan> {
  return {
    columns: scanColumns(company.distanceUnit),
    rows: rowsByPages(matchingScans(db, company, query), (page) =>
      listScans(db, company, { ...query, ...page }),
    ),
  };
}

export async function stayTable(
  { db, company }: ExportContext,
  query: StayQuery,
): Promise<Table<Stay>> {
  const allIds = await listStayIds(db, company, query);
  return { columns: STAY, rows: rowsByIds(allIds, (ids) => readStays(db, company, ids, query)) };
}

export function changeTable(
  { db, company }: ExportContext,
  query: ChangeQuery,
): Table<LoggedChange> {
  return {
    columns: [
      time('When', (change) => change.changedAt),
      text('Who', authorOf),
      text('What', describeAction),
      text('Record', (change) => change.names[change.recordId]),
      text('Details', (change) => detailsOf(change, company)),
    ],
    rows: rowsByPages(matchingChanges(db, company, query), (page) =>
      listChanges(db, company, { ...query, ...page }),
    ),
  };
}

function mapLinkOf(scan: Scan): string | null {
  const spot = offSiteSpotOf(scan);
  return spot && mapUrlOf(spot);
}

function endOf({ movedOutAt, deleteReason }: Stay): string {
  if (movedOutAt !== null) return 'Moved';
  return deleteReason === null ? 'Still assigned' : describeDeletion(deleteReason);
}

function detailsOf(change: LoggedChange, reader: Reader): string {
  return describeChange(change, { ...reader, locale: 'en-US' })
    .map(changeLineText)
    .join('; ');
}
