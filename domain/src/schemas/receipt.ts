import { z } from 'zod';
import { withoutZeroPoint } from '../distance.ts';
import { MAX_TERMS_LENGTH } from './company.ts';
import {
  bothCoordinatesOrNone,
  calendarDate,
  flag,
  id,
  instant,
  latitude,
  longitude,
  numberBetween,
  optionalText,
  queryFlag,
  requiredText,
  text,
} from './fields.ts';
import { pageQuery } from './page.ts';

export const MAX_RECEIPTS_PER_BATCH = 50;
export const MAX_RECEIPT_LINES = 2000;
const MAX_SIGNATURE_POINTS = 20_000;

/** The pad's width over its height. A PDF draws the signature in a box of the same shape. */
export const SIGNATURE_ASPECT_RATIO = 2;

const receiptAction = z.enum(
  ['delivered', 'pickedUp', 'held'],
  'Choose delivered, pickedUp or held.',
);
export type ReceiptAction = z.output<typeof receiptAction>;

const fraction = numberBetween(0, 1);
const point = z.tuple([fraction, fraction], 'Give a point as [x, y].');
const stroke = z.array(point, 'Give a stroke as a list of points.');

/** Strokes of points, from [0, 0] at the pad's top left to [1, 1] at its bottom right. */
const signature = z
  .array(stroke, 'Give the signature as a list of strokes.')
  .refine((strokes) => strokes.flat().length > 0, 'The signature is empty.')
  .refine(
    (strokes) => strokes.flat().length <= MAX_SIGNATURE_POINTS,
    `A signature has at most ${MAX_SIGNATURE_POINTS} points.`,
  );
export type Signature = z.output<typeof signature>;

const newLineSchema = z.object({
  assetId: id,
  code: text(200),
  name: text(200),
  serial: optionalText(100).default(null),
  action: receiptAction,
});
export type NewReceiptLine = z.output<typeof newLineSchema>;

const shownPlaceSchema = z.object({
  accountName: optionalText(200),
  locationName: requiredText(500),
  address: optionalText(1000),
});
export type ShownPlace = z.output<typeof shownPlaceSchema>;

export const newReceiptSchema = z
  .object({
    clientId: id,
    locationId: id,
    signedAt: instant,
    signerName: requiredText(200),
    terms: optionalText(MAX_TERMS_LENGTH).default(null),
    signature,
    lines: z
      .array(newLineSchema, 'Give the machines as a list.')
      .min(1, 'A receipt names at least one machine.')
      .max(MAX_RECEIPT_LINES, `A receipt names at most ${MAX_RECEIPT_LINES} machines.`),
    /** The customer and the site as the signer saw them. Without it, they are as on arrival. */
    shownPlace: shownPlaceSchema.optional(),
    lat: latitude.nullable().default(null),
    lng: longitude.nullable().default(null),
    accuracyM: z.number('Give a number of metres.').nullable().default(null),
    /** Mail the PDF to the site's contact. */
    mail: flag.default(false),
  })
  .check(bothCoordinatesOrNone)
  .overwrite(withoutZeroPoint);
/** A receipt as a client may send it, with the optional fields left out. */
export type ReceiptInput = z.input<typeof newReceiptSchema>;
export type NewReceipt = z.output<typeof newReceiptSchema>;

/** Each receipt is checked by itself, so that a bad one blocks no other. */
export const receiptBatchSchema = z
  .array(z.unknown(), 'Send an array of receipts.')
  .max(MAX_RECEIPTS_PER_BATCH, `Send at most ${MAX_RECEIPTS_PER_BATCH} receipts at a time.`);

export const listedReceiptSchema = z.object({
  /** The same as `clientId`: a receipt keeps the id that its sender gave it. */
  id: z.guid(),
  clientId: z.guid(),
  signedAt: z.iso.datetime(),
  signerName: z.string(),
  memberId: z.guid(),
  /** The ids follow merges, and are null if the location was erased before the receipt arrived. */
  accountId: z.guid().nullable(),
  locationId: z.guid().nullable(),
  /** The names never change. */
  memberName: z.string(),
  accountName: z.string().nullable(),
  locationName: z.string(),
  /** How many machines its lines name for each action. */
  counts: z.record(receiptAction, z.int()),
  voidedAt: z.iso.datetime().nullable(),
  voidedByName: z.string().nullable(),
  voidReason: z.string().nullable(),
  /** Null when nobody asked for it to be mailed. */
  mailStatus: z.enum(['waiting', 'sent', 'notSent']).nullable(),
  mailTo: z.string().nullable(),
  mailProblem: z.string().nullable(),
});
export type ListedReceipt = z.output<typeof listedReceiptSchema>;

const receiptLineSchema = z.object({
  /** Null for an asset that has been erased, or that the company never had. */
  assetId: z.guid().nullable(),
  code: z.string(),
  name: z.string(),
  serial: z.string().nullable(),
  action: receiptAction,
});
export type ReceiptLine = z.output<typeof receiptLineSchema>;

export const receiptSchema = listedReceiptSchema.extend({
  companyName: z.string(),
  timeZone: z.string(),
  address: z.string().nullable(),
  agreementNumber: z.string().nullable(),
  terms: z.string().nullable(),
  signature: z.array(z.array(z.tuple([z.number(), z.number()]))),
  lines: z.array(receiptLineSchema),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
});
export type Receipt = z.output<typeof receiptSchema>;

export const receiptQuerySchema = pageQuery.extend({
  accountId: id.optional(),
  locationId: id.optional(),
  assetId: id.optional(),
});
export type ReceiptQuery = z.output<typeof receiptQuerySchema>;

export const voidReceiptSchema = z.object({ reason: requiredText(500) });

export const MAX_STATEMENT_ASSETS = 10_000;

export const statementQuerySchema = z.object({
  date: calendarDate.optional().describe('In the company’s time zone. Without it, today.'),
  cost: queryFlag.optional().describe('Show what each machine cost.'),
});
export type StatementQuery = z.output<typeof statementQuerySchema>;
