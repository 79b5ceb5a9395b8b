import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AssetTotals } from '../../store/cache/browse-accounts.ts';
import { Fact } from '../../ui/fact.tsx';
import { Text } from '../../ui/text.tsx';
import { useValueWords } from './use-value-words.ts';

export function ValueFact({ name, totals }: { name: string; totals: AssetTotals }): ReactNode {
  const value = useValueWords(totals);
  if (value === null) return null;

  return (
    <View>
      <Fact name={name} value={value.amount} />
      {value.gap !== null && (
        <Text variant="small" muted style={styles.gap}>
          {value.gap}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ gap: { textAlign: 'right' } });
