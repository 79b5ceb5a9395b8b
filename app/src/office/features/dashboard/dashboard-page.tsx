import { SimpleGrid, Stack } from '@mantine/core';
import { can } from '@tracking/domain/permissions';
import type { Kpis } from '@tracking/domain/schemas/kpis';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { RefreshButton } from '../../ui/refresh-button.tsx';
import { Failed, Loading } from '../../ui/states.tsx';
import { BackupWarning } from './backup-warning.tsx';
import { DashboardPanel } from './dashboard-panel.tsx';
import { FirstSteps } from './first-steps.tsx';
import { HeadlineFigures } from './headline-figures.tsx';
import { IDLE_LIST_PATH, idleTable } from './idle-columns.tsx';
import { IdleTotal } from './idle-total.tsx';
import { LargestAccounts } from './largest-accounts.tsx';
import { Trends } from './trends.tsx';
import { UnderPerformers } from './under-performers.tsx';

export default function DashboardPage(): ReactNode {
  const { data: kpis, error, isPending } = useApiQuery('/kpis');
  const isAdmin = can(useIdentity().member, 'administer');

  return (
    <>
      <PageHeader
        title="Dashboard"
        description={
          kpis?.assetCount === 0 &&
          'From your first asset on, this page shows what your equipment is worth and what it earns.'
        }
      >
        <RefreshButton />
      </PageHeader>
      {isPending && <Loading />}
      {error && !kpis && <Failed title="The dashboard did not load" error={error} />}
      {kpis && (
        <Stack gap="lg" pb="xl">
          {isAdmin && <BackupWarning />}
          {isAdmin && (kpis.assetCount === 0 || !kpis.firstSteps.hasScan) && (
            <FirstSteps kpis={kpis} />
          )}
          {kpis.assetCount > 0 && <Figures kpis={kpis} />}
        </Stack>
      )}
    </>
  );
}

function Figures({ kpis }: { kpis: Kpis }): ReactNode {
  const { idle } = kpis;
  return (
    <>
      <HeadlineFigures kpis={kpis} />
      <Trends />
      <SimpleGrid cols={{ base: 1, lg: 2 }} spacing="lg">
        <LargestAccounts kpis={kpis} />
        <UnderPerformers kpis={kpis} />
      </SimpleGrid>
      <DashboardPanel
        title="Idle assets"
        answer={<IdleTotal idle={idle} />}
        list={{ things: 'idle assets', href: IDLE_LIST_PATH }}
      >
        {idle.total > 0 && <DataTable {...idleTable({ isSortable: false })} rows={idle.items} />}
      </DashboardPanel>
    </>
  );
}
