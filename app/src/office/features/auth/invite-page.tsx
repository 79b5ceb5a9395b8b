import { Button } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { Session } from '@tracking/domain/schemas/auth';
import { useState, type ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { QueryCache } from '../../store/query-cache.tsx';
import { usePublicApi } from '../../store/server.ts';
import { storeSession } from '../../store/session.ts';
import { CardPage } from '../../ui/card-page.tsx';
import { Link } from '../../ui/link.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { Loading } from '../../ui/states.tsx';
import { AcceptInviteForm } from './accept-invite-form.tsx';
import { useLinkToken } from './use-link-token.ts';
import { Welcome } from './welcome.tsx';

export default function InvitePage(): ReactNode {
  const token = useLinkToken();
  return (
    <CardPage>
      <QueryCache key={token}>
        <Invite token={token} />
      </QueryCache>
    </CardPage>
  );
}

function Invite({ token }: { token: string }): ReactNode {
  const api = usePublicApi();
  const [joined, setJoined] = useState<Session | null>(null);
  const invite = useQuery({
    queryKey: ['invite', token],
    queryFn: () => api.post('/auth/invite/describe', { data: { token } }),
    staleTime: Infinity,
  });

  function join(session: Session): void {
    storeSession(session);
    setJoined(session);
  }

  if (joined !== null) return <Welcome session={joined} />;
  if (invite.isPending) return <Loading />;
  if (invite.isError)
    return <NotOpened error={invite.error} onRetry={() => void invite.refetch()} />;
  return <AcceptInviteForm token={token} invite={invite.data} onAccepted={join} />;
}

function NotOpened({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const { code, message, fields } = failureOf(error);
  const isIncomplete = fields?.token !== undefined;
  const isFinal = isIncomplete || code === 'invite_not_valid';

  return (
    <>
      <PageHeader
        title="Can't open this invite"
        description={
          isIncomplete ? 'The link is incomplete. Copy all of it from your invite.' : message
        }
      />
      {isFinal ? (
        <Button component={Link} href="/sign-in" variant="default" fullWidth>
          Go to sign-in
        </Button>
      ) : (
        <Button onClick={onRetry} fullWidth>
          Retry
        </Button>
      )}
    </>
  );
}
