import { Button, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { can } from '@tracking/domain/permissions';
import type { Account } from '@tracking/domain/schemas/account';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { PageHeader } from '../../ui/page-header.tsx';
import { RecordColumns } from '../../ui/record-columns.tsx';
import { RecordPage } from '../../ui/record-page.tsx';
import { RefreshButton } from '../../ui/refresh-button.tsx';
import { AccountFigures } from '../account-list/account-figures.tsx';
import { AccountAgreement } from '../agreements/account-agreement.tsx';
import { LazyAttachments } from '../attachments/lazy-attachments.tsx';
import { AccountOrLocationTabs } from '../history/account-or-location-tabs.tsx';
import { AddLocationButton } from '../locations/add-location-button.tsx';
import { RecordMenu } from '../locations/record-menu.tsx';
import { RevenuePanel } from '../revenue/revenue-panel.tsx';
import { ReviewNotice } from '../revenue/review-notice.tsx';
import { StatementButton } from '../receipts/statement-button.tsx';
import { useServiceTabs } from '../service/account-service.tsx';
import { OpenTasks } from '../tasks/open-tasks.tsx';
import { AccountFacts } from './account-facts.tsx';
import { AccountFormDialog } from './account-form-dialog.tsx';
import { AccountLocations } from './account-locations.tsx';
import { AccountMachines } from './account-machines.tsx';

const ACCOUNTS = { label: 'Accounts', href: '/accounts' };

export default function AccountPage(): ReactNode {
  return (
    <RecordPage route="/accounts/:id" noun="account" list={ACCOUNTS}>
      {(account) => <AccountDetails account={account} />}
    </RecordPage>
  );
}

function AccountDetails({ account }: { account: Account }): ReactNode {
  const { member } = useIdentity();
  const [isEditing, editing] = useDisclosure();
  const serviceTabs = useServiceTabs(account.id);
  const locations = <AccountLocations account={account} />;

  return (
    <>
      <PageHeader title={account.name} parent={ACCOUNTS} description={descriptionOf(account)}>
        <RefreshButton visibleFrom="sm" />
        <StatementButton account={account} />
        {can(member, 'editAccounts') && (
          <Button variant="default" size="xs" onClick={editing.open}>
            Edit
          </Button>
        )}
        {account.active && <AddLocationButton accountId={account.id} />}
        <RecordMenu record={account} />
      </PageHeader>
      <Stack gap="lg">
        <AccountFigures accountId={account.id} />
        <ReviewNotice accountId={account.id} />
        <AccountOrLocationTabs
          filter={{ accountId: account.id }}
          overview={<Overview account={account} />}
          ownTabs={[{ name: 'locations', label: 'Locations', content: locations }]}
          lastTabs={serviceTabs}
        />
      </Stack>
      {isEditing && <AccountFormDialog account={account} onClose={editing.close} />}
    </>
  );
}

function Overview({ account }: { account: Account }): ReactNode {
  const side = (
    <>
      <AccountFacts account={account} />
      <RevenuePanel account={account} />
      <AccountAgreement account={account} />
      <LazyAttachments owner={{ accountId: account.id }} />
    </>
  );
  return (
    <RecordColumns side={side}>
      <OpenTasks accountId={account.id} />
      <AccountMachines account={account} />
    </RecordColumns>
  );
}

function descriptionOf({ customerNumber, active }: Account): string {
  const parts = [
    customerNumber && `Customer number ${customerNumber}`,
    !active && 'Deactivated. Its history is kept.',
  ];
  return parts.filter(Boolean).join(' · ');
}
