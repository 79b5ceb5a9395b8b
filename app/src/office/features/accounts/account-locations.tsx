import type { Account } from '@tracking/domain/schemas/account';
import MapPin from 'lucide-react/icons/map-pin';
import type { ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { PagedTable } from '../../ui/paged-table.tsx';
import { Empty } from '../../ui/states.tsx';
import { locationTable } from '../locations/location-columns.tsx';
import { locationViewSchema } from '../locations/location-view.ts';

/** All of the account's locations, deactivated ones too. */
export function AccountLocations({ account }: { account: Account }): ReactNode {
  const { sort = 'name' } = useUrlState(locationViewSchema).view;
  const list = usePagedList('/locations/counts', { accountId: account.id, sort });

  return (
    <PagedTable
      {...locationTable({ showsAccount: false })}
      list={list}
      empty={<NoLocationsYet />}
    />
  );
}

export function NoLocationsYet(): ReactNode {
  return (
    <Empty
      icon={MapPin}
      title="No locations yet"
      description="Equipment is loaned to a location, so this account needs one for each of its sites."
    />
  );
}
