import { createContext, use, type ReactNode, type RefCallback } from 'react';
import { StyleSheet, View, type ViewInstance, type ViewStyle } from 'react-native';
import { radius, space } from '../../common/tokens.ts';
import { Text } from './text.tsx';
import { TOUCH_TARGET, usePalette } from './theme.ts';

export interface FieldProps {
  label: string;
  /** Gives way to the error. */
  hint?: string;
  error?: string;
}

/** Each field that shows an error hands its view to this, so that its form can scroll there. */
export const MarkedFieldContext = createContext<RefCallback<ViewInstance> | null>(null);

/** The words around a control. The control itself carries the label for screen readers. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const palette = usePalette();
  const markedFieldRef = use(MarkedFieldContext);
  return (
    <View
      ref={error === undefined ? null : markedFieldRef}
      collapsable={false}
      style={styles.field}
    >
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text variant="small" role="alert" color={palette.status.red.strong}>
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="small" muted>
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The outlined box of a control. */
export function useFieldBox(error: string | undefined): ViewStyle {
  const palette = usePalette();
  return {
    ...styles.box,
    backgroundColor: palette.surface,
    borderColor: error === undefined ? palette.borderStrong : palette.status.red.strong,
  };
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: { minHeight: TOUCH_TARGET, padding: space.md, borderWidth: 1, borderRadius: radius.md },
});
