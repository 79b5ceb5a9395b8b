import { Anchor } from '@mantine/core';
import { phoneUrl } from '@tracking/domain/phone-number';
import type { ReactNode } from 'react';
import { Fact } from './facts.tsx';

interface Contact {
  contactName: string | null;
  phone: string | null;
  email: string | null;
}

/** Only what is known of the contact. */
export function ContactFacts({ contact }: { contact: Contact }): ReactNode {
  const { contactName, phone, email } = contact;
  const url = phone && phoneUrl(phone);
  return (
    <>
      {contactName && <Fact label="Contact">{contactName}</Fact>}
      {phone && (
        <Fact label="Phone">
          {url ? (
            <Anchor inherit href={url}>
              {phone}
            </Anchor>
          ) : (
            phone
          )}
        </Fact>
      )}
      {email && <Fact label="E-mail">{email}</Fact>}
    </>
  );
}
