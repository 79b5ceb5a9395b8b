import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Text, Textarea, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { addMonths, firstDayOf, monthOf } from '@tracking/domain/month';
import { keepSchema, type Keep } from '@tracking/domain/schemas/revenue';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { showFailure } from '../../../common/form-errors.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { useAnnounceSaved } from '../../store/use-save.ts';
import { useToday } from '../../store/use-today.ts';
import { Dialog } from '../../ui/dialog.tsx';

const SUGGESTED_MONTHS = 3;

interface KeepProps {
  account: { id: string; name: string; keptUntil?: string | null; keptNote?: string | null };
}

export function KeepButton({ account }: KeepProps): ReactNode {
  const [isOpen, dialog] = useDisclosure();
  return (
    <>
      <Button variant="default" size="xs" aria-haspopup="dialog" onClick={dialog.open}>
        Keep until…
      </Button>
      {isOpen && <KeepDialog account={account} onClose={dialog.close} />}
    </>
  );
}

function KeepDialog({ account, onClose }: KeepProps & { onClose: () => void }): ReactNode {
  const { api } = useSignedIn();
  const announceSaved = useAnnounceSaved();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(keepSchema),
    defaultValues: {
      until: account.keptUntil ?? firstDayOf(addMonths(monthOf(today), SUGGESTED_MONTHS)),
      note: account.keptNote ?? '',
    },
  });
  const { errors, isSubmitting } = form.formState;

  async function save(data: Keep): Promise<void> {
    try {
      await api.put('/accounts/:id/keep', { id: account.id, data });
      await announceSaved(`Kept ${account.name} until ${formatCalendarDate(data.until)}`);
      onClose();
    } catch (error) {
      showFailure(form, error);
    }
  }

  return (
    <Dialog
      title={`Keep ${account.name}`}
      submitLabel="Keep"
      isSubmitting={isSubmitting}
      problem={errors.root?.message}
      onSubmit={() => void form.handleSubmit(save)()}
      onClose={onClose}
    >
      <Text size="sm">
        Its equipment stays. Until this day, Attention, the dashboard and the weekly digest say
        nothing of what it buys.
      </Text>
      <TextInput
        type="date"
        label="Until"
        min={today}
        data-autofocus
        error={errors.until?.message}
        {...form.register('until')}
      />
      <Textarea
        label="Note"
        placeholder="Why, such as “Closed for the winter”"
        rows={2}
        error={errors.note?.message}
        {...form.register('note')}
      />
    </Dialog>
  );
}
