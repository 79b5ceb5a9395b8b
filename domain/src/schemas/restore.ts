import { z } from 'zod';
import { instant } from './fields.ts';

export const restoreNoticeSchema = z.object({
  /** Null when there was no restore, or this administrator has dismissed its notice. */
  restoredTo: instant.nullable(),
});
export type RestoreNotice = z.output<typeof restoreNoticeSchema>;
