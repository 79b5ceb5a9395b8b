import { TextInput } from '@mantine/core';
import type { NamedAsset } from '@tracking/domain/schemas/bulk-assets';
import type { MoveResult } from '@tracking/domain/schemas/move';
import { countOf } from '@tracking/domain/text';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { showFailure } from '../../../common/form-errors.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { useAnnounceSaved } from '../../store/use-save.ts';
import { useToday } from '../../store/use-today.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { LocationSelect } from '../../ui/record-select.tsx';
import { ChosenCodes, nameOf } from './chosen-assets.tsx';
import { UnmovedAssetsDialog } from './unmoved-assets-dialog.tsx';

interface MoveValues {
  locationId: string;
  movedOn: string;
}

interface MoveAssetsDialogProps {
  assets: NamedAsset[];
  onClose: () => void;
  onMoved?: () => void;
}

export function MoveAssetsDialog({ assets, onClose, onMoved }: MoveAssetsDialogProps): ReactNode {
  const { api } = useSignedIn();
  const announceSaved = useAnnounceSaved();
  const today = useToday();
  const form = useForm<MoveValues>({ defaultValues: { locationId: '', movedOn: today } });
  const { errors, isSubmitting } = form.formState;
  const location = useController({ control: form.control, name: 'locationId' });
  const [partResult, setPartResult] = useState<MoveResult | null>(null);

  async function move({ locationId, movedOn }: MoveValues): Promise<void> {
    try {
      const result = await api.post('/assets/move', {
        data: {
          assetIds: assets.map(({ id }) => id),
          locationId,
          // With no date the server uses its own time, so this computer's clock does not matter.
          movedOn: movedOn === today ? undefined : movedOn,
        },
      });
      if (result.movedCount < assets.length) setPartResult(result);
      else await finish(`Moved ${nameOf(assets)}`);
    } catch (error) {
      showFailure(form, error);
    }
  }

  async function finish(confirmation: string): Promise<void> {
    await announceSaved(confirmation);
    onMoved?.();
    onClose();
  }

  if (partResult) {
    const confirmation = describePartResult(partResult);
    return <UnmovedAssetsDialog result={partResult} onClose={() => void finish(confirmation)} />;
  }

  return (
    <Dialog
      title={`Move ${nameOf(assets)}`}
      submitLabel="Move"
      isSubmitting={isSubmitting}
      problem={errors.root?.message}
      onSubmit={() => void form.handleSubmit(move)()}
      onClose={onClose}
    >
      <ChosenCodes assets={assets} />
      <LocationSelect
        label="New location"
        autoFocus
        value={location.field.value}
        error={errors.locationId?.message}
        onChange={location.field.onChange}
      />
      <TextInput
        type="date"
        label="Moved on"
        description="With an earlier date, later scans count for the new location. That day’s scans at the old one stay there."
        max={today}
        error={errors.movedOn?.message}
        {...form.register('movedOn', { required: 'Choose a date.' })}
      />
    </Dialog>
  );
}

function describePartResult({ movedCount, movedSince }: MoveResult): string {
  if (movedCount > 0) return `Moved ${countOf(movedCount, 'asset')}`;
  return movedSince.length > 0 ? 'Recorded the move' : 'Nothing changed';
}
