import { wholeAddress } from '@tracking/domain/address';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import type { ReactNode } from 'react';
import { hrefOf } from '../../store/use-url-state.ts';
import { ContactFacts } from '../../ui/contact-facts.tsx';
import { Fact, Facts } from '../../ui/facts.tsx';
import { Muted } from '../../ui/muted.tsx';
import { Panel } from '../../ui/panel.tsx';
import { QuietLink } from '../../ui/record-links.tsx';
import { LocationPin } from './location-pin.tsx';
import { LocationRates } from './location-rates.tsx';

const NONE = <Muted>None</Muted>;

export function LocationFacts({ location }: { location: NamedLocation }): ReactNode {
  const { county, route, notes, useTaxRate } = location;
  return (
    <Panel title={kindOf(location)}>
      <Facts>
        <Fact label="Address">{wholeAddress(location) ?? NONE}</Fact>
        {county && <Fact label="County">{county}</Fact>}
        <Fact label="Route">
          {route ? <QuietLink href={hrefOf('/locations', { route })}>{route}</QuietLink> : NONE}
        </Fact>
        <ContactFacts contact={location} />
        {notes && <Fact label="Notes">{notes}</Fact>}
        <Fact label="Pin">
          {location.isVehicle ? (
            <Muted>A vehicle needs none.</Muted>
          ) : (
            <LocationPin location={location} />
          )}
        </Fact>
        {useTaxRate !== undefined && (
          <Fact label="Use-tax rate">
            <LocationRates location={location} />
          </Fact>
        )}
      </Facts>
    </Panel>
  );
}

function kindOf({ accountId, isVehicle }: NamedLocation): string {
  if (accountId !== null) return 'Customer site';
  return isVehicle ? 'Company vehicle' : 'Company storage';
}
