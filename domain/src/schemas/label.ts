import { z } from 'zod';
import { labelsPerSheet, STOCK_IDS, STOCKS } from '../label-stocks.ts';
import { id, requiredText, text, wholeNumber } from './fields.ts';

export const MAX_LABELS_PER_PDF = 1000;

export const SYMBOLOGY_NAMES = { qr: 'QR code', code128: 'Code 128' };

export const labelKindSchema = z.object({
  stock: z.enum(STOCK_IDS, `Choose one of ${STOCK_IDS.join(', ')}.`),
  symbology: z.enum(['qr', 'code128'], 'Choose qr or code128.'),
});
export type LabelKind = z.output<typeof labelKindSchema>;

/** What becomes of a PDF in which a name has letters that the label font lacks. */
const unprintableNames = z.enum(['refuse', 'omit'], 'Choose refuse or omit.').default('refuse');
export type UnprintableNames = z.output<typeof unprintableNames>;

const printOptionsSchema = labelKindSchema.extend({
  /** The first unused label of a part-used sheet, counted from 1, row by row. */
  firstPosition: z.coerce
    .number<number>('Give a position from 1 on.')
    .int('Give a position from 1 on.')
    .min(1, 'Give a position from 1 on.')
    .default(1),
});
export type PrintOptions = z.output<typeof printOptionsSchema>;

const positionIsOnSheet = z.refine<PrintOptions>(
  ({ stock, firstPosition }) => firstPosition <= labelsPerSheet(STOCKS[stock]),
  { path: ['firstPosition'], error: 'A sheet does not hold that many labels.' },
);

const chosenAssetsSchema = z.object({
  assetIds: z
    .array(id, 'Give a list of assets.')
    .min(1, 'Choose at least one asset.')
    .max(MAX_LABELS_PER_PDF, `Print at most ${MAX_LABELS_PER_PDF} labels at a time.`)
    .optional(),
  accountId: id.optional(),
  locationId: id.optional(),
  allAssets: z.boolean('Give true or false.').optional(),
  /** Which PDF, counted from 1, of an account, a location or a company that fills several. */
  part: wholeNumber(1, 10_000).optional(),
});
export type ChosenAssets = z.output<typeof chosenAssetsSchema>;

export const assetLabelsSchema = printOptionsSchema
  .extend({ ...chosenAssetsSchema.shape, unprintableNames })
  .check(positionIsOnSheet)
  .refine(
    ({ assetIds, accountId, locationId, allAssets }) =>
      [assetIds, accountId, locationId, allAssets].filter(Boolean).length === 1,
    { path: ['assetIds'], error: 'Give either assets, an account, a location or all assets.' },
  );
export type AssetLabels = z.output<typeof assetLabelsSchema>;

/** It names the kind of label, so that no codes are issued that would not scan on it. */
export const newLabelRunSchema = labelKindSchema.extend({
  prefix: requiredText(12)
    .regex(/^[A-Z0-9][A-Z0-9-]*$/i, 'Use the letters A to Z and digits, with hyphens between.')
    .toUpperCase()
    // Each code gets a hyphen before its number anyway.
    .overwrite((prefix) => prefix.replace(/-+$/, '')),
  count: wholeNumber(1, MAX_LABELS_PER_PDF),
  unprintableNames,
});

export const runLabelsSchema = printOptionsSchema
  .extend({
    /** Leaves out the codes before this one, which came out before the paper jammed. */
    fromCode: text(64).optional(),
    unprintableNames,
  })
  .check(positionIsOnSheet);
export type RunLabels = z.output<typeof runLabelsSchema>;

export const labelRunSchema = z.object({
  id,
  prefix: z.string(),
  count: z.int(),
  firstCode: z.string(),
  lastCode: z.string(),
  issuedAt: z.iso.datetime(),
  memberName: z.string().nullable(),
});
export type LabelRun = z.output<typeof labelRunSchema>;
