import { Loader, Stack, Text } from '@mantine/core';
import type { Import } from '@tracking/domain/schemas/import';
import type { ReactNode } from 'react';
import { BusyButton } from '../../../ui/busy-button.tsx';
import { Panel } from '../../../ui/panel.tsx';
import { Problem } from '../../../ui/problem.tsx';
import { describeProgress } from './undo-words.ts';
import { useUndo } from './use-undo.ts';

/** An undo that is under way, or that stopped part of the way. */
export function UndoProgress({ upload }: { upload: Import }): ReactNode {
  const undo = useUndo(upload);

  if (upload.state === 'undoing') {
    return (
      <Panel title="Undoing…" action={<Loader size="xs" />}>
        <Text size="sm">{describeProgress(upload)} It goes on if you leave this page.</Text>
      </Panel>
    );
  }
  return (
    <Panel title="The undo stopped">
      <Stack gap="md" align="flex-start">
        <Text size="sm">{describeProgress(upload)} It can go on from there.</Text>
        <Problem message={undo.problem ?? upload.failure ?? undefined} />
        <BusyButton loading={undo.isPending} onClick={undo.start}>
          Resume the undo
        </BusyButton>
      </Stack>
    </Panel>
  );
}
