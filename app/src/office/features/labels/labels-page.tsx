import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { hrefOf, useAddress } from '../../store/use-address.ts';
import { LinkTabs } from '../../ui/link-tabs.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { HolderLabelsForm } from './holder-labels-form.tsx';
import { NewRunForm } from './new-run-form.tsx';
import { RunList } from './run-list.tsx';

const tabSchema = z.object({ tab: z.literal('assets').optional().catch(undefined) });

export default function LabelsPage(): ReactNode {
  const isForAssets = useAddress(tabSchema).view.tab === 'assets';
  const tabs = [
    { label: 'New codes', href: '/labels', isCurrent: !isForAssets },
    {
      label: 'Existing assets',
      href: hrefOf('/labels', { tab: 'assets' }),
      isCurrent: isForAssets,
    },
  ];

  return (
    <>
      <PageHeader title="Labels" />
      <Stack gap="lg">
        <LinkTabs label="What to print" tabs={tabs} />
        {isForAssets ? (
          <HolderLabelsForm />
        ) : (
          <>
            <NewRunForm />
            <RunList />
          </>
        )}
      </Stack>
    </>
  );
}
