import { Anchor, Text } from '@mantine/core';
import { totalOfLights } from '@tracking/domain/light';
import type { Account } from '@tracking/domain/schemas/account';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { CountedLocation } from '@tracking/domain/schemas/location';
import { countOf } from '@tracking/domain/text';
import { Fragment, type ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { Link } from '../../ui/link.tsx';
import { locationPath } from '../../ui/paths.ts';
import { AssetTable } from '../assets/asset-table.tsx';
import { NoLocationsYet } from './account-locations.tsx';

// Beyond these, a site's heading has only its name. The Locations tab has every site in full.
const SITES_READ = 50;

/** A customer's machines, site by site, and then the sites that have none. */
export function AccountMachines({ account }: { account: Account }): ReactNode {
  const params = { accountId: account.id, sort: 'name', limit: SITES_READ };
  const sites = useApiQuery('/locations/counts', { params }).data?.items;
  if (sites?.length === 0) return <NoLocationsYet />;

  function siteHeadingOf({ locationId, locationName }: AssetWithStatus): ReactNode {
    const site = sites?.find(({ id }) => id === locationId);
    return (
      <>
        <Link href={locationPath(locationId)}>{locationName}</Link>
        {site && ` · ${describeSite(site)}`}
      </>
    );
  }

  const emptySites = sites?.filter(({ active, counts }) => active && totalOfLights(counts) === 0);
  return (
    <div>
      <AssetTable filter={{ accountId: account.id }} siteHeadingOf={siteHeadingOf} />
      <EmptySites sites={emptySites ?? []} />
    </div>
  );
}

function describeSite({ name, address, route, counts }: CountedLocation): string {
  // An import names a site by its street, which need not be said twice.
  const street = address === name ? null : address;
  const parts = [countOf(totalOfLights(counts), 'asset'), street, route && `${route} route`];
  return parts.filter(Boolean).join(' · ');
}

function EmptySites({ sites }: { sites: CountedLocation[] }): ReactNode {
  if (sites.length === 0) return null;
  return (
    <Text size="sm" c="dimmed" p="sm">
      No machines at{' '}
      {sites.map(({ id, name }, index) => (
        <Fragment key={id}>
          {index > 0 && ', '}
          <Anchor component={Link} href={locationPath(id)} inherit underline="always">
            {name}
          </Anchor>
        </Fragment>
      ))}
    </Text>
  );
}
