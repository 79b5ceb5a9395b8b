import { can } from '@tracking/domain/permissions';
import type { ServiceCost, ServiceRecordFilter } from '@tracking/domain/schemas/service';
import { knownServiceCents, startOfLastTwelveMonths } from '@tracking/domain/service';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { useToday } from '../../store/use-today.ts';
import { hrefOf } from '../../store/use-url-state.ts';
import { Fact, FactNote } from '../../ui/facts.tsx';
import { Money } from '../../ui/money.tsx';
import { accountPath, assetPath } from '../../ui/paths.ts';
import { QuietLink } from '../../ui/record-links.tsx';
import { Tile } from '../account-list/tiles.tsx';

export function ServiceCostFact({ assetId }: { assetId: string }): ReactNode {
  const cost = useServiceCost({ assetId });
  if (cost === null) return null;

  return (
    <Fact label="Service cost to date">
      <QuietLink href={hrefOf(assetPath(assetId), { show: 'service' })}>
        <Money cents={knownServiceCents(cost)} />
      </QuietLink>
      <FactNote>{describeRecords(cost)}</FactNote>
    </Fact>
  );
}

export function ServiceCostTile({ accountId }: { accountId: string }): ReactNode {
  const from = startOfLastTwelveMonths(useToday());
  const cost = useYearOfService(accountId);
  if (cost === null) return null;

  return (
    <Tile label="Service cost, last 12 months" note={describeRecords(cost)}>
      <QuietLink href={hrefOf(accountPath(accountId), { tab: 'service', from })}>
        <Money cents={knownServiceCents(cost)} isHeadline />
      </QuietLink>
    </Tile>
  );
}

export function useYearOfService(accountId: string): ServiceCost | null {
  return useServiceCost({ accountId, from: startOfLastTwelveMonths(useToday()) });
}

/** Null where no work was done, and for a member who may not see what it cost. */
function useServiceCost(filter: ServiceRecordFilter): ServiceCost | null {
  const enabled = can(useIdentity().member, 'seeServiceCost');
  const { data } = useApiQuery('/service-records/cost', { params: filter, enabled });
  return enabled && data && data.recordCount > 0 ? data : null;
}

export function describeRecords({ recordCount, lackingCostCount }: ServiceCost): string {
  const jobs = countOf(recordCount, 'job');
  if (lackingCostCount === 0) return jobs;
  return `${jobs}, ${lackingCostCount.toLocaleString()} without a cost`;
}
