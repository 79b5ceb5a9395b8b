import { z } from 'zod';
import { extraValueSchema } from '../extra-values.ts';
import type { FieldKind } from '../record-fields.ts';
import { accountFieldsSchema, MOST_REVENUE_CENTS } from '../schemas/account.ts';
import { assetDeletionSchema, assetFieldsSchema } from '../schemas/asset.ts';
import type { ExtraField } from '../schemas/extra-field.ts';
import { calendarDate, flag, text } from '../schemas/fields.ts';
import { locationFieldsSchema } from '../schemas/location.ts';
import { textOf } from './cell.ts';
import { extraFieldOf, isOwnField, type ListFields } from './column-fields.ts';
import type { CellReader, Column, Reading } from './column.ts';
import { dateReader } from './date-column.ts';
import { readDisposalReason } from './disposal-cell.ts';
import { IMPORT_FIELDS, type ImportField, type ImportKind } from './fields.ts';
import { moneyReader } from './money-column.ts';
import { degreesReader, quantityReader, rateReader, yearsReader } from './number-column.ts';
import { monthOrDateReader, salesReader } from './sales-readers.ts';
import { choiceReader, readFreeText, readIdentifier, readText } from './text-cell.ts';
import { yesNoReader } from './yes-no-column.ts';

type FieldSchema = z.ZodType<string | number | boolean | null | undefined>;
type ColumnReader = (column: Column) => CellReader;

// As a workbook holds them, and as they are saved to CSV.
const SPREADSHEET_ERROR = /^#(?:N\/A|NAME\?|(?:REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC)!|#{4,})$/;

const READERS: Record<FieldKind, ColumnReader> = {
  text: () => readText,
  identifier: () => readIdentifier,
  date: dateReader,
  money: moneyReader,
  years: yearsReader,
  percent: rateReader,
  degrees: degreesReader,
  yesNo: yesNoReader,
};

/** For the fields whose kind does not say all about how they are written. */
const SPECIAL_READERS: Partial<Record<ImportField, ColumnReader>> = {
  notes: () => readFreeText,
  deleteNote: () => readFreeText,
  deleteReason: () => readDisposalReason,
  soldIn: monthOrDateReader,
  amountCents: salesReader,
  monthCents: salesReader,
};

const asset = assetFieldsSchema.shape;
const account = accountFieldsSchema.shape;
const location = locationFieldsSchema.shape;
const TOO_LARGE = 'This amount is too large.';
const salesCents = z
  .number()
  .min(-MOST_REVENUE_CENTS, TOO_LARGE)
  .max(MOST_REVENUE_CENTS, TOO_LARGE);
const shared = {
  soldIn: z.string(),
  salesYear: z.string(),
  amountCents: salesCents,
  monthCents: salesCents,
  transactionType: z.string(),
  transactionStatus: z.string(),
  invoiceNumber: z.string(),
  currencyCode: z.string(),
  accountName: account.name,
  locationName: location.name,
  active: flag,
  installedOn: calendarDate,
  lastServicedOn: calendarDate,
  ...assetDeletionSchema.shape,
  recordId: text(100),
  recordVersion: text(100),
};

/** Where two kinds of record have a field of the same name, the list's own kind decides. */
const SCHEMAS: Record<ImportKind, Record<ImportField, FieldSchema>> = {
  assets: { ...shared, ...account, ...location, ...asset },
  accounts: { ...shared, ...asset, ...location, ...account },
  locations: { ...shared, ...asset, ...account, ...location },
  revenue: { ...shared, ...asset, ...location, ...account },
};

/** Looks at a whole column, asks what it must, and gives the function that reads its cells. */
export function readerOf(list: ListFields, column: Column): CellReader {
  const { reader, schema } = rulesOf(list, column.field);
  const read = reader(column);

  return (cell) => {
    if (typeof cell !== 'string' && cell.type === 'unreadable') return { problem: cell.problem };
    if (SPREADSHEET_ERROR.test(textOf(cell))) {
      return { problem: 'The spreadsheet shows an error here in place of a value.' };
    }
    const reading = read(cell);
    return reading && 'value' in reading ? check(schema, reading.value) : reading;
  };
}

/** By the same schema as the field's form. */
export function checkValue(kind: ImportKind, field: ImportField, value: unknown): Reading {
  return check(SCHEMAS[kind][field], value);
}

function rulesOf(list: ListFields, field: string): { reader: ColumnReader; schema: FieldSchema } {
  if (isOwnField(field)) {
    const reader = SPECIAL_READERS[field] ?? READERS[IMPORT_FIELDS[field].kind];
    return { reader, schema: SCHEMAS[list.kind][field] };
  }
  const extraField = extraFieldOf(list, field);
  if (!extraField) throw new Error(`A list of ${list.kind} has no field ${field}.`);
  return { reader: extraReaderOf(extraField), schema: extraValueSchema(extraField) };
}

function extraReaderOf({ type, options }: ExtraField): ColumnReader {
  if (type === 'number') return quantityReader;
  if (type === 'date') return dateReader;
  return () => (type === 'choice' ? choiceReader(options) : readFreeText);
}

function check(schema: FieldSchema, value: unknown): Reading {
  const { data, error } = schema.safeParse(value);
  if (error) return { problem: error.issues[0]?.message ?? error.message };
  return data === null || data === undefined ? null : { value: data };
}
