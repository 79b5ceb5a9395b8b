import type { FieldErrors } from '@tracking/domain/schemas/error';
import { ApiError } from '../src/errors.ts';
import {
  readList,
  type List,
  type ParsedRow,
  type ReadOptions,
} from '../src/features/imports/reading/read-list.ts';

type Options = Partial<Omit<ReadOptions, 'choices'> & ReadOptions['choices']>;

/** Reads a list of assets for a company that counts in dollars, unless the options say otherwise. */
export async function read(
  file: string | Uint8Array,
  options: Options = {},
): Promise<List & { rows: ParsedRow[] }> {
  const {
    kind = 'assets',
    encoding = 'utf-8',
    today = '2026-03-01',
    currency = 'USD',
    extraFields = [],
    layouts = [],
    ...choices
  } = options;
  const list = await readList(typeof file === 'string' ? Buffer.from(file) : file, {
    extraFields,
    layouts,
    kind,
    encoding,
    today,
    currency,
    choices: { sheet: null, headerRow: null, columns: null, answers: {}, defaults: {}, ...choices },
  });
  return { ...list, rows: list.readRows(0, list.rowCount) };
}

/** The message, by field, that a file is refused with. */
export async function refusalOf(
  file: string | Uint8Array,
  options: Options = {},
): Promise<FieldErrors> {
  try {
    await read(file, options);
  } catch (error) {
    if (error instanceof ApiError && error.body.fields) return error.body.fields;
    throw error;
  }
  throw new Error('The file was not refused.');
}
