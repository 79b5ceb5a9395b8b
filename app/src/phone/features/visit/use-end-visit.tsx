import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { Question } from '../../device/device.ts';
import { useSession } from '../../hooks/use-session.ts';
import { endVisit, type NotFoundNotes } from '../../store/visit/end-visit.ts';
import { rememberLastVisit } from '../../store/visit/last-visit.ts';
import type { Visit } from '../../store/visit/open-visit.ts';
import { Notice } from '../../ui/notice.tsx';

interface Ending {
  /** The visit stays open unless the user agrees to this. */
  ask?: Question;
  missingIds?: ReadonlySet<string>;
  notes?: NotFoundNotes;
}

interface EndVisit {
  end: (ending: Ending) => void;
  isEnding: boolean;
  hasFailed: boolean;
}

export function useEndVisit(visit: Visit, onEnded?: () => void): EndVisit {
  const session = useSession();
  const { mutate, isPending, isError } = useMutation({
    async mutationFn({ ask, missingIds, notes }: Ending) {
      if (ask && !(await session.device.confirm(ask))) return;
      if (!visit.hasExpired) await rememberLastVisit(session, visit);
      await endVisit(session, visit, missingIds, notes);
      onEnded?.();
    },
  });

  return { end: mutate, isEnding: isPending, hasFailed: isError };
}

export function NotEndedNotice(): ReactNode {
  return (
    <Notice
      tone="red"
      title="The visit is still open"
      message="Nothing was reported. Check that the phone has free space, then try again."
    />
  );
}
