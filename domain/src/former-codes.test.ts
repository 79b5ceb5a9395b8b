import { expect, test } from 'vitest';
import {
  describeFormerOwner,
  formerCodesAfter,
  ownerOfCode,
  type CodeHistory,
} from './former-codes.ts';

const JANUARY = '2026-01-01T00:00:00.000Z';
const FEBRUARY = '2026-02-01T00:00:00.000Z';
const MARCH = '2026-03-01T00:00:00.000Z';

function asset(facts: Partial<CodeHistory> = {}): CodeHistory {
  return { code: 'BR-1', formerCodes: [], createdAt: JANUARY, deleteReason: null, ...facts };
}

const lost = asset({ deleteReason: 'lost' });

test('a replaced code is still that of its asset, however it is read', () => {
  const brewer = asset({ code: 'BR-2', formerCodes: [{ codeKey: 'BR-1', replacedAt: MARCH }] });

  expect(ownerOfCode(']C1br-1', [brewer])).toBe(brewer);
});

test('a reused code belongs to the last asset that was given it', () => {
  const successor = asset({ formerCodes: [{ codeKey: 'BR-9', replacedAt: MARCH }] });

  expect(ownerOfCode('BR-1', [successor, lost])).toBe(successor);
});

test('before it was reused, a code belonged to the earlier asset', () => {
  expect(ownerOfCode('BR-1', [lost, asset({ createdAt: MARCH })], FEBRUARY)).toBe(lost);
});

test('an asset entered by mistake never owned its code', () => {
  const duplicate = asset({ createdAt: MARCH, deleteReason: 'mistake' });

  expect(ownerOfCode('BR-1', [lost, duplicate])).toBe(lost);
});

test('a change of case replaces no code', () => {
  expect(formerCodesAfter(asset(), 'br-1', MARCH)).toEqual([]);
});

test.each([
  [null, 'Its sticker was replaced, and its code is now BR-2.'],
  ['stolen', 'It was written off as stolen on Mar 1, 2026.'],
  ['sold', 'It was sold on Mar 1, 2026.'],
  ['other', 'It was written off on Mar 1, 2026.'],
] as const)('an asset whose reason for deletion is %s reads "%s"', (deleteReason, words) => {
  const owner = { code: 'BR-2', deleteReason, disposedOn: '2026-03-01' };

  expect(describeFormerOwner(owner, 'en-US')).toBe(words);
});
