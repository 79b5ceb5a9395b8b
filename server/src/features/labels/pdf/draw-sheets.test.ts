import { labelAt, STOCK_IDS, STOCKS } from '@tracking/domain/label-stocks';
import type { PrintOptions } from '@tracking/domain/schemas/label';
import { describe, expect, test } from 'vitest';
import { codesOn, cutOut, darkDotsOn, print } from '../../../../testing/printed-pages.ts';
import { drawSheets } from './draw-sheets.ts';

type Wanted = Partial<PrintOptions> & { code?: string; name?: string; owner?: string };

function draw({ code = 'BR-001', name, owner = 'Cascade Coffee', ...options }: Wanted) {
  return drawSheets({
    owner,
    labels: [{ code, name }],
    options: {
      stock: 'dymo-30334',
      symbology: 'qr',
      firstPosition: 1,
      unprintableNames: 'omit',
      ...options,
    },
  });
}

async function printOne(wanted: Wanted) {
  const result = await draw(wanted);
  if (!('pdf' in result)) throw new Error(JSON.stringify(result));
  const [page] = await print(result.pdf);
  return page;
}

describe.each(STOCK_IDS)('on %s', (stock) => {
  test.each(['qr', 'code128'] as const)(
    '%s and long names stay 1.5 mm inside',
    async (symbology) => {
      const name = 'Źjq Ångström, '.repeat(12);

      const page = await printOne({ stock, symbology, code: 'WWWWWWWWWWWWWW', name, owner: name });

      const { left, top, width, height } = labelAt(STOCKS[stock], 1);
      const inside = { left: left + 1.5, top: top + 1.5, width: width - 3, height: height - 3 };
      expect(darkDotsOn(cutOut(page, inside))).toBe(darkDotsOn(page));
    },
  );

  test('a code of 64 characters scans, and is printed whole beside long names', async () => {
    const code = 'ABCD-1234-'.repeat(7).slice(0, 64);
    const name = 'Twin brewer '.repeat(10);

    const page = await printOne({ stock, code, name, owner: name });

    expect(await codesOn(page)).toEqual([code]);
    expect(page.text.replace(/\s/g, '')).toContain(code);
  });
});

test.each(['qr', 'code128'] as const)(
  '%s and long names stay 3 mm from each end of a DK-1201',
  async (symbology) => {
    const name = 'Ilil '.repeat(40);

    const page = await printOne({ stock: 'brother-dk-1201', symbology, name, owner: name });

    const printable = { left: 3, top: 0, width: 84, height: 28.9 };
    expect(darkDotsOn(cutOut(page, printable))).toBe(darkDotsOn(page));
  },
);

test.each(['Łódź', 'Café Müller', 'Кофе Союз', 'Καφές', 'Cà phê Việt'])(
  'the name %s prints whole',
  async (owner) => {
    const { text } = await printOne({ owner });

    expect(text).toContain(owner);
  },
);

test('a long name is cut off with an ellipsis', async () => {
  const { text } = await printOne({ name: 'Twin brewer '.repeat(10) });

  expect(text).toMatch(/BR-001\s+Twin brewer.*…$/s);
});

test('an emoji is left out of a name', async () => {
  const { text } = await printOne({ name: 'Brewer 🫖' });

  expect(text).toMatch(/Brewer$/);
});

test('a name in a script that the font lacks can be left off', async () => {
  const { text } = await printOne({ name: '珈琲機 3' });

  expect(text).toMatch(/BR-001$/);
});

test('a QR code carries accented letters', async () => {
  expect(await codesOn(await printOne({ code: 'Łódź^1' }))).toEqual(['Łódź^1']);
});

test('a control character in a code is left out, as it is when codes are matched', async () => {
  const page = await printOne({ code: 'BR\u001d001', symbology: 'code128' });

  expect(await codesOn(page)).toEqual(['BR001']);
});

test('Code 128 refuses a letter that it lacks, and points to QR', async () => {
  expect(await draw({ code: 'ŁÓDŹ-1', symbology: 'code128' })).toEqual({
    refusal: 'ŁÓDŹ-1 holds “Ł”, which Code 128 cannot print. Choose QR code.',
  });
});

test('a QR code too fine for the label is refused, with a label that holds it', async () => {
  const code = 'Ж'.repeat(64);

  const result = await draw({ code, stock: 'avery-5160' });

  expect(result).toHaveProperty(
    'refusal',
    expect.stringContaining('too long to scan as QR code on Avery 5160. Choose Avery 5163'),
  );
});

test('a code that the font cannot show is refused', async () => {
  expect(await draw({ code: '機-001' })).toEqual({
    refusal:
      '機-001 holds “機”, which a label cannot show. Print without this asset, or give it another code.',
  });
});
