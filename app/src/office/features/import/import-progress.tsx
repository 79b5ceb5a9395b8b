import { Progress, Stack, Text } from '@mantine/core';
import type { Import } from '@tracking/domain/schemas/import';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { BusyButton } from '../../ui/busy-button.tsx';
import { Panel } from '../../ui/panel.tsx';
import { Problem } from '../../ui/problem.tsx';
import { useCommit } from './use-commit.ts';

/** An import that is under way, or that stopped part of the way. */
export function ImportProgress({ upload }: { upload: Import }): ReactNode {
  const { committedRows, validRows } = upload;
  const commit = useCommit(upload);
  const isRunning = upload.state === 'running';

  return (
    <Panel title={isRunning ? 'Importing…' : 'The import stopped'}>
      <Stack gap="md" align="flex-start">
        <Progress
          aria-label="Rows stored"
          value={Math.floor((100 * committedRows) / validRows)}
          animated={isRunning}
          w="100%"
        />
        <Text size="sm">
          {committedRows.toLocaleString()} of {countOf(validRows, 'row')} stored.{' '}
          {isRunning
            ? 'It goes on if you leave this page.'
            : 'It can go on from there, and stores no row twice.'}
        </Text>
        {!isRunning && (
          <>
            <Problem message={commit.problem ?? upload.failure ?? undefined} />
            <BusyButton loading={commit.isPending} onClick={commit.start}>
              Resume the import
            </BusyButton>
          </>
        )}
      </Stack>
    </Panel>
  );
}
