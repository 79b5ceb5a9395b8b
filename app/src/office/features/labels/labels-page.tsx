import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { hrefOf, useUrlState } from '../../store/use-url-state.ts';
import { LinkTabs } from '../../ui/link-tabs.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { AssetLabelsForm } from './asset-labels-form.tsx';
import { NewRunForm } from './new-run-form.tsx';
import { RunList } from './run-list.tsx';

const tabSchema = z.object({ tab: z.literal('assets').optional().catch(undefined) });

export default function LabelsPage(): ReactNode {
  const isForAssets = useUrlState(tabSchema).view.tab === 'assets';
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
          <AssetLabelsForm />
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
