import { extraValueSchema } from '@tracking/domain/extra-values';
import { plainNumber } from '@tracking/domain/extra-words';
import type { ExtraField, ExtraValues } from '@tracking/domain/schemas/extra-field';
import { z } from 'zod';
import { typedNumber } from './typed-numbers.ts';

/** What the controls of the extra fields hold, by the field's id. */
export type TypedExtra = Record<string, string>;

/** An empty field is sent as blank text, which empties it. */
export function extraFormSchema(
  fields: ExtraField[],
  locale?: string,
): z.ZodType<ExtraValues, TypedExtra> {
  const rules = fields.map((field) => {
    const rule = z
      .string()
      .transform((typed): unknown => (field.type === 'number' ? typedNumber(typed, locale) : typed))
      .pipe(extraValueSchema(field))
      .transform((value) => value ?? '');
    return [field.id, rule] as const;
  });
  return z.object(Object.fromEntries(rules));
}

export function typedExtraOf(
  fields: ExtraField[],
  record: { extra: ExtraValues } | null,
  locale?: string,
): TypedExtra {
  const typed: TypedExtra = {};
  for (const { id } of fields) {
    const value = record?.extra[id] ?? '';
    typed[id] = typeof value === 'number' ? plainNumber(value, locale) : value;
  }
  return typed;
}
