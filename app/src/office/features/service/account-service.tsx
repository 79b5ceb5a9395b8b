import { Stack } from '@mantine/core';
import type { ListedServiceRecord } from '@tracking/domain/schemas/service';
import Wrench from 'lucide-react/icons/wrench';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { CompanyTime } from '../../ui/company-time.tsx';
import { Muted } from '../../ui/muted.tsx';
import { locationPath } from '../../ui/paths.ts';
import { QuietLink } from '../../ui/record-links.tsx';
import { Empty } from '../../ui/states.tsx';
import { DatedTable } from '../history/dated-table.tsx';
import { AssetLink } from '../history/history-links.tsx';
import type { RecordTab } from '../history/record-tabs.tsx';
import { ServiceSummary } from './service-summary.tsx';

/** No tab for an account at which no work was ever done. */
export function useServiceTabs(accountId: string): RecordTab[] {
  const { data } = useApiQuery('/service-records', { params: { accountId, limit: 1 } });
  if (!data?.items.length) return [];
  return [{ name: 'service', label: 'Service', content: <AccountService accountId={accountId} /> }];
}

/** The work that was done on machines while they were this account's. */
function AccountService({ accountId }: { accountId: string }): ReactNode {
  return (
    <DatedTable
      label="Service records"
      route="/service-records"
      filter={{ accountId }}
      columns={[
        { header: 'When', width: 128, cell: dayOf },
        { header: 'Asset', width: '26%', cell: assetOf },
        { header: 'Work', cell: (record) => <ServiceSummary record={record} /> },
        { header: 'Location', width: '16%', cell: locationOf },
        { header: 'By', width: '14%', cell: (record) => record.memberName },
      ]}
      narrowColumns={[
        { header: 'Work', cell: summaryOf },
        { header: 'When', width: 100, isFigure: true, cell: dayOf },
      ]}
      empty={
        <Empty
          icon={Wrench}
          title="No service yet"
          description="Repairs and maintenance at this account show here."
        />
      }
    />
  );
}

function summaryOf(record: ListedServiceRecord): ReactNode {
  return (
    <Stack gap={2}>
      {assetOf(record)}
      <ServiceSummary record={record} />
      <Muted>{locationOf(record)}</Muted>
    </Stack>
  );
}

function dayOf({ doneAt }: ListedServiceRecord): ReactNode {
  return <CompanyTime instant={doneAt} dateOnly />;
}

function assetOf({ assetId, assetName, assetCode }: ListedServiceRecord): ReactNode {
  return <AssetLink id={assetId} name={assetName} code={assetCode} />;
}

function locationOf({ locationId, locationName }: ListedServiceRecord): ReactNode {
  return <QuietLink href={locationPath(locationId)}>{locationName}</QuietLink>;
}
