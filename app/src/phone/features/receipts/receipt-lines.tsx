import { RECEIPT_ACTIONS } from '@tracking/domain/receipts';
import type { NewReceiptLine } from '@tracking/domain/schemas/receipt';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';

interface ReceiptLinesProps {
  lines: NewReceiptLine[];
  terms: string | null;
  /** Goes above the machines, and scrolls with them. */
  children: ReactNode;
}

/** What the signer agrees to. Nothing in it is cut short. */
export function ReceiptLines({ lines, terms, children }: ReceiptLinesProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <View style={styles.header}>{children}</View>
      {RECEIPT_ACTIONS.map(({ action, label }) => (
        <Group key={action} label={label} lines={lines.filter((line) => line.action === action)} />
      ))}
      {terms !== null && (
        <>
          <Heading words="Loan terms" />
          <Text variant="small">{terms}</Text>
        </>
      )}
    </ScrollView>
  );
}

function Group({ label, lines }: { label: string; lines: NewReceiptLine[] }): ReactNode {
  const { border } = usePalette();
  if (lines.length === 0) return null;

  return (
    <>
      <Heading words={`${label} (${lines.length.toLocaleString()})`} />
      {lines.map(({ assetId, name, code, serial }) => (
        <View key={assetId} accessible style={[styles.line, { borderColor: border }]}>
          <Text variant="strong">{name}</Text>
          <Text variant="small" muted>
            {code} · {serial === null ? 'No serial' : `Serial ${serial}`}
          </Text>
        </View>
      ))}
    </>
  );
}

function Heading({ words }: { words: string }): ReactNode {
  return (
    <Text variant="label" muted role="heading" style={styles.heading}>
      {words}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { gap: space.sm },
  heading: { paddingTop: space.lg, paddingBottom: space.xs },
  line: { paddingVertical: space.sm, borderTopWidth: StyleSheet.hairlineWidth },
});
