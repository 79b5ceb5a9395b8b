import { Box } from '@mantine/core';
import type { MissingAsset, NonWorkingAsset } from '@tracking/domain/schemas/attention';
import type { TaskKind } from '@tracking/domain/schemas/task';
import type { ReactNode } from 'react';
import { NewTaskDialog } from '../tasks/new-task-dialog.tsx';
import { OpenTaskTag } from '../tasks/open-task-tag.tsx';
import { DialogFix } from './fix-buttons.tsx';

interface TaskFixProps {
  label: string;
  kind: TaskKind;
  asset: MissingAsset | NonWorkingAsset;
}

/** Asks someone to go, or says that someone has been asked. */
export function TaskFix({ label, kind, asset }: TaskFixProps): ReactNode {
  if (asset.task) {
    return (
      <Box w="100%">
        <OpenTaskTag task={asset.task} />
      </Box>
    );
  }
  return (
    <DialogFix
      label={label}
      dialog={(close) => <NewTaskDialog assets={[asset]} firstKind={kind} onClose={close} />}
    />
  );
}
