import { countByAction, describeCounts } from '@tracking/domain/receipts';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import type { NewReceiptLine } from '@tracking/domain/schemas/receipt';
import type { Instant } from '@tracking/domain/time';
import SignatureIcon from 'lucide-react-native/icons/signature';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../../common/tokens.ts';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { readHandovers } from '../../store/receipts/read-handovers.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';
import { SignatureSheet } from './signature-sheet.tsx';

interface SignatureOfferProps {
  site: NamedLocation;
  since: Instant;
}

/** Offers a receipt for what has changed hands at a customer's site. Otherwise it shows nothing. */
export function SignatureOffer({ site, since }: SignatureOfferProps): ReactNode {
  const { surface } = usePalette();
  const [isSigning, setIsSigning] = useState(false);
  const { data } = useLocalQuery(['handovers', site.id, since], (session) =>
    readHandovers(session, site.id, since),
  );
  if (site.accountId === null || data === undefined) return null;

  const { unsigned, receipts } = data;
  const latest = receipts.at(-1);
  return (
    <>
      {latest && unsigned.length === 0 && (
        <Notice
          tone="green"
          title={`Signed by ${latest.signerName}`}
          message={describeCounts(countByAction(latest.lines))}
        />
      )}
      {unsigned.length > 0 && (
        <View style={[styles.offer, { backgroundColor: surface }]}>
          <Text variant="label" style={styles.words}>
            {describeUnsigned(unsigned)}
          </Text>
          <Button
            label="Get signature"
            icon={SignatureIcon}
            variant="secondary"
            onPress={() => setIsSigning(true)}
          />
        </View>
      )}
      {isSigning && (
        <SignatureSheet site={site} lines={unsigned} onClose={() => setIsSigning(false)} />
      )}
    </>
  );
}

export function describeUnsigned(lines: NewReceiptLine[]): string {
  return `To sign: ${describeCounts(countByAction(lines))}`;
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingLeft: space.lg,
    borderRadius: radius.md,
  },
  words: { flexGrow: 1, flexBasis: 80 },
});
