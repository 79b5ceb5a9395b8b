import { Button, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { can } from '@tracking/domain/permissions';
import type { Account } from '@tracking/domain/schemas/account';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { PageHeader } from '../../ui/page-header.tsx';
import { RecordPage } from '../../ui/record-page.tsx';
import { AccountFigures } from '../account-list/account-figures.tsx';
import { AccountAgreement } from '../agreements/account-agreement.tsx';
import { LazyAttachments } from '../attachments/lazy-attachments.tsx';
import { AccountOrLocationTabs } from '../history/account-or-location-tabs.tsx';
import { ActiveButton } from '../locations/active-button.tsx';
import { AddLocationButton } from '../locations/add-location-button.tsx';
import { MergeMenu } from '../merges/merge-menu.tsx';
import { RevenuePanel } from '../revenue/revenue-panel.tsx';
import { ReviewNotice } from '../revenue/review-notice.tsx';
import { StatementButton } from '../receipts/statement-button.tsx';
import { useServiceTabs } from '../service/account-service.tsx';
import { NewTaskButton } from '../tasks/ask-buttons.tsx';
import { OpenTasks } from '../tasks/open-tasks.tsx';
import { AccountFacts } from './account-facts.tsx';
import { AccountFormDialog } from './account-form-dialog.tsx';
import { AccountLocations } from './account-locations.tsx';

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
        {can(member, 'editAccounts') && (
          <>
            <ActiveButton kind="account" record={account} />
            <Button variant="default" size="xs" onClick={editing.open}>
              Edit
            </Button>
          </>
        )}
        <StatementButton account={account} />
        {account.active && <NewTaskButton account={account} label="Pick up everything" />}
        {account.active && <AddLocationButton accountId={account.id} />}
        {can(member, 'editAccounts') && <MergeMenu record={account} />}
      </PageHeader>
      <Stack gap="lg">
        <AccountFigures accountId={account.id} />
        <ReviewNotice accountId={account.id} />
        <RevenuePanel account={account} />
        <AccountFacts account={account} />
        <AccountAgreement account={account} />
      </Stack>
      <OpenTasks accountId={account.id} />
      <LazyAttachments owner={{ accountId: account.id }} />
      <AccountOrLocationTabs
        filter={{ accountId: account.id }}
        ownTabs={[{ name: 'locations', label: 'Locations', content: locations }]}
        lastTabs={serviceTabs}
      />
      {isEditing && <AccountFormDialog account={account} onClose={editing.close} />}
    </>
  );
}

function descriptionOf({ customerNumber, active }: Account): string {
  const parts = [
    customerNumber && `Customer number ${customerNumber}`,
    !active && 'Deactivated. Its history is kept.',
  ];
  return parts.filter(Boolean).join(' · ');
}
