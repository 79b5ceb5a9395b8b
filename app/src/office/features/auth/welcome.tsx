import { Button } from '@mantine/core';
import { can } from '@tracking/domain/permissions';
import type { Session } from '@tracking/domain/schemas/auth';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { SignedInProvider } from '../../store/signed-in.tsx';
import { LazyPhoneSteps } from '../../ui/lazy-phone-steps.tsx';
import { Link } from '../../ui/link.tsx';
import { PageHeader } from '../../ui/page-header.tsx';

/** Shown after an invite is accepted. It points members who do not work at a desk to the phone. */
export function Welcome({ session }: { session: Session }): ReactNode {
  const { member, company } = session;
  if (can(member, 'viewReports')) return <Redirect href="/" />;

  return (
    <>
      <PageHeader
        title={`Welcome to ${company.name}`}
        description="You scan equipment with your phone."
      />
      <SignedInProvider session={session}>
        <LazyPhoneSteps />
      </SignedInProvider>
      <Button component={Link} href="/" variant="default" fullWidth mt="xl">
        Continue in the browser
      </Button>
    </>
  );
}
