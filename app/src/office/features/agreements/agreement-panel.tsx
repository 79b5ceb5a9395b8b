import { Button } from '@mantine/core';
import { AGREEMENT_FIELDS } from '@tracking/domain/agreement';
import { can } from '@tracking/domain/permissions';
import type { Account } from '@tracking/domain/schemas/account';
import type { ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { Fact, Facts } from '../../ui/facts.tsx';
import { Money } from '../../ui/money.tsx';
import { Muted } from '../../ui/muted.tsx';
import { Panel } from '../../ui/panel.tsx';
import { LazyDocumentsFact } from '../attachments/lazy-attachments.tsx';
import { AgreementEnd } from './agreement-end.tsx';

export function hasAgreement(account: Account): boolean {
  return AGREEMENT_FIELDS.some((field) => (account[field] ?? null) !== null);
}

interface AgreementPanelProps {
  account: Account;
  onEdit: () => void;
}

export function AgreementPanel({ account, onEdit }: AgreementPanelProps): ReactNode {
  const { member } = useIdentity();
  const { agreementNumber, agreementStartsOn, agreementEndsOn, monthlyMinimumCents } = account;
  const editButton = can(member, 'editAccounts') && (
    <Button variant="default" size="xs" onClick={onEdit}>
      Change agreement
    </Button>
  );

  return (
    <Panel title="Agreement" action={editButton}>
      <Facts>
        {agreementNumber && <Fact label="Number">{agreementNumber}</Fact>}
        {agreementStartsOn && <Fact label="Starts">{formatCalendarDate(agreementStartsOn)}</Fact>}
        <Fact label="Ends">
          {agreementEndsOn ? <AgreementEnd endsOn={agreementEndsOn} /> : <Muted>No end date</Muted>}
        </Fact>
        {typeof monthlyMinimumCents === 'number' && (
          <Fact label="Monthly minimum">
            <Money cents={monthlyMinimumCents} />
          </Fact>
        )}
        <LazyDocumentsFact owner={{ accountId: account.id }} />
      </Facts>
    </Panel>
  );
}
