import type { NonWorkingAsset } from '@tracking/domain/schemas/attention';
import { timeAfterLastMark } from '@tracking/domain/service';
import { useState, type ReactNode } from 'react';
import { createId } from '../../../common/record-saver.ts';
import type { Api } from '../../store/api.ts';
import { Muted } from '../../ui/muted.tsx';
import { TimeAgo } from '../../ui/time-ago.tsx';
import { ASSET_COLUMNS, VALUE_COLUMN } from './cells.tsx';
import { OneClickFix } from './fix-buttons.tsx';
import { GroupTable } from './group-table.tsx';
import { TaskFix } from './task-fix.tsx';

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
      fixes={fixesOf}
      fixesWidth={284}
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

function fixesOf(asset: NonWorkingAsset): ReactNode {
  return (
    <>
      <TaskFix label="Send a technician" kind="service" asset={asset} />
      <MarkRepaired key={asset.since} asset={asset} />
    </>
  );
}

function MarkRepaired({ asset }: { asset: NonWorkingAsset }): ReactNode {
  // The same for every try, so that a lost reply makes no second repair.
  const [clientId] = useState(createId);

  async function logRepair(api: Api): Promise<string> {
    const doneAt = timeAfterLastMark(asset, new Date().toISOString());
    const { results } = await api.post('/service-records', {
      data: [{ clientId, assetId: asset.id, kind: 'repair', doneAt, workingAgain: true }],
    });
    const refusal = results[0]?.error;
    if (refusal) throw new Error(refusal.message);
    return `Marked ${asset.name} ${asset.code} as repaired`;
  }

  return <OneClickFix fix={logRepair}>Mark repaired</OneClickFix>;
}
