import { z } from 'zod';
import { id, text } from './fields.ts';

const lookAlikeSchema = z.object({ id: z.guid(), name: z.string(), active: z.boolean() });
export type LookAlike = z.output<typeof lookAlikeSchema>;

export const lookAlikesSchema = z.object({ items: z.array(lookAlikeSchema) });

export const accountLookAlikeQuerySchema = z.object({ name: text(200) });

/** Without an account, it asks about storage. */
export const locationLookAlikeQuerySchema = z.object({ name: text(200), accountId: id.optional() });
