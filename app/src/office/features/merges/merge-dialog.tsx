import { Stack, Text } from '@mantine/core';
import type { Account } from '@tracking/domain/schemas/account';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import type { Api } from '../../store/api.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useSave } from '../../store/use-save.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { accountPath, locationPath } from '../../ui/paths.ts';
import { MergeEffects } from './merge-effects.tsx';
import { SurvivorSelect } from './survivor-select.tsx';

interface MergeDialogProps {
  /** The one that goes. */
  record: Account | NamedLocation;
  onClose: () => void;
}

/** Merges only after showing what that will do. */
export function MergeDialog({ record, onClose }: MergeDialogProps): ReactNode {
  const noun = 'accountId' in record ? 'location' : 'account';
  const [intoId, setIntoId] = useState<string | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const save = useSave(onClose);
  const preview = useApiQuery(`/${noun}s/:id/merge/preview`, {
    id: record.id,
    params: { intoId },
    enabled: intoId !== null && !save.isPending,
    // A cached answer could be from before the latest edits.
    gcTime: 0,
  });

  const failure = preview.error ? failureOf(preview.error) : save.failure;
  const notChosen = wasSubmitted && intoId === null ? `Choose the ${noun} to keep.` : undefined;
  const fieldError = failure?.fields?.intoId ?? notChosen;

  async function send(api: Api): Promise<string> {
    const survivor = await api.post(`/${noun}s/:id/merge`, { id: record.id, data: { intoId } });
    router.replace(noun === 'account' ? accountPath(survivor.id) : locationPath(survivor.id));
    return `Merged ${record.name} into ${survivor.name}`;
  }

  function submit(): void {
    setWasSubmitted(true);
    if (preview.error) void preview.refetch();
    else if (preview.data) save.run(send);
  }

  return (
    <Dialog
      title={`Merge ${record.name} into another ${noun}`}
      submitLabel={`Merge ${noun}s`}
      isDestructive
      isSubmitting={save.isPending || preview.isLoading}
      problem={fieldError ? undefined : failure?.message}
      onSubmit={submit}
      onClose={onClose}
    >
      <SurvivorSelect record={record} value={intoId} error={fieldError} onChange={setIntoId} />
      <Stack gap="md" aria-live="polite">
        {preview.isLoading && <Text c="dimmed">Checking what will change…</Text>}
        {preview.data && <MergeEffects name={record.name} preview={preview.data} />}
      </Stack>
      <Text size="sm" c="dimmed">
        A filed tax year keeps what it filed. A merge cannot be undone.
      </Text>
    </Dialog>
  );
}
