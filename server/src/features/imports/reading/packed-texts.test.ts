import { expect, test } from 'vitest';
import { PackedTexts } from './packed-texts.ts';

test('thousands of texts in any script come back as they were added', () => {
  const texts = Array.from({ length: 1000 }, (_, index) => [`Café ${index}`, '', '珈琲 🫘']).flat();
  const packed = new PackedTexts();

  for (const text of texts) packed.add(text);

  expect(texts.map((_, index) => packed.get(index))).toEqual(texts);
});
