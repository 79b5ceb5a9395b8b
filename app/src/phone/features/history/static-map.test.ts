import type { MaybePoint } from '@tracking/domain/distance';
import * as fc from 'fast-check';
import { metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { pinsOf, staticMapUrl } from './static-map.ts';

const FAR = metersNorthOf(PIN, 1000);

function sightings(points: MaybePoint[]): Parameters<typeof pinsOf>[0] {
  return points.map((point, index) => ({ ...point, id: `scan-${index}`, kind: 'quick' }));
}

/** The parts of the address for these sightings, given newest first. */
function mapOf(points: MaybePoint[], size = { width: 390, height: 260 }) {
  const url = new URL(staticMapUrl(pinsOf(sightings(points)), size, 'pk.test') ?? '');
  const [overlays = '', view, sides] = url.pathname.split('/').slice(-3);
  return {
    href: url.href,
    markers: overlays.split(/,(?=pin)/),
    view,
    sides,
    query: url.searchParams,
  };
}

test('the address has the documented form, with longitude before latitude', () => {
  expect(mapOf([PIN]).href).toBe(
    'https://api.mapbox.com/styles/v1/mapbox/streets-v12/static/' +
      'pin-l-1+1d5bd8(-122.33210,47.60620)/-122.33210,47.60620,16/390x260@2x?access_token=pk.test',
  );
});

test('only the last ten sightings get a pin', () => {
  const pins = pinsOf(sightings(Array<MaybePoint>(12).fill(PIN)));

  expect(pins).toHaveLength(10);
  expect(pins.at(-1)).toMatchObject({ scanId: 'scan-9', number: 10 });
});

test('the newest pin comes last, to be drawn on top', () => {
  expect(mapOf([PIN, FAR]).markers.at(-1)).toMatch(/^pin-l-1\+/);
});

test('a mocked position gets no pin', () => {
  expect(pinsOf(sightings([{ ...PIN, mocked: true }]))).toEqual([]);
});

test('a not-found report is no sighting', () => {
  expect(pinsOf([{ ...PIN, id: 'report', kind: 'missing' }])).toEqual([]);
});

test('scans with no position give no map', () => {
  const pins = pinsOf(sightings([{ lat: null, lng: null }]));

  expect(staticMapUrl(pins, { width: 390, height: 260 }, 'pk.test')).toBeNull();
});

test.each([85.0512, -85.0512])('a scan at latitude %d is left off the map', (lat) => {
  expect(mapOf([{ lat, lng: 0 }, PIN]).href).toBe(mapOf([PIN]).href);
});

test('sightings within 200 m get a centre and zoom 16, and no padding', () => {
  const { view, query } = mapOf([PIN, metersNorthOf(PIN, 190)]);

  expect(view).toBe('-122.33210,47.60620,16');
  expect(query.has('padding')).toBe(false);
});

test('sightings further apart are fitted, with padding', () => {
  const { view, query } = mapOf([PIN, metersNorthOf(PIN, 210)]);

  expect(view).toBe('auto');
  expect(query.get('padding')).toBe('52');
});

test.each([
  [{ width: 411.43, height: 274.29 }, '411x274@2x'],
  [{ width: 2000, height: 1333 }, '1280x1280@2x'],
  [{ width: 0, height: 0 }, '1x1@2x'],
])('a size of %j is asked for in whole pixels from 1 to 1280', (size, sides) => {
  expect(mapOf([PIN], size).sides).toBe(sides);
});

test('nothing turns the attribution or the logo off', () => {
  expect([...mapOf([PIN, FAR]).query.keys()]).toEqual(['access_token', 'padding']);
});

test('any history gives well-formed pins within 8,192 characters', async () => {
  const anyPoint = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  const wellFormed = /^pin-[sl]-\d{1,2}\+[0-9a-f]{6}\(-?\d+\.\d+,-?\d+\.\d+\)$/;

  await fc.assert(
    fc.asyncProperty(fc.array(anyPoint, { maxLength: 400, size: 'max' }), (points) => {
      const { href, markers } = mapOf([...points, PIN]);

      expect(href.length).toBeLessThanOrEqual(8192);
      for (const marker of markers) expect(marker).toMatch(wellFormed);
    }),
    { seed: 1, numRuns: 30 },
  );
});
