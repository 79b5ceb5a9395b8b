import { isInViewfinder } from './in-viewfinder.ts';

const VIEWFINDER = { width: 390, height: 300 };

function codeAt(x: number, y: number, size = { width: 100, height: 40 }) {
  return { origin: { x, y }, size };
}

test('a code in the middle of the viewfinder is read', () => {
  expect(isInViewfinder(codeAt(145, 130), VIEWFINDER)).toBe(true);
});

test('a code that is mostly in the viewfinder is read', () => {
  expect(isInViewfinder(codeAt(145, -10), VIEWFINDER)).toBe(true);
});

test.each([
  ['above', codeAt(145, -80)],
  ['below', codeAt(145, 320)],
  ['left of', codeAt(-90, 130)],
  ['right of', codeAt(380, 130)],
])('a code %s the viewfinder is dropped', (_side, bounds) => {
  expect(isInViewfinder(bounds, VIEWFINDER)).toBe(false);
});

test('a code with empty bounds is read, since nothing says where it is', () => {
  expect(isInViewfinder(codeAt(0, 0, { width: 0, height: 0 }), VIEWFINDER)).toBe(true);
});

test('a hidden code whose bounds are only a line is dropped', () => {
  expect(isInViewfinder(codeAt(145, 350, { width: 100, height: 0 }), VIEWFINDER)).toBe(false);
});
