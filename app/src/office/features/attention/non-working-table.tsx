import type { NonWorkingAsset } from '@tracking/domain/schemas/attention';
import type { ReactNode } from 'react';
import type { Api } from '../../store/api.ts';
import { Muted } from '../../ui/muted.tsx';
import { TimeAgo } from '../../ui/time-ago.tsx';
import { ASSET_COLUMNS, VALUE_COLUMN } from './cells.tsx';
import { OneClickFix } from './fix-buttons.tsx';
import { GroupTable } from './group-table.tsx';

export function NonWorkingTable({ total }: { total: number }): ReactNode {
  return (
    <GroupTable
      label="Non-working assets"
      route="/attention/non-working"
      total={total}
      columns={[
        ...ASSET_COLUMNS,
        { header: 'Since', width: '13%', cell: sinceOf },
        { header: 'Note', cell: (asset) => asset.note ?? <Muted>None</Muted> },
        VALUE_COLUMN,
      ]}
      fixes={(asset) => (
        <OneClickFix fix={(api) => markRepaired(api, asset)}>Mark repaired</OneClickFix>
      )}
      fixesWidth={152}
      whenEmpty="No asset is marked as non-working."
    />
  );
}

function sinceOf({ since, reportedBy }: NonWorkingAsset): ReactNode {
  return (
    <>
      <div>
        <TimeAgo instant={since} />
      </div>
      {reportedBy && <Muted>by {reportedBy}</Muted>}
    </>
  );
}

async function markRepaired(api: Api, asset: NonWorkingAsset): Promise<string> {
  await api.put('/assets/:id', { id: asset.id, data: { version: asset.version, working: true } });
  return `Marked ${asset.name} ${asset.code} as repaired`;
}
