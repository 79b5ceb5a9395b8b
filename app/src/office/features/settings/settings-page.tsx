import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { hrefOf, useUrlState } from '../../store/use-url-state.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { LinkTabs } from '../../ui/link-tabs.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { CategoryList } from '../categories/category-list.tsx';
import { FieldList } from '../extra-fields/field-list.tsx';
import { ChangeLog } from '../history/change-log.tsx';
import { DigestSwitch } from './digest-switch.tsx';
import { BackupPanel } from './backup-panel.tsx';
import { RateList } from './rate-list.tsx';
import { CompanySettings } from './company-settings.tsx';

const tabSchema = z.object({
  tab: z
    .enum(['categories', 'fields', 'rates', 'digest', 'backups', 'changes'])
    .optional()
    .catch(undefined),
});

const TABS = [
  { tab: undefined, label: 'General' },
  { tab: 'categories', label: 'Categories' },
  { tab: 'fields', label: 'Extra fields' },
  { tab: 'rates', label: 'Use-tax rates' },
  { tab: 'digest', label: 'Weekly digest' },
  { tab: 'backups', label: 'Backups' },
  { tab: 'changes', label: 'Changes' },
];

export default function SettingsPage(): ReactNode {
  const { company } = useIdentity();
  const { view } = useUrlState(tabSchema);
  const tabs = TABS.map(({ tab, label }) => ({
    label,
    href: hrefOf('/settings', { tab }),
    isCurrent: tab === view.tab,
  }));

  return (
    <>
      <PageHeader title="Settings" />
      <Stack gap="lg">
        <LinkTabs label="Settings" tabs={tabs} />
        {/* Only hidden, so that a look at another tab loses nothing that was typed. */}
        <div hidden={view.tab !== undefined}>
          <CompanySettings />
        </div>
        {view.tab === 'categories' && <CategoryList />}
        {view.tab === 'fields' && <FieldList />}
        {view.tab === 'rates' && <RateList />}
        {view.tab === 'digest' && <DigestSwitch />}
        {view.tab === 'backups' && <BackupPanel />}
        {view.tab === 'changes' && <ChangeLog recordId={company.id} />}
      </Stack>
    </>
  );
}
