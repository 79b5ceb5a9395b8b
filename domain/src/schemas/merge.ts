import { z } from 'zod';
import { id } from './fields.ts';

/** `intoId` is the record that stays. */
export const mergeSchema = z.object({ intoId: id });
