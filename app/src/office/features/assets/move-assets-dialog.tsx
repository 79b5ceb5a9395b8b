import { Text, TextInput } from '@mantine/core';
import type { Asset } from '@tracking/domain/schemas/asset';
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
import { UnmovedAssetsDialog } from './unmoved-assets-dialog.tsx';

const CODES_SHOWN = 8;

type NamedAsset = Pick<Asset, 'id' | 'name' | 'code'>;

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
      {assets.length > 1 && (
        <Text size="sm" c="dimmed">
          {codesOf(assets)}
        </Text>
      )}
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

function nameOf(assets: NamedAsset[]): string {
  const [first] = assets;
  return first && assets.length === 1
    ? `${first.name} ${first.code}`
    : countOf(assets.length, 'asset');
}

function codesOf(assets: NamedAsset[]): string {
  const codes = assets.slice(0, CODES_SHOWN).map(({ code }) => code);
  const more = assets.length - codes.length;
  return more > 0 ? `${codes.join(', ')} and ${more} more` : codes.join(', ');
}
