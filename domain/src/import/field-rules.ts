import type { z } from 'zod';
import type { FieldKind } from '../record-fields.ts';
import { accountFieldsSchema } from '../schemas/account.ts';
import { assetFieldsSchema } from '../schemas/asset.ts';
import { flag } from '../schemas/fields.ts';
import { locationFieldsSchema } from '../schemas/location.ts';
import { textOf } from './cell.ts';
import type { CellReader, Column, Reading } from './column.ts';
import { dateReader } from './date-column.ts';
import { IMPORT_FIELDS, type ImportField, type ImportKind } from './fields.ts';
import { moneyReader } from './money-column.ts';
import { degreesReader, rateReader, yearsReader } from './number-column.ts';
import { readCustomerNumber, readIdentifier, readText } from './text-cell.ts';
import { yesNoReader } from './yes-no-column.ts';

type FieldSchema = z.ZodType<string | number | boolean | null | undefined>;

// As a workbook holds them, and as they are saved to CSV.
const SPREADSHEET_ERROR = /^#(?:N\/A|NAME\?|(?:REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC)!|#{4,})$/;

const READERS: Record<FieldKind, (column: Column) => CellReader> = {
  text: () => readText,
  identifier: ({ field }) => (field === 'customerNumber' ? readCustomerNumber : readIdentifier),
  date: dateReader,
  money: moneyReader,
  years: yearsReader,
  percent: rateReader,
  degrees: degreesReader,
  yesNo: yesNoReader,
};

const asset = assetFieldsSchema.shape;
const account = accountFieldsSchema.shape;
const location = locationFieldsSchema.shape;
const shared = { accountName: account.name, locationName: location.name, active: flag };

/** Where two kinds of record have a field of the same name, the list's own kind decides. */
const SCHEMAS: Record<ImportKind, Record<ImportField, FieldSchema>> = {
  assets: { ...shared, ...account, ...location, ...asset },
  accounts: { ...shared, ...asset, ...location, ...account },
  locations: { ...shared, ...asset, ...account, ...location },
};

/** Looks at a whole column, asks what it must, and gives the function that reads its cells. */
export function readerOf(kind: ImportKind, column: Column): CellReader {
  const read = READERS[IMPORT_FIELDS[column.field].kind](column);

  return (cell) => {
    if (typeof cell !== 'string' && cell.type === 'unreadable') return { problem: cell.problem };
    if (SPREADSHEET_ERROR.test(textOf(cell))) {
      return { problem: 'The spreadsheet shows an error here in place of a value.' };
    }
    const reading = read(cell);
    return reading && 'value' in reading ? checkValue(kind, column.field, reading.value) : reading;
  };
}

/** By the same schema as the field's form. */
export function checkValue(kind: ImportKind, field: ImportField, value: unknown): Reading {
  const { data, error } = SCHEMAS[kind][field].safeParse(value);
  if (error) return { problem: error.issues[0]?.message ?? error.message };
  return data === null || data === undefined ? null : { value: data };
}
