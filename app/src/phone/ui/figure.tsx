import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../common/tokens.ts';
import { Text } from './text.tsx';

interface FigureProps {
  name: string;
  value: string;
  /** Qualifies the value. */
  note?: string | null;
  isHeadline?: boolean;
}

/** A value under its name, for a `FigureGrid`. */
export function Figure({ name, value, note, isHeadline }: FigureProps): ReactNode {
  const spoken = note ? `${name}: ${value}, ${note}` : `${name}: ${value}`;
  return (
    <View accessible aria-label={spoken} style={styles.figure}>
      <Text variant="small" muted>
        {name}
      </Text>
      <Text variant={isHeadline ? 'title' : 'body'}>{value}</Text>
      {note ? (
        <Text variant="small" muted>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

/** Two columns. A figure too wide for one takes a line of its own. */
export function FigureGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  figure: { minWidth: '49%', maxWidth: '100%', paddingRight: space.md },
});
