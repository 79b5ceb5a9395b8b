import { can } from '@tracking/domain/permissions';
import type { IdleAsset, IdlePage } from '@tracking/domain/schemas/kpis';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { DataTable, type Column } from '../../ui/data-table.tsx';
import { NewTaskButton } from '../tasks/ask-buttons.tsx';
import { DashboardPanel } from './dashboard-panel.tsx';
import { IDLE_LIST_PATH, idleTable } from './idle-columns.tsx';

const ASSETS_SHOWN = 5;

const NEXT_STEP: Column<IdleAsset> = {
  header: 'Next step',
  width: 164,
  isFigure: true,
  cell: nextStepOf,
};

export function IdleAssets({ idle }: { idle: IdlePage }): ReactNode {
  const mayAsk = can(useIdentity().member, 'manageTasks');
  if (idle.total === 0) return null;

  const table = idleTable({ isSortable: false });
  return (
    <DashboardPanel
      title="Idle assets"
      answer="The most valuable machines that sit in storage and earn nothing."
      list={{ things: 'idle assets', href: IDLE_LIST_PATH }}
    >
      <DataTable
        {...table}
        columns={mayAsk ? [...table.columns, NEXT_STEP] : table.columns}
        rows={idle.items.slice(0, ASSETS_SHOWN)}
      />
    </DashboardPanel>
  );
}

function nextStepOf(asset: IdleAsset): ReactNode {
  const label = asset.working ? 'Ask for a delivery' : 'Ask for service';
  return (
    <NewTaskButton
      assets={[asset]}
      firstKind={asset.working ? 'deliver' : 'service'}
      label={label}
      fullLabel={`${label} of ${asset.code}`}
      variant="link"
    />
  );
}
