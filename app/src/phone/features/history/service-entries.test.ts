import { mergeService } from './service-entries.ts';

const repair = {
  id: 'a',
  kind: 'repair',
  doneAt: '2027-01-04T09:00:00.000Z',
  sentAt: '2027-01-04T10:00:00.000Z',
  note: null,
  workingAgain: true,
  memberName: 'Tess Tech',
  imported: false,
} as const;

test('a record that was sent after the server was asked stays in the history', () => {
  const server = { records: [], askedAt: '2027-01-04T09:30:00.000Z' };

  expect(mergeService(server, [repair])).toEqual([repair]);
});

test('a record that the office has removed leaves the history', () => {
  const server = { records: [], askedAt: '2027-01-04T11:00:00.000Z' };

  expect(mergeService(server, [repair])).toEqual([]);
});

test('a record that the office has corrected shows once, as corrected', () => {
  const corrected = { ...repair, note: 'New valve' };
  const server = { records: [corrected], askedAt: repair.sentAt };

  expect(mergeService(server, [repair])).toEqual([corrected]);
});
