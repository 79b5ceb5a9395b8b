import { checkDisposalDate } from '@tracking/domain/asset-figures';
import type { DeleteReason } from '@tracking/domain/delete-reasons';
import {
  assetDeletionSchema,
  type Asset,
  type AssetDeletion,
} from '@tracking/domain/schemas/asset';
import type { CalendarDate } from '@tracking/domain/time';
import { z } from 'zod';
import { moneyText, typedMoney } from './typed-numbers.ts';

/** Named as the API names them, so that its refusals find their fields. Proceeds are as typed. */
export interface DisposalValues {
  deleteReason: DeleteReason;
  disposedOn: CalendarDate;
  proceedsCents: string;
  deleteNote: string | null;
}

/** Whoever may delete an asset may see its cost, and so its proceeds. */
export function disposalSchema(
  purchaseDate: CalendarDate | null,
  today: CalendarDate,
): z.ZodType<AssetDeletion, DisposalValues> {
  const { shape } = assetDeletionSchema;
  const deleteNote = shape.deleteNote.unwrap();
  const disposal = z.object({
    deleteReason: shape.deleteReason.unwrap().exclude(['mistake']),
    disposedOn: shape.disposedOn.unwrap().superRefine((date, context) => {
      const message = checkDisposalDate(date, purchaseDate, today).disposedOn;
      if (message) context.addIssue({ code: 'custom', message });
    }),
    proceedsCents: typedMoney().pipe(shape.proceedsCents.unwrap()),
    deleteNote,
  });
  // Date and proceeds are hidden then, so whatever they hold is neither checked nor sent.
  const mistake = z
    .object({
      deleteReason: z.literal('mistake'),
      disposedOn: z.string(),
      proceedsCents: z.string(),
      deleteNote,
    })
    .transform((values) => ({ deleteReason: values.deleteReason, deleteNote: values.deleteNote }));

  return z.discriminatedUnion('deleteReason', [disposal, mistake]);
}

export function disposalValues(asset: Asset | null, today: CalendarDate): DisposalValues {
  return {
    deleteReason: asset?.deleteReason ?? 'other',
    disposedOn: asset?.disposedOn ?? today,
    proceedsCents: moneyText(asset?.proceedsCents),
    deleteNote: asset?.deleteNote ?? '',
  };
}

/** The placeholder says what a blank field counts as. */
export function proceedsWords(reason: DeleteReason): { hint: string; placeholder: string } {
  return reason === 'sold'
    ? { hint: 'What it was sold for, if you know.', placeholder: 'Unknown' }
    : { hint: 'Any scrap value or insurance payment.', placeholder: 'None' };
}
