import { mergeHistory, type HistoryEntry } from './merge-history.ts';

function scanOnDay(day: number, fields: Partial<HistoryEntry> = {}): HistoryEntry {
  return {
    id: `day-${day}`,
    kind: 'quick',
    scannedAt: `2026-03-0${day}T12:00:00.000Z`,
    memberName: 'Sam Scanner',
    lat: null,
    lng: null,
    accuracyM: null,
    mocked: false,
    distanceM: null,
    placedAsset: false,
    swap: null,
    seenAt: null,
    offSiteM: null,
    locationId: 'front-counter',
    locationName: 'Front counter',
    accountName: null,
    visitedLocationId: null,
    visitedLocationName: null,
    visitedAccountName: null,
    working: null,
    note: null,
    typed: false,
    ...fields,
  };
}

test("the phone's scans take their place among the server's, newest first", () => {
  const server = { entries: [scanOnDay(4), scanOnDay(2)], hasMore: false };

  const merged = mergeHistory(server, [scanOnDay(1), scanOnDay(3)]);

  expect(merged.map(({ id }) => id)).toEqual(['day-4', 'day-3', 'day-2', 'day-1']);
});

test('a scan whose reply was lost shows once, as the server has it', () => {
  const server = { entries: [scanOnDay(1)], hasMore: false };

  expect(mergeHistory(server, [scanOnDay(1, { isUnsent: true })])).toEqual(server.entries);
});

test('a scan older than the pages loaded so far waits for its page', () => {
  const server = { entries: [scanOnDay(4)], hasMore: true };

  expect(mergeHistory(server, [scanOnDay(1)])).toEqual(server.entries);
});
