import type { Account } from '@tracking/domain/schemas/account';
import type { Location } from '@tracking/domain/schemas/location';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import type { WithTotals } from '../../store/cache/browse-accounts.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { Section, SectionHeading } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { FormLink } from '../shell/form-link.tsx';
import { LocationTotalsRow } from './location-totals-row.tsx';

// A chain has hundreds, which would bury its assets. The rest are on a screen of their own.
export const LOCATIONS_SHOWN = 4;

interface AccountLocationsProps {
  account: Account;
  /** Holds one more than is shown, to tell whether there are more. */
  locations: WithTotals<Location>[];
}

export function AccountLocations({ account, locations }: AccountLocationsProps): ReactNode {
  const router = useRouter();

  return (
    <>
      <SectionHeading>{locations.length === 1 ? 'Location' : 'Locations'}</SectionHeading>
      {locations.length === 0 && (
        <Section>
          <Text muted>No locations yet. Equipment is always assigned to one.</Text>
          {account.active && (
            <FormLink
              label="Add location"
              needs="addLocations"
              href={`/location-form?accountId=${account.id}`}
            />
          )}
        </Section>
      )}
      {locations.slice(0, LOCATIONS_SHOWN).map((location) => (
        <LocationTotalsRow key={location.id} location={location} />
      ))}
      {locations.length > LOCATIONS_SHOWN && (
        <ButtonRow>
          <Button
            label="All locations"
            variant="plain"
            onPress={() => router.navigate(`/locations?accountId=${account.id}`)}
          />
        </ButtonRow>
      )}
    </>
  );
}
