import { useDisclosure } from '@mantine/hooks';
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
import { TextButton } from '../../ui/text-button.tsx';
import { LazyDocumentsFact } from '../attachments/lazy-attachments.tsx';
import { AgreementDialog } from './agreement-dialog.tsx';
import { AgreementEnd } from './agreement-end.tsx';

/** For an account with no agreement, only a button to add one. */
export function AccountAgreement({ account }: { account: Account }): ReactNode {
  const { member } = useIdentity();
  const [isEditing, editing] = useDisclosure();
  const hasAgreement = AGREEMENT_FIELDS.some((field) => (account[field] ?? null) !== null);
  const button = can(member, 'editAccounts') && (
    <TextButton onClick={editing.open}>
      {hasAgreement ? 'Change agreement' : 'Add agreement'}
    </TextButton>
  );

  return (
    <>
      {hasAgreement ? <AgreementPanel account={account} action={button} /> : button}
      {isEditing && <AgreementDialog account={account} onClose={editing.close} />}
    </>
  );
}

function AgreementPanel({ account, action }: { account: Account; action: ReactNode }): ReactNode {
  const { agreementNumber, agreementStartsOn, agreementEndsOn, monthlyMinimumCents } = account;
  return (
    <Panel title="Agreement" action={action}>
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
