import { totalOfLights } from '@tracking/domain/light';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { Stack, useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { useCan } from '../../hooks/use-session.ts';
import { readLocationTotals, type WithTotals } from '../../store/cache/browse-accounts.ts';
import { findLocation } from '../../store/cache/read-locations.ts';
import { ButtonRow } from '../../ui/button.tsx';
import { LinkRow } from '../../ui/link-row.tsx';
import { RecordFallback } from '../../ui/record-fallback.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Section, SectionHeading } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { AssetList } from '../assets/asset-list.tsx';
import { CloseLocationButton } from '../locations/close-location-button.tsx';
import { RecordPhotos } from '../photos/record-photos.tsx';
import { FormLink } from '../shell/form-link.tsx';
import { NewTaskLink } from '../task-form/new-task-link.tsx';
import { SiteTasks } from '../tasks/site-tasks.tsx';
import { LocationActions } from './location-actions.tsx';
import { LocationFacts } from './location-facts.tsx';
import { ValueFact } from './value-fact.tsx';

export function LocationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLocalQuery(['location-detail', id], async (session) => {
    const found = await findLocation(session, id);
    return found && { ...found, totals: await readLocationTotals(session, id) };
  });
  const location = query.data;
  const editLink = <FormLink label="Edit" needs="editLocations" href={`/location-form?id=${id}`} />;

  return (
    <Screen footer={location?.active && <LocationActions location={location} />}>
      <Stack.Screen options={{ title: 'Location', headerRight: () => location && editLink }} />
      {location ? (
        <AssetList scope={{ of: 'location', id }}>
          <LocationSummary location={location} />
          <SectionHeading>Assets</SectionHeading>
        </AssetList>
      ) : (
        <RecordFallback query={query} noun="location" />
      )}
    </Screen>
  );
}

function LocationSummary({ location }: { location: WithTotals<NamedLocation> }): ReactNode {
  const router = useRouter();
  const { id, name, active, accountId, accountName, totals } = location;
  const canClose = useCan('editLocations');

  return (
    <>
      <Section>
        <Text variant="title" role="heading">
          {name}
        </Text>
        <SiteTasks locationId={id} />
        <LocationFacts location={location} />
        <ValueFact name={accountId === null ? 'Stored value' : 'Loaned value'} totals={totals} />
      </Section>
      {accountName !== null && (
        <LinkRow
          name="Account"
          value={accountName}
          onPress={() => router.navigate(`/account/${accountId}`)}
        />
      )}
      {totalOfLights(totals) === 0 && active && canClose && (
        <Section>
          <CloseLocationButton locationId={id} />
        </Section>
      )}
      <RecordPhotos of={{ locationId: id }} />
      {active && (
        <ButtonRow>
          <FormLink label="Add asset" needs="editAssets" href={`/asset-form?locationId=${id}`} />
          <NewTaskLink from={{ locationId: id }} />
        </ButtonRow>
      )}
    </>
  );
}
