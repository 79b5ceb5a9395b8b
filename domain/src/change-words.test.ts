import { expect, test } from 'vitest';
import { describeChange } from './change-words.ts';
import type { LoggedChange } from './schemas/history.ts';

function linesOf(fields: LoggedChange['fields'], change: Partial<LoggedChange> = {}) {
  const reader = { currency: 'USD', distanceUnit: 'km', locale: 'en-US' } as const;
  return describeChange({ action: 'edited', names: {}, fields, ...change }, reader);
}

test('a cost reads as money, and an unknown one never as 0', () => {
  expect(linesOf({ costCents: { from: null, to: 124_950 } })).toEqual([
    { label: 'Cost', from: 'Unknown', to: '$1,249.50' },
  ]);
});

test('a location reads as its name', () => {
  const names = { a: 'Storage · Van', b: 'Harbor Café · Kitchen' };

  expect(linesOf({ locationId: { from: 'a', to: 'b' } }, { names })).toEqual([
    { label: 'Assigned to', from: 'Storage · Van', to: 'Harbor Café · Kitchen' },
  ]);
});

test('a permission reads as what it allows', () => {
  expect(linesOf({ canModifyAssets: { from: false, to: true } })).toEqual([
    { label: 'Modify assets', from: 'Not allowed', to: 'Allowed' },
  ]);
});

test('a tax rate of 0 differs from none', () => {
  expect(linesOf({ useTaxRate: { from: null, to: 0 } })).toMatchObject([
    { from: 'Not set', to: '0%' },
  ]);
});

test('a corrected pin is one line that says how far it moved', () => {
  const lines = linesOf({ lat: { from: 47.6, to: 47.601 }, lng: { from: -122.3, to: -122.3 } });

  expect(lines).toEqual([
    { label: 'Pin', from: '47.60000, -122.30000', to: '47.60100, -122.30000 (moved 111 m)' },
  ]);
});

test('a new record lists what was entered, without its defaults', () => {
  const fields = { name: { from: null, to: 'Brewer' }, working: { from: null, to: true } };

  expect(linesOf(fields, { action: 'created' })).toEqual([{ label: 'Name', to: 'Brewer' }]);
});

test('a deletion gives its reason and date', () => {
  const fields = {
    deletedAt: { from: null, to: '2026-03-01T12:00:00.000Z' },
    deleteReason: { from: null, to: 'sold' },
    disposedOn: { from: null, to: '2026-01-01' },
  };

  expect(linesOf(fields, { action: 'deleted' })).toEqual([
    { label: 'Reason', to: 'Sold' },
    { label: 'Disposal date', to: 'Jan 1, 2026' },
  ]);
});

test('a field that has no words of its own is still shown', () => {
  expect(linesOf({ warrantyMonths: { from: 12, to: 24 } })).toEqual([
    { label: 'Warranty months', from: '12', to: '24' },
  ]);
});

test('the time that a restore went back to follows the locale', () => {
  const [line] = linesOf({ restoredTo: { from: null, to: '2027-01-08 15:01' } });

  expect(line?.to).toMatch(/^Jan 8, 2027, 3:01\sPM$/);
});

test('a backdated move gives its place and date, with no earlier value', () => {
  const fields = {
    movedTo: { from: null, to: 'Storage · Van' },
    movedOn: { from: null, to: '2026-01-01' },
  };

  expect(linesOf(fields, { action: 'backdatedMove' })).toEqual([
    { label: 'Backdated move to', to: 'Storage · Van' },
    { label: 'Date of the move', to: 'Jan 1, 2026' },
  ]);
});

test('a replaced password reads as what was done, with no earlier value', () => {
  expect(linesOf({ password: { from: null, to: 'reset' } }, { action: 'setPassword' })).toEqual([
    { label: 'Password', to: 'Reset' },
  ]);
});
