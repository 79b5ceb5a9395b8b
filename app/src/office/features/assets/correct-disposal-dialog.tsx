import { Text } from '@mantine/core';
import { DELETE_REASONS } from '@tracking/domain/delete-reasons';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { quoted } from '../../../common/clash-words.ts';
import {
  disposalSchema,
  disposalValues,
  type DisposalValues,
} from '../../../common/disposal-form.ts';
import { useRecordForm, type FormRules } from '../../../common/use-record-form.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { useAnnounceSaved } from '../../store/use-save.ts';
import { useToday } from '../../store/use-today.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { DisposalFields } from './disposal-fields.tsx';

interface CorrectDisposalDialogProps {
  asset: AssetWithStatus;
  onClose: () => void;
}

export function CorrectDisposalDialog({ asset, onClose }: CorrectDisposalDialogProps): ReactNode {
  const { api } = useSignedIn();
  const announceSaved = useAnnounceSaved();
  const today = useToday();
  const rules: FormRules<DisposalValues, AssetWithStatus> = {
    endpoint: { path: '/assets', editSuffix: '/disposal' },
    schema: disposalSchema(asset.purchaseDate, today),
    valuesOf: (saved) => disposalValues(saved, today),
    wordsOf: ({ deleteReason, disposedOn }) => ({
      deleteReason: quoted(DELETE_REASONS.find(({ value }) => value === deleteReason)?.label),
      disposedOn: disposedOn && formatCalendarDate(disposedOn),
    }),
  };
  const { form, save } = useRecordForm(rules, { api: api.http, opened: asset });
  const { errors, isSubmitting } = form.formState;

  async function finish(): Promise<void> {
    await announceSaved(`Saved ${asset.name} ${asset.code}`);
    onClose();
  }

  return (
    <Dialog
      title={`Correct the disposal of ${asset.name} ${asset.code}`}
      submitLabel="Save"
      isSubmitting={isSubmitting}
      problem={errors.root?.message}
      onSubmit={() => void save(finish)}
      onClose={onClose}
    >
      <DisposalFields form={form} reasonLabel="Why was it deleted?" today={today} />
      <Text size="sm" c="dimmed">
        To correct its cost or another detail, restore the asset, edit it, and delete it again with
        the same reason, date and proceeds.
      </Text>
    </Dialog>
  );
}
