import type { ReactNode } from 'react';
import { TimeAgo } from '../../ui/time-ago.tsx';
import { ASSET_COLUMNS, SightingCell, VALUE_COLUMN } from './cells.tsx';
import { GroupTable } from './group-table.tsx';
import { candidatesIfSeenElsewhere, ReassignFixes } from './reassign-fixes.tsx';

export function UnconfirmedTable({ total }: { total: number }): ReactNode {
  return (
    <GroupTable
      label="Unconfirmed assets"
      route="/attention/unconfirmed"
      total={total}
      columns={[
        ...ASSET_COLUMNS,
        {
          header: 'Last scan',
          width: 104,
          cell: ({ lastScannedAt }) => lastScannedAt && <TimeAgo instant={lastScannedAt} />,
        },
        {
          header: 'Last good position',
          width: '25%',
          cell: (asset) => <SightingCell sighting={asset.sighting} />,
        },
        VALUE_COLUMN,
      ]}
      fixes={(asset) => <ReassignFixes asset={asset} places={candidatesIfSeenElsewhere(asset)} />}
      fixesWidth="17%"
      whenEmpty="No asset is waiting for a scan that confirms its place."
    />
  );
}
