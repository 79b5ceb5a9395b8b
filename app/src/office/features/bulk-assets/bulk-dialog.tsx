import { Text } from '@mantine/core';
import type { NamedAsset } from '@tracking/domain/schemas/bulk-assets';
import type { ReactNode } from 'react';
import { Dialog } from '../../ui/dialog.tsx';
import { ChosenCodes } from '../assets/chosen-assets.tsx';
import type { BulkChange } from './use-bulk-change.ts';

interface BulkDialogProps {
  title: string;
  submitLabel: string;
  isDestructive?: boolean;
  assets: NamedAsset[];
  change: BulkChange;
  problem: string | undefined;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Closing it while the change runs stops the change, so that its outcome is still shown. */
export function BulkDialog({
  assets,
  change,
  onClose,
  children,
  ...dialog
}: BulkDialogProps): ReactNode {
  return (
    <Dialog
      {...dialog}
      cancelLabel={change.progress ? 'Stop' : 'Cancel'}
      isSubmitting={change.isRunning}
      onClose={change.isRunning ? change.stop : onClose}
    >
      <ChosenCodes assets={assets} />
      {children}
      {change.progress && (
        <Text role="status" size="sm" c="dimmed">
          {change.progress}
        </Text>
      )}
    </Dialog>
  );
}
