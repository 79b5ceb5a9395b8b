import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { space } from '../../common/tokens.ts';
import { Text } from './text.tsx';
import { TOUCH_TARGET, usePalette } from './theme.ts';

/** Keeps what is seldom read out of the way until its title is tapped. */
export function FoldedSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const { surface, surfaceMuted, border, textMuted } = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const Chevron = isOpen ? ChevronUp : ChevronDown;

  return (
    <>
      <Pressable
        role="button"
        aria-label={title}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={({ pressed }) => [
          styles.row,
          { backgroundColor: pressed ? surfaceMuted : surface, borderColor: border },
        ]}
      >
        <Text style={styles.title}>{title}</Text>
        <Chevron color={textMuted} size={20} />
      </Pressable>
      {isOpen && children}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  title: { flex: 1 },
});
