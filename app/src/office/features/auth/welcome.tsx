import { Button } from '@mantine/core';
import { can } from '@tracking/domain/permissions';
import type { Identity } from '@tracking/domain/schemas/auth';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { Link } from '../../ui/link.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { PhoneSteps } from '../../ui/phone-steps.tsx';

/** Shown after an invite is accepted. It points members who are not administrators to the phone. */
export function Welcome({ member, company }: Identity): ReactNode {
  if (can(member, 'administer')) return <Redirect href="/" />;

  return (
    <>
      <PageHeader
        title={`Welcome to ${company.name}`}
        description="You scan equipment with your phone. If you don't have the app yet, ask your administrator for it."
      />
      <PhoneSteps email={member.email} />
      <Button component={Link} href="/" variant="default" fullWidth mt="xl">
        Continue in the browser
      </Button>
    </>
  );
}
