import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';
import { radius, space } from '../../common/tokens.ts';
import { TOUCH_TARGET, usePalette } from './theme.ts';

interface SearchFieldProps {
  label: string;
  /** Says what can be searched for. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
}

export function SearchField({ label, ...input }: SearchFieldProps): ReactNode {
  const palette = usePalette();
  const colors = { backgroundColor: palette.surface, borderColor: palette.borderStrong };

  return (
    <View style={[styles.field, colors]}>
      <Search color={palette.textMuted} size={20} />
      <TextInput
        aria-label={label}
        inputMode="search"
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        placeholderTextColor={palette.textMuted}
        style={[styles.input, { color: palette.text }]}
        {...input}
      />
      {input.value !== '' && (
        <Pressable
          role="button"
          aria-label="Clear search"
          onPress={() => input.onChangeText('')}
          style={({ pressed }) => [styles.clear, pressed && styles.pressed]}
        >
          <X color={palette.textMuted} size={20} />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, padding: space.sm, fontSize: 16 },
  clear: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.7 },
});
