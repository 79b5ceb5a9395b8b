import { useCallback, useEffect, useState } from 'react';
import { useSession } from '../../hooks/use-session.ts';
import { findLocation } from '../../store/cache/read-locations.ts';
import { presentLocationId } from '../../store/follow-merges.ts';
import { enterVisit, findOpenVisit, type Visit } from '../../store/visit/open-visit.ts';

interface EnteredVisit {
  /** The result of `enterVisit`. Undefined while that is running. */
  visit: Visit | null | undefined;
  /** The visit is to the location asked for, or to the one that it was merged into. */
  isHere: boolean;
  hasFailed: boolean;
  enter: () => void;
}

/** Starts or resumes the visit to a location when its screen opens. */
export function useEnterVisit(locationId: string): EnteredVisit {
  const session = useSession();
  const [entered, setEntered] = useState<{ visit: Visit | null; isHere: boolean }>();
  const [hasFailed, setHasFailed] = useState(false);

  const enter = useCallback(() => {
    async function enterPresentLocation(): Promise<void> {
      const presentId = await presentLocationId(session, locationId);
      const visit = await enterVisit(session, presentId);
      setEntered({ visit, isHere: visit?.locationId === presentId });
    }

    enterPresentLocation().catch(() => {
      setEntered(undefined);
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

  const shownId = entered?.visit?.locationId;
  useEffect(() => {
    if (shownId === undefined) return undefined;
    // The office may merge or delete the location in the middle of the visit.
    async function enterAgainIfGone(id: string): Promise<void> {
      if ((await findLocation(session, id)) === null) enter();
    }

    return session.state.subscribe((state, before) => {
      if (state.revision !== before.revision) void enterAgainIfGone(shownId);
    });
  }, [session, enter, shownId]);

  return { visit: entered?.visit, isHere: entered?.isHere ?? false, hasFailed, enter };
}
