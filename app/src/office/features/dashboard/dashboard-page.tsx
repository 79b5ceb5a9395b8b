import { Stack } from '@mantine/core';
import { can } from '@tracking/domain/permissions';
import type { Kpis } from '@tracking/domain/schemas/kpis';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { PageHeader } from '../../ui/page-header.tsx';
import { RefreshButton } from '../../ui/refresh-button.tsx';
import { Failed, Loading } from '../../ui/states.tsx';
import { BackupWarning } from './backup-warning.tsx';
import classes from './dashboard.module.css';
import { FirstSteps } from './first-steps.tsx';
import { HeadlineFigures } from './headline-figures.tsx';
import { IdleAssets } from './idle-assets.tsx';
import { LargestAccounts } from './largest-accounts.tsx';
import { ToDos } from './to-dos.tsx';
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

/** The slower panels have requests of their own, so the figures do not wait for them. */
function Figures({ kpis }: { kpis: Kpis }): ReactNode {
  return (
    <>
      <HeadlineFigures kpis={kpis} />
      <ToDos />
      <Trends />
      <div className={classes.accounts}>
        <LargestAccounts kpis={kpis} />
        <UnderPerformers kpis={kpis} />
      </div>
      <IdleAssets idle={kpis.idle} />
    </>
  );
}
