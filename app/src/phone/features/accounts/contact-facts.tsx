import { phoneUrl } from '@tracking/domain/phone-number';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { useDevice } from '../../device/device-context.ts';
import { Button } from '../../ui/button.tsx';
import { Figure } from '../../ui/figure.tsx';
import { useRoomForWords } from '../../ui/use-room-for-words.ts';

interface Contact {
  contactName: string | null;
  phone: string | null;
}

export function ContactFacts({ contact }: { contact: Contact }): ReactNode {
  const { contactName, phone } = contact;
  const room = useRoomForWords(96);
  if (!contactName && !phone) return null;

  return (
    <View style={styles.contact}>
      {contactName ? (
        <View style={room}>
          <Figure name="Contact" value={contactName} />
        </View>
      ) : null}
      {phone ? <PhoneNumber phone={phone} /> : null}
    </View>
  );
}

function PhoneNumber({ phone }: { phone: string }): ReactNode {
  const { dial } = useDevice();
  const url = phoneUrl(phone);
  if (url === null) return <Figure name="Phone" value={phone} />;
  return (
    <Button label={`Call ${phone}`} icon={Phone} variant="secondary" onPress={() => dial(url)} />
  );
}

const styles = StyleSheet.create({
  contact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: space.sm,
  },
});
