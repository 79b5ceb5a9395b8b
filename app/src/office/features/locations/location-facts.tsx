import { Anchor, SimpleGrid, Text } from '@mantine/core';
import { pointOf } from '@tracking/domain/distance';
import { formatPercent } from '@tracking/domain/percent';
import { formatPin } from '@tracking/domain/pin-text';
import type { Location } from '@tracking/domain/schemas/location';
import type { ReactNode } from 'react';
import { hrefOf } from '../../store/use-address.ts';
import { Fact, Facts } from '../../ui/facts.tsx';
import { Link } from '../../ui/link.tsx';
import { Muted } from '../../ui/muted.tsx';
import { Panel } from '../../ui/panel.tsx';
import { QuietLink } from '../../ui/record-links.tsx';

const NONE = <Muted>None</Muted>;

export function LocationFacts({ location }: { location: Location }): ReactNode {
  const { address, route, notes, useTaxRate } = location;
  return (
    <SimpleGrid cols={{ base: 1, md: 2 }} spacing="lg">
      <Panel title={kindOf(location)}>
        <Facts>
          <Fact label="Address">{address ?? NONE}</Fact>
          <Fact label="Pin">{pinOf(location)}</Fact>
          {useTaxRate !== undefined && <Fact label="Use-tax rate">{rateOf(useTaxRate)}</Fact>}
        </Facts>
      </Panel>
      <Panel title="For whoever visits">
        <Facts>
          <Fact label="Route">
            {route ? <QuietLink href={hrefOf('/locations', { route })}>{route}</QuietLink> : NONE}
          </Fact>
          <Fact label="Notes">{notes ?? NONE}</Fact>
        </Facts>
      </Panel>
    </SimpleGrid>
  );
}

function kindOf({ accountId, isVehicle }: Location): string {
  if (accountId !== null) return 'Customer site';
  return isVehicle ? 'Company vehicle' : 'Company storage';
}

function pinOf(location: Location): ReactNode {
  if (location.isVehicle) return <Muted>A vehicle needs none.</Muted>;
  const pin = pointOf(location);
  if (pin === null) return <Muted>None yet. The first good scan here sets it.</Muted>;
  return (
    <>
      <Anchor component={Link} href={hrefOf('/map', { locationId: location.id })} inherit mr="sm">
        Show on the map
      </Anchor>{' '}
      <Text span inherit c="dimmed" display="inline-block">
        {formatPin(pin)}
      </Text>
    </>
  );
}

function rateOf(rate: number | null): ReactNode {
  if (rate === null) return <Muted>Not set</Muted>;
  return formatPercent(rate);
}
