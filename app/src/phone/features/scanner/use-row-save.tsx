import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import { useSession } from '../../hooks/use-session.ts';
import { OutdatedReadingError } from '../../store/follow-up.ts';
import type { RecordedScan } from '../../store/record-scan.ts';
import { Notice } from '../../ui/notice.tsx';
import { signalOutcome } from './save-scan.ts';
import { NotSavedNotice } from './scanner-notices.tsx';

type RecordScan = () => Promise<RecordedScan>;

interface RowSave {
  save: (record: RecordScan) => void;
  isBusy: boolean;
  /** Says why the last save failed, if it did. */
  failure: ReactNode;
}

/** Saves one scan that is made by a button of a row or its card, and not by the camera. */
export function useRowSave(onSaved?: () => void): RowSave {
  const session = useSession();
  // A ref, since a double tap comes sooner than the next render.
  const hasStarted = useRef(false);
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (record: RecordScan) => record(),
    onSuccess(recorded) {
      void signalOutcome(session, recorded);
      onSaved?.();
    },
    onError() {
      hasStarted.current = false;
    },
  });

  function save(record: RecordScan): void {
    if (hasStarted.current) return;
    hasStarted.current = true;
    mutate(record);
  }

  return { save, isBusy: isPending || isSuccess, failure: error && <Failure error={error} /> };
}

function Failure({ error }: { error: Error }): ReactNode {
  if (!(error instanceof OutdatedReadingError)) return <NotSavedNotice />;
  return (
    <Notice
      tone="yellow"
      title="Scan its sticker again first"
      message="This asset was changed or seen elsewhere after this scan, so nothing was saved."
    />
  );
}
