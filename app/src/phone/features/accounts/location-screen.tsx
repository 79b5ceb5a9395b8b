import { router, Stack, useLocalSearchParams } from 'expo-router';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { readLocationTotals } from '../../store/cache/browse-accounts.ts';
import { findLocation } from '../../store/cache/read-locations.ts';
import { RecordFallback } from '../../ui/record-fallback.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SectionHeading } from '../../ui/section.tsx';
import { AssetList } from '../assets/asset-list.tsx';
import { FormLink } from '../shell/form-link.tsx';
import { RecordMenu, type RecordAction } from '../shell/record-menu.tsx';
import { newTaskAction } from '../task-form/new-task-action.ts';
import { LocationActions } from './location-actions.tsx';
import { LocationSummary } from './location-summary.tsx';

export function LocationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLocalQuery(['location-detail', id], async (session) => {
    const found = await findLocation(session, id);
    return found && { ...found, totals: await readLocationTotals(session, id) };
  });
  const site = query.data;
  const editLink = <FormLink label="Edit" needs="editLocations" href={`/location-form?id=${id}`} />;

  return (
    <>
      <Screen footer={site?.active && <LocationActions location={site} />}>
        <Stack.Screen options={{ title: 'Location' }} />
        {site ? (
          <AssetList scope={{ of: 'location', id }} isOnePlace>
            <LocationSummary site={site} />
            <SectionHeading>Assets</SectionHeading>
          </AssetList>
        ) : (
          <RecordFallback query={query} noun="location" />
        )}
      </Screen>
      <RecordMenu editLink={site && editLink} actions={site?.active ? actionsAt(id) : []} />
    </>
  );
}

function actionsAt(locationId: string): RecordAction[] {
  return [
    newTaskAction({ locationId }),
    {
      label: 'Add asset',
      icon: PackagePlus,
      needs: 'editAssets',
      onPress: () => router.navigate(`/asset-form?locationId=${locationId}`),
    },
  ];
}
