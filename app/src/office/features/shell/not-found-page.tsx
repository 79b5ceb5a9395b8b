import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { CardPage } from '../../ui/card-page.tsx';
import { PageHeader } from '../../ui/page-header.tsx';

export function NotFoundPage(): ReactNode {
  return (
    <CardPage>
      <PageHeader title="Page not found" description="The link may be mistyped or out of date." />
      <Button component="a" href="/" fullWidth>
        Go to the start page
      </Button>
    </CardPage>
  );
}
