import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../common/tokens.ts';
import { Text } from './text.tsx';

export function Fact({ name, value }: { name: string; value: string }): ReactNode {
  return (
    <View accessible aria-label={`${name}: ${value}`} style={styles.fact}>
      <Text muted style={styles.name}>
        {name}
      </Text>
      <Text style={styles.value}>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: space.lg },
  name: { maxWidth: '55%' },
  value: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
