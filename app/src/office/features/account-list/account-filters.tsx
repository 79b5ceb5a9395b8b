import { Group, NativeSelect } from '@mantine/core';
import { canListAccountsBy } from '@tracking/domain/account-list';
import { can } from '@tracking/domain/permissions';
import { accountSortSchema, type AccountGroup } from '@tracking/domain/schemas/kpis';
import type { ReactNode } from 'react';
import type { UrlState } from '../../store/use-url-state.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { FilterChip } from '../../ui/filter-chip.tsx';
import { LinkTabs } from '../../ui/link-tabs.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { accountColumnsFor } from './account-columns.tsx';
import type { AccountView } from './account-view.ts';

const GROUPS: { label: string; only?: AccountGroup }[] = [
  { label: 'All' },
  { label: 'Under-performing', only: 'underPerforming' },
  { label: 'Stopped buying', only: 'stoppedBuying' },
  { label: 'Below minimum', only: 'belowMinimum' },
  { label: 'Kept', only: 'kept' },
  { label: 'Revenue unknown', only: 'lacksRevenue' },
  { label: 'Deactivated', only: 'deactivated' },
];

export function AccountFilters({ urlState }: { urlState: UrlState<AccountView> }): ReactNode {
  const { member } = useIdentity();
  const { view, hrefWith, push, replace } = urlState;
  const inUse = useApiQuery('/kpis/account-groups', { enabled: can(member, 'seeRevenue') }).data;

  function isOffered(only: AccountGroup | undefined): boolean {
    if (only === undefined || only === view.only) return true;
    if (only === 'stoppedBuying' || only === 'belowMinimum' || only === 'kept') {
      return inUse?.[only] ?? false;
    }
    return canListAccountsBy(member, only);
  }

  const groups = GROUPS.filter(({ only }) => isOffered(only));
  const sorts = accountColumnsFor(member).flatMap(({ header, sort, isFigure }) => [
    { value: sort, label: `${header}, ${isFigure ? 'lowest first' : 'A to Z'}` },
    { value: `-${sort}`, label: `${header}, ${isFigure ? 'highest first' : 'Z to A'}` },
  ]);

  return (
    <>
      <LinkTabs
        label="Filter the accounts"
        tabs={groups.map(({ label, only }) => ({
          label,
          href: hrefWith({ only, kept: undefined }),
          isCurrent: only === view.only,
        }))}
      />
      <Group gap="sm">
        <SearchField
          label="Search this list"
          placeholder="Name or customer number"
          value={view.q}
          onSearch={(q) => replace({ q })}
        />
        {view.kept && (
          <FilterChip label="Kept" isSet onClear={() => push({ kept: undefined })}>
            <span>{view.kept === 'true' ? 'Only kept accounts' : 'Without kept accounts'}</span>
          </FilterChip>
        )}
        {/* A narrow table has too few headers to sort by. */}
        <NativeSelect
          aria-label="Sort by"
          hiddenFrom="lg"
          size="xs"
          data={sorts}
          value={view.sort ?? 'name'}
          onChange={({ target }) => push({ sort: accountSortSchema.parse(target.value) })}
        />
      </Group>
    </>
  );
}
