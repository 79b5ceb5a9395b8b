import { Box } from '@mantine/core';
import type { ReactNode } from 'react';
import { LazyPhoneSteps } from '../../ui/lazy-phone-steps.tsx';
import { PageHeader } from '../../ui/page-header.tsx';

export default function PhoneSetupPage(): ReactNode {
  return (
    <>
      <PageHeader title="Set up the phone" />
      <Box maw={420}>
        <LazyPhoneSteps />
      </Box>
    </>
  );
}
