import { z } from 'zod';
import { IMPORT_KINDS } from '../import/fields.ts';
import { text } from './fields.ts';

export const MAX_IMPORT_ROWS = 200_000;
export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;

/** By the names that `TextDecoder` knows. */
export const ENCODINGS: Record<string, string> = {
  'utf-8': 'Unicode (UTF-8)',
  'windows-1252': 'Excel on Windows, Western',
  'windows-1250': 'Excel on Windows, Central European',
  'windows-1251': 'Excel on Windows, Cyrillic',
  macintosh: 'Older Excel on a Mac',
  'utf-16le': 'Excel, "Unicode Text"',
  shift_jis: 'Excel on Windows, Japanese',
  gbk: 'Excel on Windows, Chinese',
};

export const importKind = z.enum(IMPORT_KINDS, 'Choose assets, accounts, locations or revenue.');
export const templateQuerySchema = z.object({ kind: importKind });
export const importUploadSchema = z.object({
  kind: importKind,
  encoding: text(50)
    .toLowerCase()
    .pipe(z.enum(Object.keys(ENCODINGS), `Choose one of ${Object.keys(ENCODINGS).join(', ')}.`))
    .default('utf-8'),
});
