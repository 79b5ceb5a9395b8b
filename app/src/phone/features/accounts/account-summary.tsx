import { formatWholeMoney } from '@tracking/domain/money';
import { isEstimate } from '@tracking/domain/monthly-revenue';
import type { Account } from '@tracking/domain/schemas/account';
import type { Location } from '@tracking/domain/schemas/location';
import type { ReactNode } from 'react';
import { useCan, useSessionState } from '../../hooks/use-session.ts';
import type { WithTotals } from '../../store/cache/browse-accounts.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Figure, FigureGrid } from '../../ui/figure.tsx';
import { Notes } from '../../ui/notes.tsx';
import { RecordHeading } from '../../ui/record-heading.tsx';
import { Section } from '../../ui/section.tsx';
import { ExtraFigures } from '../assets/extra-figures.tsx';
import { ContactFacts } from './contact-facts.tsx';
import { ValueFigure } from './value-figure.tsx';

interface AccountSummaryProps {
  account: WithTotals<Account>;
  onlySite: Location | undefined;
}

export function AccountSummary({ account, onlySite }: AccountSummaryProps): ReactNode {
  const { name, customerNumber, active } = account;
  const hasOwnContact = Boolean(account.contactName ?? account.phone);

  return (
    <Section>
      <RecordHeading
        picture={<Avatar of={name} size="card" />}
        title={name}
        lines={[customerNumber && `Customer ${customerNumber}`, active ? null : 'Inactive']}
      />
      <FigureGrid>
        <ValueFigure name="Loaned value" totals={account.totals} />
        <RevenueFigure account={account} />
        {account.email ? <Figure name="E-mail" value={account.email} /> : null}
        <ExtraFigures recordType="account" record={account} />
      </FigureGrid>
      <Notes notes={account.notes} />
      <Notes title="Site notes" notes={onlySite?.notes ?? null} />
      <ContactFacts contact={hasOwnContact ? account : (onlySite ?? account)} />
    </Section>
  );
}

function RevenueFigure({ account }: { account: Account }): ReactNode {
  const maySeeRevenue = useCan('seeRevenue');
  const currency = useSessionState(({ company }) => company.currency);
  const { annualRevenueCents: cents = null, revenueMonthCount } = account;
  if (!maySeeRevenue) return null;

  return (
    <Figure
      name="Annual revenue"
      value={cents === null ? 'Not known' : formatWholeMoney(cents, currency)}
      note={isEstimate(revenueMonthCount) ? 'Estimate' : null}
      isHeadline
    />
  );
}
