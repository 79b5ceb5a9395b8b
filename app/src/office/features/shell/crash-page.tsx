import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { CardPage } from '../../ui/card-page.tsx';
import { PageHeader } from '../../ui/page-header.tsx';

/** Mostly seen when a page's code cannot be fetched, which only a reload fixes. */
export function CrashPage(): ReactNode {
  return (
    <CardPage>
      <PageHeader
        title="This page did not open"
        description="The connection may have dropped, or a new version may have been installed."
      />
      <Button onClick={() => window.location.reload()} fullWidth>
        Reload
      </Button>
    </CardPage>
  );
}
