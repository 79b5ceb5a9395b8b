import { Stack, VisuallyHidden } from '@mantine/core';
import { can } from '@tracking/domain/permissions';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { TimelineEntry, TimelineTopic } from '@tracking/domain/schemas/timeline';
import { placeOfEntry } from '@tracking/domain/timeline';
import History from 'lucide-react/icons/history';
import { useState, type ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { anyViewSchema, useUrlState } from '../../store/use-url-state.ts';
import { ChoiceFilter } from '../../ui/choice-filter.tsx';
import { CompanyTime } from '../../ui/company-time.tsx';
import type { Column } from '../../ui/data-table.tsx';
import { Muted } from '../../ui/muted.tsx';
import { PlaceLinks } from '../../ui/record-links.tsx';
import { Empty } from '../../ui/states.tsx';
import { DatedTable } from '../history/dated-table.tsx';
import { MoveActions, type MoveAction } from '../history/move-actions.tsx';
import { RedateMoveDialog, RemoveMoveDialog } from '../history/move-dialogs.tsx';
import { ServiceRecordMenu } from '../service/service-record-menu.tsx';
import { EntryStory } from './entry-story.tsx';

const TOPICS: { value: TimelineTopic; label: string }[] = [
  { value: 'service', label: 'Faults and service' },
  { value: 'moves', label: 'Moves' },
  { value: 'scans', label: 'Scans' },
  { value: 'photos', label: 'Photos and documents' },
];

/** All that has happened to an asset, the latest first. */
export function Timeline({ asset }: { asset: AssetWithStatus }): ReactNode {
  const mayMove = can(useIdentity().member, 'moveAssets');
  const { view, push } = useUrlState(anyViewSchema);
  const topic = TOPICS.find(({ value }) => value === view.show);
  const [action, setAction] = useState<MoveAction | null>(null);
  const close = (): void => setAction(null);

  const actions: Column<TimelineEntry> = {
    header: 'Actions',
    headerContent: <VisuallyHidden>Actions</VisuallyHidden>,
    width: 44,
    cell(entry) {
      if (entry.kind === 'service')
        return <ServiceRecordMenu asset={asset} record={entry.record} />;
      return (
        entry.kind === 'stay' && mayMove && <MoveActions stay={entry.stay} onChoose={setAction} />
      );
    },
  };

  return (
    <>
      <DatedTable
        label="Timeline"
        route="/timeline"
        filter={{ assetId: asset.id, show: topic?.value }}
        columns={[
          { header: 'What happened', cell: (entry) => <EntryStory entry={entry} /> },
          { header: 'Assigned to', width: '28%', cell: placeOf },
          { header: 'When', width: 176, cell: timeAndPersonOf },
          actions,
        ]}
        narrowColumns={[{ header: 'What happened', cell: summaryOf }, actions]}
        empty={
          <Empty
            icon={History}
            title={`No ${topic?.label.toLowerCase() ?? 'history'} yet`}
            description="Scans, moves, faults, service and photos show here as they happen."
          />
        }
      >
        <ChoiceFilter
          label="Show"
          choices={TOPICS}
          value={topic?.value}
          onChange={(show) => push({ show })}
        />
      </DatedTable>
      {action?.name === 'redate' && <RedateMoveDialog stay={action.stay} onClose={close} />}
      {action?.name === 'remove' && <RemoveMoveDialog stay={action.stay} onClose={close} />}
    </>
  );
}

function summaryOf(entry: TimelineEntry): ReactNode {
  return (
    <EntryStory entry={entry}>
      <Stack gap={2} mt={2}>
        {placeOf(entry)}
        <Muted>
          {timeOf(entry)}
          {entry.memberName && ` · ${entry.memberName}`}
        </Muted>
      </Stack>
    </EntryStory>
  );
}

function timeAndPersonOf(entry: TimelineEntry): ReactNode {
  return (
    <>
      <div>{timeOf(entry)}</div>
      <Muted>{entry.memberName}</Muted>
    </>
  );
}

/** Of a backdated move, an install or a disposal, only the day is known. */
function timeOf({ kind, at }: TimelineEntry): ReactNode {
  return <CompanyTime instant={at} dateOnly={kind === 'stay' || kind === 'disposal'} />;
}

function placeOf(entry: TimelineEntry): ReactNode {
  const place = placeOfEntry(entry);
  if (place === null) return null;
  return (
    <div>
      <PlaceLinks place={place} />
    </div>
  );
}
