import type { ReactNode } from 'react';
import { useSaveOnce } from '../../hooks/use-save-once.ts';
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
export function useRowSave(onSaved?: (scanId: string) => void): RowSave {
  const session = useSession();
  const { save, isBusy, error } = useSaveOnce<RecordedScan>((recorded) => {
    void signalOutcome(session, recorded);
    onSaved?.(recorded.id);
  });
  return { save, isBusy, failure: error && <Failure error={error} /> };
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
