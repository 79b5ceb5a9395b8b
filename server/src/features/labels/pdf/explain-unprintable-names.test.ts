import { expect, test } from 'vitest';
import { explainUnprintableNames } from './explain-unprintable-names.ts';

test.each(['珈琲機', 'Brewer 大', 'Brewer ٣', '🫖'])(
  'the label of %s is named by its code',
  (name) => {
    const labels = [
      { code: 'BR-001', name: 'Brewer' },
      { code: 'BR-002', name },
    ];

    expect(explainUnprintableNames('Cascade Coffee', labels)).toContain(
      'left off 1 label: BR-002.',
    );
  },
);

test("a company's name concerns every label", () => {
  expect(explainUnprintableNames('山田珈琲', [{ code: 'TAG-000001' }])).toContain(
    '“Property of 山田珈琲” would be left off every label.',
  );
});

test('past 50 labels, the rest are counted', () => {
  const labels = Array.from({ length: 53 }, (_, index) => ({
    code: `BR-${index + 1}`,
    name: '珈琲機',
  }));

  expect(explainUnprintableNames('Cascade Coffee', labels)).toMatch(
    /53 labels: BR-1, .* BR-50 and 3 more/,
  );
});

test('a name that loses only an emoji needs no word', () => {
  expect(explainUnprintableNames('Кофе Союз', [{ code: 'BR-001', name: 'Łódź 🫖' }])).toBeNull();
});
