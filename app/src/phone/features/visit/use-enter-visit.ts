import { useCallback, useEffect, useState } from 'react';
import { useSession } from '../../hooks/use-session.ts';
import { enterVisit, findOpenVisit, type Visit } from '../../store/visit/open-visit.ts';

interface EnteredVisit {
  /** The result of `enterVisit`. Undefined while that is running. */
  visit: Visit | null | undefined;
  hasFailed: boolean;
  enter: () => void;
}

/** Starts or resumes the visit to a location when its screen opens. */
export function useEnterVisit(locationId: string): EnteredVisit {
  const session = useSession();
  const [visit, setVisit] = useState<Visit | null>();
  const [hasFailed, setHasFailed] = useState(false);

  const enter = useCallback(() => {
    enterVisit(session, locationId).then(setVisit, () => {
      setVisit(undefined);
      setHasFailed(true);
    });
  }, [session, locationId]);

  useEffect(() => {
    // The screen itself may have been left open for a week, in a pocket.
    async function startOverIfExpired(): Promise<void> {
      const open = await findOpenVisit(session);
      if (open?.hasExpired) enter();
    }

    enter();
    return session.device.onForeground(() => void startOverIfExpired());
  }, [session, enter]);

  return { visit, hasFailed, enter };
}
