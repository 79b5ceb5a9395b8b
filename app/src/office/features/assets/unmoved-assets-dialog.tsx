import { Button, Modal, Stack, Text } from '@mantine/core';
import type { MoveResult } from '@tracking/domain/schemas/move';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { Muted } from '../../ui/muted.tsx';

interface UnmovedAssetsDialogProps {
  result: MoveResult;
  onClose: () => void;
}

/** Names the assets that a move left where they are, and says why. */
export function UnmovedAssetsDialog({ result, onClose }: UnmovedAssetsDialogProps): ReactNode {
  const { movedCount, movedSince, alreadyThere } = result;

  return (
    <Modal opened title={titleOf(result)} onClose={onClose}>
      <Stack gap="md">
        {movedCount > 0 && <Text>Moved {countOf(movedCount, 'asset')}.</Text>}
        <AssetList assets={movedSince}>
          Your move is in the history, but{' '}
          {movedSince.length === 1
            ? 'this asset was moved again since, and stays where it is:'
            : 'these assets were moved again since, and stay where they are:'}
        </AssetList>
        <AssetList assets={alreadyThere}>
          {alreadyThere.length === 1 ? 'This asset was' : 'These assets were'} already assigned
          there on that date:
        </AssetList>
        {alreadyThere.length > 0 && (
          <Text size="sm" c="dimmed">
            To change the date of an earlier move, open the asset’s History.
          </Text>
        )}
        <Button data-autofocus ml="auto" onClick={onClose}>
          Done
        </Button>
      </Stack>
    </Modal>
  );
}

function titleOf({ movedCount, movedSince }: MoveResult): string {
  if (movedSince.length > 0) return 'A later move still stands';
  return movedCount === 0 ? 'Nothing was moved' : 'Some were already there';
}

interface AssetListProps {
  assets: MoveResult['movedSince'];
  /** The sentence above the list. */
  children: ReactNode;
}

function AssetList({ assets, children }: AssetListProps): ReactNode {
  if (assets.length === 0) return null;
  return (
    <>
      <Text>{children}</Text>
      <Text component="ul" pl="lg">
        {assets.map(({ id, name, code }) => (
          <li key={id}>
            {name} <Muted>{code}</Muted>
          </li>
        ))}
      </Text>
    </>
  );
}
