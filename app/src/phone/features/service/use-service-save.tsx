import type { ReactNode } from 'react';
import { useSaveOnce } from '../../hooks/use-save-once.ts';
import { useSession } from '../../hooks/use-session.ts';
import { recordService, type ServiceDraft } from '../../store/record-service.ts';
import { WriteFailedNotice } from '../../ui/write-failed-notice.tsx';

interface ServiceSave {
  save: (draft: ServiceDraft) => void;
  /** Says why the last save failed, if it did. */
  failure: ReactNode;
}

/** Saves one service record that comes with no scan. */
export function useServiceSave(onSaved: () => void): ServiceSave {
  const session = useSession();
  const { save, error } = useSaveOnce(() => {
    session.device.vibrate('saved');
    session.device.announce('Saved');
    onSaved();
  });

  return {
    save: (draft) => save(() => recordService(session, draft)),
    failure: error && <WriteFailedNotice title="That record was not saved" />,
  };
}
