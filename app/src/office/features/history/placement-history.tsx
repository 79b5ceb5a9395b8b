import { Stack, Text, VisuallyHidden } from '@mantine/core';
import { describeDeletion } from '@tracking/domain/delete-reasons';
import { can } from '@tracking/domain/permissions';
import type { Stay } from '@tracking/domain/schemas/history';
import { startOfStay } from '@tracking/domain/stay-start';
import MapPin from 'lucide-react/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { CompanyTime } from '../../ui/company-time.tsx';
import type { Column } from '../../ui/data-table.tsx';
import { Muted } from '../../ui/muted.tsx';
import { PlaceLinks } from '../../ui/record-links.tsx';
import { Empty } from '../../ui/states.tsx';
import { AssumedStaysNotice, useAssumedFilter } from './assumed-stays.tsx';
import { DatedTable } from './dated-table.tsx';
import { AssetLink, SiteLink } from './history-links.tsx';
import type { HistorySubject } from './history-view.ts';
import { MoveActions, type MoveAction } from './move-actions.tsx';
import { RedateMoveDialog, RemoveMoveDialog } from './move-dialogs.tsx';

const ASSET: Column<Stay> = { header: 'Asset', cell: assetOf };
const PLACE: Column<Stay> = { header: 'Assigned to', cell: placeOf };

/** Which asset was assigned to which location, and for what period. */
export function PlacementHistory({ of }: { of: HistorySubject }): ReactNode {
  const [action, setAction] = useState<MoveAction | null>(null);
  const close = (): void => setAction(null);

  return (
    <>
      <StayTable of={of} onChoose={setAction} />
      {action?.name === 'redate' && <RedateMoveDialog stay={action.stay} onClose={close} />}
      {action?.name === 'remove' && <RemoveMoveDialog stay={action.stay} onClose={close} />}
    </>
  );
}

interface StayTableProps {
  of: HistorySubject;
  onChoose: (action: MoveAction) => void;
}

function StayTable({ of, onChoose }: StayTableProps): ReactNode {
  const mayMove = can(useIdentity().member, 'moveAssets');
  const assumed = useAssumedFilter();
  const showsPlace = !('locationId' in of);
  const actions: Column<Stay> = {
    header: 'Actions',
    headerContent: <VisuallyHidden>Actions</VisuallyHidden>,
    width: 44,
    cell: (stay) => <MoveActions stay={stay} onChoose={onChoose} />,
  };

  return (
    <DatedTable
      label="Location history"
      route="/stays"
      filter={{ ...of, assumed }}
      notice={<AssumedStaysNotice of={of} />}
      columns={[
        ASSET,
        ...(showsPlace ? [PLACE] : []),
        { header: 'From', cell: startOf },
        { header: 'Until', cell: endOf },
        ...(mayMove ? [actions] : []),
      ]}
      narrowColumns={[
        {
          header: 'Asset',
          cell: (stay) => (
            <Stack gap={2}>
              {assetOf(stay)}
              {showsPlace && placeOf(stay)}
            </Stack>
          ),
        },
        { header: 'From', width: '31%', cell: startOf },
        { header: 'Until', width: '28%', cell: endOf },
        ...(mayMove ? [actions] : []),
      ]}
      empty={
        <Empty
          icon={MapPin}
          title="No history"
          description="No asset has been assigned here yet."
        />
      }
    />
  );
}

function assetOf(stay: Stay): ReactNode {
  return <AssetLink id={stay.assetId} name={stay.assetName} code={stay.assetCode} />;
}

function placeOf(stay: Stay): ReactNode {
  return (
    <div>
      <PlaceLinks place={stay} />
    </div>
  );
}

function startOf(stay: Stay): ReactNode {
  const { at, cause } = startOfStay(stay);
  if (at === null) {
    return (
      <DayAndCause day={cause}>
        Added <CompanyTime instant={stay.assetAddedAt} dateOnly />
      </DayAndCause>
    );
  }
  return <DayAndCause day={<CompanyTime instant={at} dateOnly />}>{cause}</DayAndCause>;
}

function endOf(stay: Stay): ReactNode {
  const { movedOutAt, nextLocationId, disposedOn, deleteReason } = stay;
  if (movedOutAt !== null && nextLocationId !== null) {
    return (
      <DayAndCause day={<CompanyTime instant={movedOutAt} dateOnly />}>
        Moved to{' '}
        <SiteLink
          id={nextLocationId}
          name={stay.nextLocationName}
          accountName={stay.nextAccountName}
        />
      </DayAndCause>
    );
  }
  if (disposedOn !== null && deleteReason !== null) {
    return (
      <DayAndCause day={formatCalendarDate(disposedOn)}>
        {describeDeletion(deleteReason)}
      </DayAndCause>
    );
  }
  return <Muted>Still assigned</Muted>;
}

function DayAndCause({ day, children }: { day: ReactNode; children: ReactNode }): ReactNode {
  return (
    <>
      <div>{day}</div>
      <Text size="xs" lh="inherit" c="dimmed">
        {children}
      </Text>
    </>
  );
}
