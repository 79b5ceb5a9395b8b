import { expect, test } from 'vitest';
import { maySetPin, missingPinFrom, type PinContext } from './pins.ts';
import type { AttributedScan } from './tracking.ts';

type Case = Partial<AttributedScan & PinContext>;

const MORNING = '2026-03-02T09:00:00.000Z';
const NOON = '2026-03-02T12:00:00.000Z';

function setsPin(facts: Case): boolean {
  const scan = {
    kind: 'quick',
    scannedAt: NOON,
    locationId: 'cafe',
    visitedLocationId: null,
    ...facts,
  } as const;
  return maySetPin(scan, {
    isNewTag: false,
    isStorage: false,
    isNearAnotherPin: false,
    pinRemovedAt: null,
    ...facts,
  });
}

test.each<[string, Case]>([
  ['a quick scan far from other pins', {}],
  ['Confirm beside another pin', { kind: 'confirm', isNearAnotherPin: true }],
  ['Confirm on a card that showed the location', { kind: 'confirm', shownLocationId: 'cafe' }],
  ['a scan made after the pin was removed', { scannedAt: NOON, pinRemovedAt: MORNING }],
  ['a visit beside another pin', { visitedLocationId: 'cafe', isNearAnotherPin: true }],
  ['a move made at its target', { kind: 'move', visitedLocationId: 'cafe' }],
  ['a new tag at a customer next door to another', { isNewTag: true, isNearAnotherPin: true }],
])('%s sets a missing pin', (_name, facts) => {
  expect(setsPin(facts)).toBe(true);
});

test.each<[string, Case]>([
  ['a quick scan beside another pin', { isNearAnotherPin: true }],
  ['Confirm on a card that showed another location', { kind: 'confirm', shownLocationId: 'hotel' }],
  ['a scan made before the pin was removed', { scannedAt: MORNING, pinRemovedAt: NOON }],
  ['a scan on a visit elsewhere', { visitedLocationId: 'hotel' }],
  ['a move that does not say where it was made', { kind: 'move' }],
  ['a not-found report', { kind: 'missing', visitedLocationId: 'cafe' }],
  ['a scan of a code that the phone did not know', { kind: 'unknown' }],
  [
    "a new tag put in storage at a customer's",
    { isNewTag: true, isStorage: true, isNearAnotherPin: true },
  ],
])('%s sets no pin', (_name, facts) => {
  expect(setsPin(facts)).toBe(false);
});

test('a mocked position gives no pin', () => {
  const scan = { lat: 47.6, lng: -122.3, accuracyM: 5, mocked: true };

  expect(missingPinFrom(scan, { lat: null, lng: null, isVehicle: false })).toBeNull();
});
