import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../common/tokens.ts';
import { BaseButton, type BaseButtonProps } from './base-button.tsx';
import { cameraColors, usePalette } from './theme.ts';

interface ButtonProps extends BaseButtonProps {
  /** `overlay` is for use on top of the camera's picture. */
  variant?: 'primary' | 'secondary' | 'plain' | 'destructive' | 'overlay';
  large?: boolean;
  /** Takes its share of a `ButtonRow`. */
  grows?: boolean;
}

export function Button({ variant = 'primary', large, grows, ...button }: ButtonProps): ReactNode {
  const palette = usePalette();
  const { backgroundColor, color } = {
    primary: { backgroundColor: palette.accent, color: palette.onAccent },
    secondary: { backgroundColor: palette.accentSoft, color: palette.accent },
    plain: { backgroundColor: 'transparent', color: palette.accent },
    destructive: { backgroundColor: palette.status.red.strong, color: palette.onAccent },
    overlay: { backgroundColor: cameraColors.control, color: cameraColors.text },
  }[variant];

  return (
    <BaseButton
      {...button}
      color={color}
      textVariant="strong"
      style={[styles.button, { backgroundColor }, large && styles.large, grows && styles.grows]}
    />
  );
}

/** Buttons side by side. They stack when large text or a narrow phone leaves no room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
  large: { minHeight: 56 },
  grows: { flexGrow: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
