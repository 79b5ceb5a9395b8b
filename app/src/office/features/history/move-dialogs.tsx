import { Text, TextInput } from '@mantine/core';
import type { Stay } from '@tracking/domain/schemas/history';
import { dateIn, type CalendarDate } from '@tracking/domain/time';
import { useState, type ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import type { Api } from '../../store/api.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { useSave } from '../../store/use-save.ts';
import { useToday } from '../../store/use-today.ts';
import { ConfirmDialog } from '../../ui/confirm-dialog.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { placeName } from '../../ui/place-name.ts';

interface MoveDialogProps {
  /** The stay that the desk move began. */
  stay: Stay;
  onClose: () => void;
}

export function RedateMoveDialog({ stay, onClose }: MoveDialogProps): ReactNode {
  const today = useToday();
  const recordedDate = useMoveDate(stay);
  const [movedOn, setMovedOn] = useState(recordedDate);
  const save = useSave(onClose);
  const dateProblem = save.failure?.fields?.movedOn;

  async function redate(api: Api): Promise<string> {
    await api.put('/moves/:id', { id: stay.deskMoveId, data: { movedOn } });
    return `The move of ${assetOf(stay)} is now dated ${formatCalendarDate(movedOn)}`;
  }

  function submit(): void {
    if (movedOn === recordedDate) onClose();
    else save.run(redate);
  }

  return (
    <Dialog
      title={`When did ${assetOf(stay)} move?`}
      submitLabel="Change the date"
      isSubmitting={save.isPending}
      problem={dateProblem ? undefined : save.failure?.message}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextInput
        type="date"
        label={`Moved to ${placeName(stay)} on`}
        description="Its scans, light and tax figures follow the new date."
        data-autofocus
        max={today}
        value={movedOn}
        error={dateProblem}
        onChange={({ target }) => setMovedOn(target.value)}
      />
    </Dialog>
  );
}

export function RemoveMoveDialog({ stay, onClose }: MoveDialogProps): ReactNode {
  const movedOn = useMoveDate(stay);

  async function remove(api: Api): Promise<string> {
    await api.delete('/moves/:id', { id: stay.deskMoveId });
    return `Removed the move of ${assetOf(stay)}`;
  }

  return (
    <ConfirmDialog
      title={`Remove this move of ${assetOf(stay)}?`}
      submitLabel="Remove the move"
      isDestructive
      onConfirm={remove}
      onClose={onClose}
    >
      <Text>
        The records will say that it did not move to {placeName(stay)} on{' '}
        {formatCalendarDate(movedOn)}, and stayed where it was. Its scans, light and tax figures
        follow.
      </Text>
    </ConfirmDialog>
  );
}

function useMoveDate({ movedInAt }: Stay): CalendarDate {
  const { timeZone } = useIdentity().company;
  if (movedInAt === null) throw new Error('This stay did not begin with a move.');
  return dateIn(timeZone, movedInAt);
}

function assetOf({ assetName, assetCode }: Stay): string {
  return `${assetName} ${assetCode}`;
}
