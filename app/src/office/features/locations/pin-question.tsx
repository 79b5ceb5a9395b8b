import { Stack, Text } from '@mantine/core';
import { formatDistance, type Point } from '@tracking/domain/distance';
import type { ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { ChangedAssets, PinEffects, usePinPreview } from './pin-preview.tsx';

export const CAN_BE_UNDONE = 'You can undo this on the location’s page.';

interface PinQuestionProps {
  title: string;
  submitLabel: string;
  locationId: string;
  /** Null to remove the pin. */
  pin: Point | null;
  note: string;
  isSubmitting?: boolean;
  problem?: string;
  onSubmit: () => void;
  onClose: () => void;
}

/** Confirms a change of pin, but only after showing which lights will change. */
export function PinQuestion({
  title,
  submitLabel,
  locationId,
  pin,
  note,
  isSubmitting = false,
  problem,
  onSubmit,
  onClose,
}: PinQuestionProps): ReactNode {
  const { distanceUnit } = useIdentity().company;
  const { data: preview, error, refetch } = usePinPreview(locationId, pin, !isSubmitting);
  const isLoading = !preview && !error;

  return (
    <Dialog
      title={title}
      submitLabel={error ? 'Retry' : submitLabel}
      isSubmitting={isSubmitting || isLoading}
      problem={error ? failureOf(error).message : problem}
      onSubmit={error ? () => void refetch() : onSubmit}
      onClose={onClose}
    >
      <Stack gap="md" aria-live="polite">
        {isLoading && <Text c="dimmed">Checking which lights will change…</Text>}
        {preview && (
          <>
            {preview.distanceM !== null && (
              <Text>The pin will move {formatDistance(preview.distanceM, distanceUnit)}.</Text>
            )}
            <PinEffects preview={preview} />
            <ChangedAssets preview={preview} />
          </>
        )}
      </Stack>
      <Text size="sm" c="dimmed">
        {note}
      </Text>
    </Dialog>
  );
}
