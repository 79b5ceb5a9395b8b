import { RECEIPT_ACTIONS } from '@tracking/domain/receipts';
import type { NewReceiptLine } from '@tracking/domain/schemas/receipt';
import type { ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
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
  const { border } = usePalette();
  const sections = RECEIPT_ACTIONS.flatMap(({ action, label }) => {
    const data = lines.filter((line) => line.action === action);
    return data.length > 0 ? { title: `${label} (${data.length.toLocaleString()})`, data } : [];
  });

  return (
    <SectionList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      stickySectionHeadersEnabled={false}
      sections={sections}
      keyExtractor={({ assetId }) => assetId}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      renderSectionHeader={({ section }) => <Heading words={section.title} />}
      renderItem={({ item: { name, code, serial } }) => (
        <View accessible style={[styles.line, { borderColor: border }]}>
          <Text variant="strong">{name}</Text>
          <Text variant="small" muted>
            {code} · {serial === null ? 'No serial' : `Serial ${serial}`}
          </Text>
        </View>
      )}
      ListFooterComponent={
        terms === null ? undefined : (
          <>
            <Heading words="Loan terms" />
            <Text variant="small">{terms}</Text>
          </>
        )
      }
    />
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
