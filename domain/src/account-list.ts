import { can, type Action } from './permissions.ts';
import type { AccountColumn, AccountGroup, AccountSort } from './schemas/kpis.ts';
import type { Grants } from './schemas/member.ts';

const NEEDS: Partial<Record<AccountColumn | AccountGroup, Action>> = {
  value: 'seeCost',
  revenue: 'seeRevenue',
  return: 'seeRevenue',
  shortfall: 'seeRevenue',
  underPerforming: 'seeRevenue',
  stoppedBuying: 'seeRevenue',
  belowMinimum: 'seeRevenue',
  kept: 'seeRevenue',
  lacksRevenue: 'seeRevenue',
};

/** A sort or a filter gives away the figure that it goes by, so it takes the same permission. */
export function canListAccountsBy(member: Grants, choice: AccountColumn | AccountGroup): boolean {
  const action = NEEDS[choice];
  return action === undefined || can(member, action);
}

export function columnOf(sort: AccountSort): AccountColumn {
  return sort.replace('-', '') as AccountColumn;
}
