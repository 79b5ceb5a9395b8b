import { createContext, use, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ViewInstance, type ViewStyle } from 'react-native';
import { radius, space } from '../../common/tokens.ts';
import { Text } from './text.tsx';
import { TOUCH_TARGET, usePalette } from './theme.ts';

export interface FieldProps {
  label: string;
  /** Hidden while there is an error. */
  hint?: string;
  error?: string;
}

/** Tells a form that a field shows an error, so that it can scroll there. Returns the cleanup. */
export type MarkField = (field: ViewInstance) => () => void;

export const MarkedFieldContext = createContext<MarkField | null>(null);

/** The words around a control. The control itself carries the label for screen readers. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const palette = usePalette();
  const view = useRef<ViewInstance>(null);
  const markField = use(MarkedFieldContext);

  useEffect(() => {
    if (error === undefined || view.current === null) return;
    return markField?.(view.current);
  }, [error, markField]);

  return (
    <View ref={view} collapsable={false} style={styles.field}>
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
