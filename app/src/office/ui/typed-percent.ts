import { parsePercent, percentForEditing } from '@tracking/domain/typed-percent';
import { z } from 'zod';

export const typedPercent = z
  .string()
  .transform((typed) => parsePercent(typed))
  .pipe(z.number(`Enter a percentage such as ${percentForEditing(8.25)}.`));

/** A blank one is not set, which is not 0. */
export const optionalTypedPercent = z
  .string()
  .transform((typed) => typed.trim() || null)
  .pipe(typedPercent.nullable());
