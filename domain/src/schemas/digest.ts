import { z } from 'zod';
import { flag } from './fields.ts';

export const digestChoiceSchema = z.object({ wantsDigest: flag });

export const digestSettingsSchema = digestChoiceSchema.extend({ hasMailServer: z.boolean() });
