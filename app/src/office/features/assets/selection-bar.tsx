import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { type AssetWithStatus } from '@tracking/domain/schemas/asset';
import { MAX_ASSETS_PER_MOVE } from '@tracking/domain/schemas/move';
import type { ReactNode } from 'react';
import type { Selection } from '../../store/use-selection.ts';
import { PrintLabelsButton } from '../labels/print-labels-button.tsx';
import { MoveAssetsDialog } from './move-assets-dialog.tsx';
import classes from './selection-bar.module.css';

export function SelectionBar({ selection }: { selection: Selection<AssetWithStatus> }): ReactNode {
  const [isMoving, moveDialog] = useDisclosure();
  const count = selection.rows.length;
  const isTooMany = count > MAX_ASSETS_PER_MOVE;

  return (
    <section aria-label="Selection" className={classes.bar}>
      <Text role="status" size="sm" fw={500} px="sm">
        {count} selected{isTooMany && `. Move at most ${MAX_ASSETS_PER_MOVE} at a time.`}
      </Text>
      <Button variant="default" size="xs" onClick={selection.clear}>
        Clear
      </Button>
      <PrintLabelsButton assets={selection.rows} />
      <Button size="xs" disabled={isTooMany} onClick={moveDialog.open}>
        Move selected
      </Button>
      {isMoving && (
        <MoveAssetsDialog
          assets={selection.rows}
          onMoved={selection.clear}
          onClose={moveDialog.close}
        />
      )}
    </section>
  );
}
