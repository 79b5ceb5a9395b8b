import type { NamedLocation } from '@tracking/domain/schemas/location';
import { countOf } from '@tracking/domain/text';
import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import { useSession } from '../../hooks/use-session.ts';
import { moveScanned } from '../../store/move-scanned.ts';
import type { MatchedOutcome } from '../../store/scan-outcomes.ts';
import { Notice } from '../../ui/notice.tsx';
import { WriteFailedNotice } from '../../ui/write-failed-notice.tsx';
import { placeName } from '../locations/site-words.ts';

interface MoveScannedOptions {
  /** Where the member stands, if they are on a visit. */
  visitedLocationId: string | null;
  /** Called only when every asset was moved. */
  onMoved?: () => void;
}

interface Batch {
  scanned: MatchedOutcome[];
  target: NamedLocation;
}

interface MoveScanned {
  move: (batch: Batch) => void;
  isBusy: boolean;
  /** Says what the last try did not move, and why. */
  failure: ReactNode;
}

export function useMoveScanned({ visitedLocationId, onMoved }: MoveScannedOptions): MoveScanned {
  const session = useSession();
  // A ref, since a double tap comes sooner than the next render.
  const isRunning = useRef(false);
  const { mutate, isPending, isError, data } = useMutation({
    mutationFn: save,
    onSettled() {
      isRunning.current = false;
    },
  });

  /** Gives the codes of the assets that were not moved. */
  async function save({ scanned, target }: Batch): Promise<string[]> {
    const outdated = await moveScanned(
      session,
      scanned.map(({ asset, scan }) => ({ asset, scanId: scan.id })),
      { movedToLocationId: target.id, visitedLocationId },
    );
    const movedCount = scanned.length - outdated.length;
    if (movedCount > 0) {
      const place = placeName(target.accountName, target.name);
      session.device.vibrate('saved');
      session.device.announce(`Moved ${countOf(movedCount, 'asset')} to ${place}`);
    }
    if (outdated.length === 0) onMoved?.();
    return outdated.map(({ code }) => code);
  }

  function move(batch: Batch): void {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(batch);
  }

  return { move, isBusy: isPending, failure: <Failure isError={isError} skipped={data ?? []} /> };
}

function Failure({ isError, skipped }: { isError: boolean; skipped: string[] }): ReactNode {
  if (isError) {
    return <WriteFailedNotice title="Nothing was moved" />;
  }
  if (skipped.length === 0) return null;
  return (
    <Notice
      tone="yellow"
      title={`Not moved: ${skipped.join(', ')}`}
      message="Scan each sticker again first. The asset was changed or seen elsewhere after your scan."
    />
  );
}
