import { isInPicture } from './in-picture.ts';

const PICTURE = { width: 390, height: 300 };

function codeAt(x: number, y: number, size = { width: 100, height: 40 }) {
  return { origin: { x, y }, size };
}

test('a code in the middle of the picture is read', () => {
  expect(isInPicture(codeAt(145, 130), PICTURE)).toBe(true);
});

test('a code that is mostly in the picture is read', () => {
  expect(isInPicture(codeAt(145, -10), PICTURE)).toBe(true);
});

test.each([
  ['above', codeAt(145, -80)],
  ['below', codeAt(145, 320)],
  ['left of', codeAt(-90, 130)],
  ['right of', codeAt(380, 130)],
])('a code %s the picture is dropped', (_side, bounds) => {
  expect(isInPicture(bounds, PICTURE)).toBe(false);
});

test('a code with empty bounds is read, since nothing says where it is', () => {
  expect(isInPicture(codeAt(0, 0, { width: 0, height: 0 }), PICTURE)).toBe(true);
});

test('a hidden code whose bounds are only a line is dropped', () => {
  expect(isInPicture(codeAt(145, 350, { width: 100, height: 0 }), PICTURE)).toBe(false);
});
