import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../common/tokens.ts';
import { Text } from './text.tsx';
import { usePalette } from './theme.ts';

/** A band across a detail screen, lined up with the list rows around it. */
export function Section({ children }: { children: ReactNode }): ReactNode {
  const palette = usePalette();
  const colors = { backgroundColor: palette.surface, borderColor: palette.border };
  return <View style={[styles.section, colors]}>{children}</View>;
}

export function SectionHeading({ children }: { children: string }): ReactNode {
  return (
    <Text variant="label" muted role="heading" style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md, padding: space.lg, borderBottomWidth: StyleSheet.hairlineWidth },
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.sm },
});
