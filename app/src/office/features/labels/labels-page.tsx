import { Stack } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { hrefOf, useUrlState } from '../../store/use-url-state.ts';
import { AskBeforeLeaving } from '../../ui/ask-before-leaving.tsx';
import { LinkTabs } from '../../ui/link-tabs.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { AssetLabelsForm } from './asset-labels-form.tsx';
import { NewRunForm, type RunDraft } from './new-run-form.tsx';
import { RunList } from './run-list.tsx';

const tabSchema = z.object({ tab: z.literal('assets').optional().catch(undefined) });

export default function LabelsPage(): ReactNode {
  const isForAssets = useUrlState(tabSchema).view.tab === 'assets';
  // Kept here, so that a look at the other tab loses nothing that was typed.
  const [draft, setDraft] = useState<RunDraft>({ isUnused: false });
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
            <NewRunForm
              draft={draft}
              onChange={(changes) => setDraft((last) => ({ ...last, ...changes }))}
            />
            <RunList />
          </>
        )}
      </Stack>
      {draft.isUnused && <AskBeforeLeaving />}
    </>
  );
}
