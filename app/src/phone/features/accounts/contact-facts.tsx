import { phoneUrl } from '@tracking/domain/phone-number';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useDevice } from '../../device/device-context.ts';
import { Button } from '../../ui/button.tsx';
import { Fact } from '../../ui/fact.tsx';

interface Contact {
  contactName: string | null;
  phone: string | null;
}

export function ContactFacts({ contact }: { contact: Contact }): ReactNode {
  const { contactName, phone } = contact;
  return (
    <>
      {contactName ? <Fact name="Contact" value={contactName} /> : null}
      {phone ? <PhoneNumber phone={phone} /> : null}
    </>
  );
}

function PhoneNumber({ phone }: { phone: string }): ReactNode {
  const { dial } = useDevice();
  const url = phoneUrl(phone);
  if (url === null) return <Fact name="Phone" value={phone} />;
  return (
    <Button label={`Call ${phone}`} icon={Phone} variant="secondary" onPress={() => dial(url)} />
  );
}
