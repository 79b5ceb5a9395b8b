import type { Account } from '@tracking/domain/schemas/account';
import type { Location } from '@tracking/domain/schemas/location';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import type { WithTotals } from '../../store/cache/browse-accounts.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { Section, SectionHeading } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { FormLink } from '../shell/form-link.tsx';
import { TotalsRow } from './totals-row.tsx';
import { LocationFacts } from './location-facts.tsx';

// A chain has hundreds, which would bury its assets. The rest are on a screen of their own.
export const LOCATIONS_SHOWN = 4;

interface AccountLocationsProps {
  account: Account;
  /** Holds one more than is shown, to tell whether there are more. */
  locations: WithTotals<Location>[];
}

/** Most accounts have one location, so that one is shown in full. */
export function AccountLocations({ account, locations }: AccountLocationsProps): ReactNode {
  const router = useRouter();
  const accountId = account.id;
  const only = locations.length === 1 ? locations[0] : undefined;

  return (
    <>
      <SectionHeading>{only ? 'Location' : 'Locations'}</SectionHeading>
      {locations.length === 0 && (
        <Section>
          <Text muted>No locations yet. Equipment is always assigned to one.</Text>
        </Section>
      )}
      {only ? (
        <Section>
          <Text variant="strong">{only.name}</Text>
          <LocationFacts location={only} />
        </Section>
      ) : (
        locations
          .slice(0, LOCATIONS_SHOWN)
          .map((location) => (
            <TotalsRow key={location.id} record={location} href={`/location/${location.id}`} />
          ))
      )}
      <ButtonRow>
        {locations.length > LOCATIONS_SHOWN && (
          <Button
            label="All locations"
            variant="plain"
            onPress={() => router.navigate(`/locations?accountId=${accountId}`)}
          />
        )}
        {only && (
          <FormLink
            label="Edit location"
            needs="editLocations"
            href={`/location-form?id=${only.id}`}
          />
        )}
        {account.active && (
          <FormLink
            label="Add location"
            needs="addLocations"
            href={`/location-form?accountId=${accountId}`}
          />
        )}
      </ButtonRow>
    </>
  );
}
