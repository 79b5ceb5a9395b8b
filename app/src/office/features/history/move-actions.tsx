import type { Stay } from '@tracking/domain/schemas/history';
import type { ReactNode } from 'react';
import { placeName } from '../../ui/place-name.ts';
import { RowMenu } from '../../ui/row-menu.tsx';

export interface MoveAction {
  name: 'redate' | 'remove';
  stay: Stay;
}

const ACTIONS: { name: MoveAction['name']; label: string }[] = [
  { name: 'redate', label: 'Change the date' },
  { name: 'remove', label: 'Remove this move' },
];

interface MoveActionsProps {
  stay: Stay;
  onChoose: (action: MoveAction) => void;
}

/** Only a move that was entered in the office can be corrected. One made by a scan cannot. */
export function MoveActions({ stay, onChoose }: MoveActionsProps): ReactNode {
  if (stay.deskMoveId === null) return null;
  return (
    <RowMenu
      label={`Correct the move of ${stay.assetCode} to ${placeName(stay)}`}
      actions={ACTIONS}
      onChoose={({ name }) => onChoose({ name, stay })}
    />
  );
}
