import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { can } from '@tracking/domain/permissions';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { PageHeader } from '../../ui/page-header.tsx';
import { accountPath } from '../../ui/paths.ts';
import { RecordColumns } from '../../ui/record-columns.tsx';
import { RecordPage } from '../../ui/record-page.tsx';
import { RefreshButton } from '../../ui/refresh-button.tsx';
import { AssetTable } from '../assets/asset-table.tsx';
import { NewAssetButton } from '../assets/new-asset-button.tsx';
import { LazyAttachments } from '../attachments/lazy-attachments.tsx';
import { AccountOrLocationTabs } from '../history/account-or-location-tabs.tsx';
import { NewTaskButton } from '../tasks/ask-buttons.tsx';
import { OpenTasks } from '../tasks/open-tasks.tsx';
import { LocationFacts } from './location-facts.tsx';
import { LocationFormDialog } from './location-form-dialog.tsx';
import { RecordMenu } from './record-menu.tsx';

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
        <RefreshButton visibleFrom="sm" />
        {active && <NewTaskButton location={location} />}
        {can(member, 'editLocations') && (
          <Button variant="default" size="xs" onClick={editing.open}>
            Edit
          </Button>
        )}
        {active && <NewAssetButton locationId={id} />}
        <RecordMenu record={location} />
      </PageHeader>
      <AccountOrLocationTabs
        filter={{ locationId: id }}
        overview={<Overview location={location} />}
      />
      {isEditing && <LocationFormDialog location={location} onClose={editing.close} />}
    </>
  );
}

function Overview({ location }: { location: NamedLocation }): ReactNode {
  const owner = { locationId: location.id };
  const side = (
    <>
      <LocationFacts location={location} />
      <LazyAttachments owner={owner} />
    </>
  );
  return (
    <RecordColumns side={side}>
      <OpenTasks {...owner} />
      <AssetTable filter={owner} />
    </RecordColumns>
  );
}
