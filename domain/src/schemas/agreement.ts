import { z } from 'zod';
import { accountSchema } from './account.ts';

/** An account whose agreement ends soon or has ended, with the machines that are still there. */
export const endingAgreementSchema = accountSchema.extend({
  agreementEndsOn: z.iso.date(),
  assetCount: z.int(),
  /** The sum of the costs that are known. */
  valueCents: z.int(),
  unknownCostCount: z.int(),
  hasUnfinishedPickup: z.boolean(),
});
export type EndingAgreement = z.output<typeof endingAgreementSchema>;
