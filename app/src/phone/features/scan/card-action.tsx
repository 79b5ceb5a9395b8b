import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { BaseButton, type BaseButtonProps } from '../../ui/base-button.tsx';
import { usePalette } from '../../ui/theme.ts';

interface CardActionProps extends BaseButtonProps {
  /** The machine is waiting for this to be done. */
  isNeeded?: boolean;
}

/** One of a card's lesser actions. It is gray, so that the main button is the one that stands out. */
export function CardAction({ isNeeded = false, ...button }: CardActionProps): ReactNode {
  const palette = usePalette();
  const color = isNeeded ? palette.accent : palette.text;
  const backgroundColor = isNeeded ? palette.accentSoft : palette.surfaceMuted;

  return (
    <BaseButton
      {...button}
      color={color}
      textVariant="label"
      style={[styles.action, { backgroundColor }]}
    />
  );
}

export function CardActionRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, paddingHorizontal: space.xs },
});
