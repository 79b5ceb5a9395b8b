import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactNode } from 'react';
import { useCan } from '../../hooks/use-session.ts';
import { CardAction } from '../scan/card-action.tsx';
import type { SwapStart } from './scanned-asset.ts';
import { SwapSheet } from './swap-sheet.tsx';

interface SwapButtonProps extends SwapStart {
  /** A swap waits for the position, to tell which location the member is at. */
  isLocating: boolean;
}

/** Shown for a broken asset that is on loan. */
export function SwapButton({ isLocating, ...swap }: SwapButtonProps): ReactNode {
  const canMove = useCan('moveAssets');
  const [isOpen, setIsOpen] = useState(false);
  const { working, accountId } = swap.broken.asset;
  if (!canMove || working || accountId === null) return null;

  return (
    <>
      <CardAction
        label="Swap"
        icon={ArrowLeftRight}
        isNeeded
        busy={isLocating}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SwapSheet {...swap} onCancel={() => setIsOpen(false)} />}
    </>
  );
}
