import { Text } from '@mantine/core';
import type { MissingAsset } from '@tracking/domain/schemas/attention';
import type { ReactNode } from 'react';
import { TimeAgo } from '../../ui/time-ago.tsx';
import { DeleteAssetDialog } from '../assets/delete-asset-dialog.tsx';
import { ASSET_COLUMNS, SightingCell, VALUE_COLUMN } from './cells.tsx';
import { DialogFix } from './fix-buttons.tsx';
import { GroupTable } from './group-table.tsx';
import { candidatesIfSeenElsewhere, ReassignFixes } from './reassign-fixes.tsx';
import { TaskFix } from './task-fix.tsx';

export function MissingTable({ total }: { total: number }): ReactNode {
  return (
    <GroupTable
      label="Missing assets"
      route="/attention/missing"
      total={total}
      columns={[
        ...ASSET_COLUMNS,
        { header: 'Last seen', width: '27%', cell: lastSeenOf },
        VALUE_COLUMN,
      ]}
      fixes={fixesOf}
      fixesWidth="23%"
      whenEmpty="No asset is reported not found, or long overdue."
    />
  );
}

function lastSeenOf({ sighting, notFoundAt, notFoundReport }: MissingAsset): ReactNode {
  return (
    <>
      <SightingCell sighting={sighting} />
      {notFoundAt && (
        <Text inherit c="dimmed">
          Reported not found <TimeAgo instant={notFoundAt} />
          {notFoundReport && ` by ${notFoundReport.memberName}`}
        </Text>
      )}
      {notFoundReport?.note && <Text inherit>“{notFoundReport.note}”</Text>}
    </>
  );
}

function fixesOf(asset: MissingAsset): ReactNode {
  const lastReportedAt = asset.notFoundAt ?? asset.lastScannedAt ?? '';

  return (
    <>
      {asset.assignedAt !== null && asset.assignedAt > lastReportedAt && (
        <Text inherit c="dimmed" w="100%">
          Reassigned <TimeAgo instant={asset.assignedAt} />. Stays red until it is scanned.
        </Text>
      )}
      <TaskFix label="Ask for a search" kind="search" asset={asset} />
      <ReassignFixes asset={asset} places={candidatesIfSeenElsewhere(asset)} />
      <DialogFix
        label="Write off"
        dialog={(close) => <DeleteAssetDialog asset={asset} purpose="writeOff" onClose={close} />}
      />
    </>
  );
}
