import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { can } from '@tracking/domain/permissions';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { PageHeader } from '../../ui/page-header.tsx';
import { accountPath } from '../../ui/paths.ts';
import { RecordPage } from '../../ui/record-page.tsx';
import { NewAssetButton } from '../assets/new-asset-button.tsx';
import { LazyAttachments } from '../attachments/lazy-attachments.tsx';
import { AccountOrLocationTabs } from '../history/account-or-location-tabs.tsx';
import { MergeMenu } from '../merges/merge-menu.tsx';
import { NewTaskButton } from '../tasks/ask-buttons.tsx';
import { OpenTasks } from '../tasks/open-tasks.tsx';
import { ActiveButton } from './active-button.tsx';
import { LocationFacts } from './location-facts.tsx';
import { LocationFormDialog } from './location-form-dialog.tsx';

const LOCATIONS = { label: 'Locations', href: '/locations' };

export default function LocationPage(): ReactNode {
  return (
    <RecordPage route="/locations/:id" noun="location" list={LOCATIONS}>
      {(location) => <LocationDetails location={location} />}
    </RecordPage>
  );
}

function LocationDetails({ location }: { location: NamedLocation }): ReactNode {
  const { id, name, accountId, accountName, active } = location;
  const { member } = useIdentity();
  const [isEditing, editing] = useDisclosure();

  return (
    <>
      <PageHeader
        title={name}
        parent={
          accountId && accountName
            ? { label: accountName, href: accountPath(accountId) }
            : LOCATIONS
        }
        description={!active && 'Deactivated. Its history is kept.'}
      >
        {can(member, 'editLocations') && (
          <>
            <ActiveButton kind="location" record={location} />
            <Button variant="default" size="xs" onClick={editing.open}>
              Edit
            </Button>
          </>
        )}
        {active && <NewTaskButton location={location} />}
        {active && <NewAssetButton locationId={id} />}
        {can(member, 'editLocations') && <MergeMenu record={location} />}
      </PageHeader>
      <LocationFacts location={location} />
      <OpenTasks locationId={id} />
      <LazyAttachments owner={{ locationId: id }} />
      <AccountOrLocationTabs filter={{ locationId: id }} />
      {isEditing && <LocationFormDialog location={location} onClose={editing.close} />}
    </>
  );
}
