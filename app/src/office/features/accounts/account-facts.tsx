import type { Account } from '@tracking/domain/schemas/account';
import type { ReactNode } from 'react';
import { ContactFacts } from '../../ui/contact-facts.tsx';
import { Fact, Facts } from '../../ui/facts.tsx';
import { Panel } from '../../ui/panel.tsx';
import { ExtraFacts } from '../extra-fields/extra-facts.tsx';

/** Nothing at all for an account that has no such details. */
export function AccountFacts({ account }: { account: Account }): ReactNode {
  const { contactName, phone, email, notes, extra } = account;
  const details = [contactName, phone, email, notes, ...Object.values(extra)];
  if (details.every((detail) => detail === null)) return null;

  return (
    <Panel title="Details">
      <Facts>
        <ContactFacts contact={account} />
        <ExtraFacts recordType="account" record={account} />
        {notes && <Fact label="Notes">{notes}</Fact>}
      </Facts>
    </Panel>
  );
}
