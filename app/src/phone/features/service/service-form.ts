import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { serviceFieldsSchema } from '@tracking/domain/schemas/service';
import type { z } from 'zod';
import { typedMoney } from '../../../common/typed-numbers.ts';

export const serviceFormSchema = serviceFieldsSchema
  .omit({ doneAt: true })
  .extend({ costCents: typedMoney().pipe(serviceFieldsSchema.shape.costCents) });

type ServiceValues = z.input<typeof serviceFormSchema>;

/** The likeliest work on this machine, so that it can be saved as it stands. */
export function firstValuesFor({ working, serviceDueOn }: AssetWithStatus): ServiceValues {
  const kind = working && serviceDueOn !== null ? 'maintenance' : 'repair';
  return { kind, workingAgain: kind === 'repair', note: '', costCents: '' };
}

export function saveLabelOf({
  kind,
  workingAgain,
}: Pick<ServiceValues, 'kind' | 'workingAgain'>): string {
  if (kind === 'maintenance') return 'Save maintenance';
  return workingAgain ? 'Save as repaired' : 'Save repair';
}
