import { Button, Modal, Stack, Text } from '@mantine/core';
import type { MoveResult } from '@tracking/domain/schemas/move';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { Muted } from '../../ui/muted.tsx';

interface LaterMovesDialogProps {
  result: MoveResult;
  onClose: () => void;
}

/** Names the assets that a backdated move left where they are. */
export function LaterMovesDialog({ result, onClose }: LaterMovesDialogProps): ReactNode {
  const { movedCount, movedSince } = result;
  const whichStay =
    movedSince.length === 1
      ? 'this asset was moved again since, and stays where it is'
      : 'these assets were moved again since, and stay where they are';

  return (
    <Modal opened title="A later move still stands" onClose={onClose}>
      <Stack gap="md">
        <Text>
          {movedCount > 0 && `Moved ${countOf(movedCount, 'asset')}. `}
          Your move is in the history, but {whichStay}:
        </Text>
        <Text component="ul" pl="lg">
          {movedSince.map(({ id, name, code }) => (
            <li key={id}>
              {name} <Muted>{code}</Muted>
            </li>
          ))}
        </Text>
        <Button data-autofocus ml="auto" onClick={onClose}>
          Done
        </Button>
      </Stack>
    </Modal>
  );
}
