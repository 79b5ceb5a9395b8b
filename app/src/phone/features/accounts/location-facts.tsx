import { wholeAddress } from '@tracking/domain/address';
import { pointOf } from '@tracking/domain/distance';
import { describePinSource } from '@tracking/domain/pin-words';
import type { Location } from '@tracking/domain/schemas/location';
import type { ReactNode } from 'react';
import { useExactTime } from '../../hooks/use-exact-time.ts';
import { Fact } from '../../ui/fact.tsx';
import { Notes } from '../../ui/notes.tsx';
import { Text } from '../../ui/text.tsx';
import { ContactFacts } from './contact-facts.tsx';

/** What a driver needs to know to get there and get in. */
export function LocationFacts({ location }: { location: Location }): ReactNode {
  const { active, route, notes, isVehicle } = location;
  const address = wholeAddress(location);

  return (
    <>
      {address !== null && <Text selectable>{address}</Text>}
      {!active && <Fact name="Status" value="Inactive" />}
      {isVehicle && <Fact name="Kind" value="Vehicle" />}
      {route !== null && <Fact name="Route" value={route} />}
      {!isVehicle && <PinFact location={location} />}
      <Notes notes={notes} />
      {location.email ? <Fact name="E-mail" value={location.email} /> : null}
      <ContactFacts contact={location} />
    </>
  );
}

/** A record that an older version of the app downloaded has no `lastPinChange`. */
type CachedPin = Pick<Location, 'lat' | 'lng'> & Partial<Pick<Location, 'lastPinChange'>>;

function PinFact({ location }: { location: CachedPin }): ReactNode {
  const exactTime = useExactTime();
  const change = location.lastPinChange;
  if (pointOf(location) === null) return <Fact name="Pin" value="Set by the first scan here" />;
  if (change === undefined) return null;

  const when = change ? `, ${exactTime(change.changedAt)}` : '';
  return <Fact name="Pin" value={describePinSource(change) + when} />;
}
