import type { ListedMember } from '@tracking/domain/schemas/member';
import { useEffect } from 'react';
import type { PagedList } from '../../store/use-paged-list.ts';

const POLL_MS = 3000;

/** Reads the list again until each invite's mail has had its first try. */
export function useFollowInviteMail({ query }: PagedList<ListedMember>): void {
  const { data, refetch } = query;
  const hasUntriedMail = data?.items.some(
    (member) => member.inviteMailStatus === 'waiting' && member.inviteMailProblem === null,
  );

  useEffect(() => {
    if (!hasUntriedMail) return;
    const timer = setInterval(() => void refetch({ cancelRefetch: false }), POLL_MS);
    return () => clearInterval(timer);
  }, [hasUntriedMail, refetch]);
}
