import { expect, test } from 'vitest';
import { labelAt, labelsPerSheet, STOCK_IDS, STOCKS } from './label-stocks.ts';

test('row 10 of Avery 5160 starts 9.5 in from the top', () => {
  expect(labelAt(STOCKS['avery-5160'], 28).top).toBeCloseTo(9.5 * 25.4);
});

test.each(STOCK_IDS)('the labels of %s are centred on their page, to a millimetre', (id) => {
  const stock = STOCKS[id];

  const last = labelAt(stock, labelsPerSheet(stock));

  const right = stock.page.width - last.left - last.width;
  const bottom = stock.page.height - last.top - last.height;
  expect(Math.abs(right - stock.firstLabel.left) / 2).toBeLessThan(1);
  expect(Math.abs(bottom - stock.firstLabel.top) / 2).toBeLessThan(1);
});
