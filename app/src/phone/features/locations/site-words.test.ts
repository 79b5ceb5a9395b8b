import { placeName } from './site-words.ts';

test('a place is named by its customer and its site', () => {
  expect(placeName('Harbor Café', 'Patio')).toBe('Harbor Café · Patio');
});

test('a site that nobody named goes by its customer alone', () => {
  expect(placeName('Harbor Café', 'Main location')).toBe('Harbor Café');
});
