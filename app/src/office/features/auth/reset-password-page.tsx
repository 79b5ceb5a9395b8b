import { Button } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { QueryCache } from '../../store/query-cache.tsx';
import { usePublicApi } from '../../store/server.ts';
import { forgetSession, useSessionStore } from '../../store/session.ts';
import { CardPage } from '../../ui/card-page.tsx';
import { Link } from '../../ui/link.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { Loading } from '../../ui/states.tsx';
import { ResetPasswordForm } from './reset-password-form.tsx';
import { useLinkToken } from './use-link-token.ts';

export default function ResetPasswordPage(): ReactNode {
  const token = useLinkToken();
  return (
    <CardPage>
      <QueryCache key={token}>
        <Reset token={token} />
      </QueryCache>
    </CardPage>
  );
}

function Reset({ token }: { token: string }): ReactNode {
  const api = usePublicApi();
  const signedInEmail = useSessionStore(({ session }) => session?.member.email);
  const [isDone, setIsDone] = useState(false);
  const reset = useQuery({
    queryKey: ['reset', token],
    queryFn: () => api.post('/auth/reset/describe', { data: { token } }),
    staleTime: Infinity,
  });

  function finish(): void {
    if (signedInEmail === reset.data?.email) forgetSession();
    setIsDone(true);
  }

  if (isDone) return <Done />;
  if (reset.isPending) return <Loading />;
  if (reset.isError) return <NotOpened error={reset.error} onRetry={() => void reset.refetch()} />;
  return <ResetPasswordForm token={token} email={reset.data.email} onReset={finish} />;
}

function Done(): ReactNode {
  return (
    <div role="alert">
      <PageHeader
        title="Password changed"
        description="You are signed out everywhere. Sign in again, here and on your phone."
      />
      <Button component={Link} href="/sign-in" fullWidth>
        Go to sign-in
      </Button>
    </div>
  );
}

function NotOpened({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const { code, message } = failureOf(error);
  const isIncomplete = code === 'invalid';

  return (
    <>
      <PageHeader
        title="Can't open this link"
        description={
          isIncomplete ? 'The link is incomplete. Copy all of it from the mail.' : message
        }
      />
      {isIncomplete || code === 'reset_not_valid' ? (
        <Button component={Link} href="/forgot-password" fullWidth>
          Ask for a new link
        </Button>
      ) : (
        <Button onClick={onRetry} fullWidth>
          Retry
        </Button>
      )}
    </>
  );
}
