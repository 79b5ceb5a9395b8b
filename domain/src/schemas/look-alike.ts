import { z } from 'zod';

const lookAlikeSchema = z.object({ id: z.guid(), name: z.string(), active: z.boolean() });
export type LookAlike = z.output<typeof lookAlikeSchema>;
