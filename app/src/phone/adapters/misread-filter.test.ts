import { createMisreadFilter } from './misread-filter.ts';

/** The codes that are trusted, once each, when the camera reads these in turn. */
function trustedAmong(codes: string[], { format = 'code39', everyMs = 33 } = {}) {
  const isTrusted = createMisreadFilter();
  const trusted = codes.filter((code, frame) => isTrusted({ code, format, atMs: frame * everyMs }));
  return [...new Set(trusted)];
}

function frames(count: number, code: string) {
  return Array.from({ length: count }, () => code);
}

test.each(['qr', 'code128', 'ean13', 'pdf417'])('one reading of %s is enough', (format) => {
  expect(trustedAmong(['1001'], { format })).toEqual(['1001']);
});

test.each(['code39', 'codabar', 'itf14'])('two readings of %s are not enough', (format) => {
  expect(trustedAmong(['1001', '1001'], { format })).toEqual([]);
});

test('five frames of one sticker, two of them misread, give one code', () => {
  expect(trustedAmong(['BR-001', 'BR-007', 'BR-001', 'BR-0', 'BR-001'])).toEqual(['BR-001']);
});

test('a misread that keeps coming back among true readings is not trusted', () => {
  const run = [...frames(5, 'BR-001'), 'BR-007'];

  expect(trustedAmong([...run, ...run, ...run, ...run])).toEqual(['BR-001']);
});

test('two stickers that are reported in turn are both trusted', () => {
  expect(trustedAmong(['11', '22', '11', '22', '11', '22'])).toEqual(['11', '22']);
});

test('the next sticker is trusted within a second, however long the last was in view', () => {
  const codes = [...frames(300, 'BR-001'), ...frames(30, 'BR-002')];

  expect(trustedAmong(codes)).toEqual(['BR-001', 'BR-002']);
});

test("readings that are slowed by the camera's throttle still add up", () => {
  expect(trustedAmong(frames(3, 'BR-001'), { everyMs: 800 })).toEqual(['BR-001']);
});

test('readings that are seconds apart do not add up', () => {
  expect(trustedAmong(frames(10, 'BR-007'), { everyMs: 3000 })).toEqual([]);
});
