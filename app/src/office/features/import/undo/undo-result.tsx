import { Button, Group, Text, Title } from '@mantine/core';
import type { Import } from '@tracking/domain/schemas/import';
import type { ReactNode } from 'react';
import { Link } from '../../../ui/link.tsx';
import { Panel } from '../../../ui/panel.tsx';
import { Failed } from '../../../ui/states.tsx';
import { LeftoverTable } from './leftover-table.tsx';
import { UndoButton } from './undo-button.tsx';
import { describeKeptMonths, describeLeftovers, describeProgress, hasWork } from './undo-words.ts';
import { useUndoPreview } from './use-undo-preview.ts';

export function UndoResult({ upload }: { upload: Import }): ReactNode {
  const { data: rest, error } = useUndoPreview(upload.id);
  const canUndoMore = rest !== undefined && hasWork(rest);
  const keptMonths = rest?.months?.kept ?? [];

  return (
    <>
      <Panel title="This import was undone">
        <Text role="status" size="sm" c="dimmed" mb="md">
          {describeProgress(upload)}
          {keptMonths.length > 0 && ` ${describeKeptMonths(keptMonths)}`}
          {canUndoMore && ' Some of what stayed can now be undone too.'}
        </Text>
        <Group gap="sm">
          <Button component={Link} href={`/import?kind=${upload.kind}`}>
            Upload another file
          </Button>
          {canUndoMore && <UndoButton upload={upload} label="Undo the rest" />}
        </Group>
      </Panel>
      {error && <Failed title="The list of what stayed did not load" error={error} />}
      {rest && rest.leftovers.length > 0 && (
        <>
          <Title order={2}>{describeLeftovers(rest)} stayed</Title>
          <LeftoverTable preview={rest} />
        </>
      )}
    </>
  );
}
