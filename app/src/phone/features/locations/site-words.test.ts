import { addressUnder, placeName } from './site-words.ts';

test('a place is named by its customer and its site', () => {
  expect(placeName('Harbor Café', 'Patio')).toBe('Harbor Café · Patio');
});

test('a site that nobody named goes by its customer alone', () => {
  expect(placeName('Harbor Café', 'Main location')).toBe('Harbor Café');
});

test.each([
  ['Patio', '12 Main St, Dover, NJ'],
  [null, '12 Main St, Dover, NJ'],
  ['12 Main St', 'Dover, NJ'],
  ['12 Main St, Dover, NJ', null],
])('the address under the name %j is %j', (name, expected) => {
  expect(addressUnder(name, { address: '12 Main St', city: 'Dover', state: 'NJ' })).toBe(expected);
});
