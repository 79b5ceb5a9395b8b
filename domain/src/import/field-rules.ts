import type { z } from 'zod';
import { newAccountSchema } from '../schemas/account.ts';
import { newAssetSchema } from '../schemas/asset.ts';
import { flag } from '../schemas/fields.ts';
import { newLocationSchema } from '../schemas/location.ts';
import { textOf, type Cell } from './cell.ts';
import type { CellReader, Column, Reading } from './column.ts';
import { dateReader } from './date-column.ts';
import type { ImportField } from './fields.ts';
import { moneyReader } from './money-column.ts';
import { degreesReader, rateReader, yearsReader } from './number-column.ts';
import { readCustomerNumber, readIdentifier, readText } from './text-cell.ts';
import { yesNoReader } from './yes-no-column.ts';

interface FieldRule {
  schema: z.ZodType<string | number | boolean | null | undefined>;
  readerFor: (column: Column) => CellReader;
}

// As a workbook holds them, and as they are saved to CSV.
const SPREADSHEET_ERROR = /^#(?:N\/A|NAME\?|(?:REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC)!|#{4,})$/;
const MOST_REMEMBERED = 10_000;

const asset = newAssetSchema.shape;
const account = newAccountSchema.shape;
const location = newLocationSchema.shape;

const RULES: Record<ImportField, FieldRule> = {
  code: { schema: asset.code, readerFor: () => readIdentifier },
  name: { schema: asset.name, readerFor: () => readText },
  category: { schema: asset.category, readerFor: () => readText },
  serial: { schema: asset.serial, readerFor: () => readIdentifier },
  purchaseDate: { schema: asset.purchaseDate, readerFor: dateReader },
  costCents: { schema: asset.costCents, readerFor: moneyReader },
  salvageCents: { schema: asset.salvageCents, readerFor: moneyReader },
  usefulLifeYears: { schema: asset.usefulLifeYears, readerFor: yearsReader },
  working: { schema: asset.working, readerFor: yesNoReader },
  useTaxPaid: { schema: asset.useTaxPaid, readerFor: yesNoReader },
  accountName: { schema: account.name, readerFor: () => readText },
  customerNumber: { schema: account.customerNumber, readerFor: () => readCustomerNumber },
  annualRevenueCents: { schema: account.annualRevenueCents, readerFor: moneyReader },
  locationName: { schema: location.name, readerFor: () => readText },
  address: { schema: location.address, readerFor: () => readText },
  route: { schema: location.route, readerFor: () => readText },
  notes: { schema: location.notes, readerFor: () => readText },
  lat: { schema: location.lat, readerFor: degreesReader },
  lng: { schema: location.lng, readerFor: degreesReader },
  isVehicle: { schema: location.isVehicle, readerFor: yesNoReader },
  useTaxRate: { schema: location.useTaxRate, readerFor: rateReader },
  active: { schema: flag, readerFor: yesNoReader },
};

/** Looks at a whole column, asks what it must, and gives the function that reads its cells. */
export function readerOf(column: Column): CellReader {
  const read = RULES[column.field].readerFor(column);
  // Most columns repeat a few values, which need reading only once.
  const remembered = new Map<Cell, Reading>();

  return (cell) => {
    const known = remembered.get(cell);
    if (known !== undefined) return known;

    const reading = readAndCheck(cell, read, column.field);
    if (remembered.size < MOST_REMEMBERED) remembered.set(cell, reading);
    return reading;
  };
}

function readAndCheck(cell: Cell, read: CellReader, field: ImportField): Reading {
  if (typeof cell !== 'string' && cell.type === 'unreadable') return { problem: cell.problem };
  if (SPREADSHEET_ERROR.test(textOf(cell))) {
    return { problem: 'The spreadsheet shows an error here in place of a value.' };
  }
  const reading = read(cell);
  return reading && 'value' in reading ? checkValue(field, reading.value) : reading;
}

/** By the same schema as the field's form. */
export function checkValue(field: ImportField, value: unknown): Reading {
  const { data, error } = RULES[field].schema.safeParse(value);
  if (error) return { problem: error.issues[0]?.message ?? error.message };
  return data === null || data === undefined ? null : { value: data };
}
