import { expect, test } from 'vitest';
import { text } from './columns.ts';
import { widthsXml } from './xlsx-widths.ts';

const NAME = [text<string>('Name', (name) => name)];

test('a column has room for its longest text', () => {
  expect(widthsXml(NAME, ['Urn', 'x'.repeat(40)])).toContain('width="43"');
});

test('one very long text does not make its column fill the screen', () => {
  expect(widthsXml(NAME, ['x'.repeat(2000)])).toContain('width="60"');
});
