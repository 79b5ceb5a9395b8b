import { formatDate, numberFormat } from './formats.ts';
import type { ExtraField, ExtraValues } from './schemas/extra-field.ts';

interface ExtraFact {
  id: string;
  name: string;
  words: string;
}

/** The fields that a record has a value in, in the order of `fields`. */
export function describeExtra(
  fields: ExtraField[],
  { extra }: { extra: ExtraValues },
  locale?: string,
): ExtraFact[] {
  return fields.flatMap(({ id, name, type }) => {
    const value = extra[id];
    return value === undefined ? [] : { id, name, words: wordsOf(type, value, locale) };
  });
}

function wordsOf(type: ExtraField['type'], value: string | number, locale?: string): string {
  if (type === 'date') return formatDate(String(value), locale);
  return typeof value === 'number' ? plainNumber(value, locale) : value;
}

/** With every digit and no thousands marks, since it may be a year. */
export function plainNumber(value: number, locale?: string): string {
  return numberFormat(locale, { useGrouping: false, maximumFractionDigits: 20 }).format(value);
}
