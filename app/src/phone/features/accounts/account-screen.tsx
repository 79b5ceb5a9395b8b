import { formatMoney } from '@tracking/domain/money';
import { isEstimate } from '@tracking/domain/monthly-revenue';
import type { Account } from '@tracking/domain/schemas/account';
import type { Location } from '@tracking/domain/schemas/location';
import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { useCan, useSessionState } from '../../hooks/use-session.ts';
import {
  findAccount,
  listLocationsOf,
  type WithTotals,
} from '../../store/cache/browse-accounts.ts';
import { Fact } from '../../ui/fact.tsx';
import { Notes } from '../../ui/notes.tsx';
import { RecordFallback } from '../../ui/record-fallback.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Section, SectionHeading } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { AssetList } from '../assets/asset-list.tsx';
import { ExtraFacts } from '../assets/extra-facts.tsx';
import { FormLink } from '../shell/form-link.tsx';
import { NewTaskLink } from '../task-form/new-task-link.tsx';
import { AccountLocations, LOCATIONS_SHOWN } from './account-locations.tsx';
import { ContactFacts } from './contact-facts.tsx';
import { LocationActions } from './location-actions.tsx';
import { ValueFact } from './value-fact.tsx';

export function AccountScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLocalQuery(['account-detail', id], async (session) => ({
    account: await findAccount(session, id),
    locations: await listLocationsOf(session, { accountId: id, text: '' }, LOCATIONS_SHOWN + 1),
  }));
  const { account, locations = [] } = query.data ?? {};
  const [first, second] = locations.filter((location) => location.active);
  const onlySite = account && first && !second && { ...first, accountName: account.name };
  const editLink = <FormLink label="Edit" needs="editAccounts" href={`/account-form?id=${id}`} />;

  return (
    <Screen footer={onlySite && <LocationActions location={onlySite} />}>
      <Stack.Screen options={{ title: 'Account', headerRight: () => account && editLink }} />
      {account ? (
        <AssetList scope={{ of: 'account', id }}>
          <AccountFacts account={account} onlySite={onlySite || undefined} />
          <AccountLocations account={account} locations={locations} />
          {first && <NewTaskLink from={{ accountId: id }} />}
          <SectionHeading>Assets</SectionHeading>
        </AssetList>
      ) : (
        <RecordFallback query={query} noun="account" />
      )}
    </Screen>
  );
}

interface AccountFactsProps {
  account: WithTotals<Account>;
  onlySite: Location | undefined;
}

function AccountFacts({ account, onlySite }: AccountFactsProps): ReactNode {
  const maySeeRevenue = useCan('seeRevenue');
  const currency = useSessionState(({ company }) => company.currency);
  const { customerNumber, annualRevenueCents = null } = account;
  const hasOwnContact = Boolean(account.contactName ?? account.phone);
  const revenueName = isEstimate(account.revenueMonthCount)
    ? 'Annual revenue (estimate)'
    : 'Annual revenue';
  const revenue =
    annualRevenueCents === null ? 'Not known' : formatMoney(annualRevenueCents, currency);

  return (
    <Section>
      <Text variant="title" role="heading">
        {account.name}
      </Text>
      {!account.active && <Fact name="Status" value="Inactive" />}
      {customerNumber !== null && <Fact name="Customer number" value={customerNumber} />}
      <ValueFact name="Loaned value" totals={account.totals} />
      {maySeeRevenue && <Fact name={revenueName} value={revenue} />}
      <ExtraFacts recordType="account" record={account} />
      <Notes notes={account.notes} />
      {account.email ? <Fact name="E-mail" value={account.email} /> : null}
      <ContactFacts contact={hasOwnContact ? account : (onlySite ?? account)} />
    </Section>
  );
}
