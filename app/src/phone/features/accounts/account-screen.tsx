import type { Account } from '@tracking/domain/schemas/account';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { findAccount, listLocationsOf } from '../../store/cache/browse-accounts.ts';
import { RecordFallback } from '../../ui/record-fallback.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SectionHeading } from '../../ui/section.tsx';
import { AssetList } from '../assets/asset-list.tsx';
import { FormLink } from '../shell/form-link.tsx';
import { RecordMenu, type RecordAction } from '../shell/record-menu.tsx';
import { newTaskAction } from '../task-form/new-task-action.ts';
import { AccountLocations, LOCATIONS_SHOWN } from './account-locations.tsx';
import { AccountSummary } from './account-summary.tsx';
import { LocationActions } from './location-actions.tsx';

export function AccountScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLocalQuery(['account-detail', id], async (session) => ({
    account: await findAccount(session, id),
    locations: await listLocationsOf(session, { accountId: id, text: '' }, LOCATIONS_SHOWN + 1),
  }));
  const { account, locations = [] } = query.data ?? {};
  const [first, second] = locations.filter((location) => location.active);
  const onlySite =
    account && first && !second ? { ...first, accountName: account.name } : undefined;
  const editLink = <FormLink label="Edit" needs="editAccounts" href={`/account-form?id=${id}`} />;

  return (
    <>
      <Screen footer={onlySite && <LocationActions location={onlySite} />}>
        <Stack.Screen options={{ title: 'Account' }} />
        {account ? (
          <AssetList scope={{ of: 'account', id }} isOnePlace={locations.length === 1}>
            <AccountSummary account={account} onlySite={onlySite} />
            <AccountLocations account={account} locations={locations} />
            <SectionHeading>Assets</SectionHeading>
          </AssetList>
        ) : (
          <RecordFallback query={query} noun="account" />
        )}
      </Screen>
      <RecordMenu
        editLink={account && editLink}
        actions={account ? actionsOn(account, first !== undefined) : []}
      />
    </>
  );
}

function actionsOn({ id, active }: Account, hasSite: boolean): RecordAction[] {
  const actions = hasSite ? [newTaskAction({ accountId: id })] : [];
  if (active) {
    actions.push({
      label: 'Add location',
      icon: MapPinPlus,
      needs: 'addLocations',
      onPress: () => router.navigate(`/location-form?accountId=${id}`),
    });
  }
  return actions;
}
