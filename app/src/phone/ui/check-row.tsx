import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { IconRow } from './icon-row.tsx';
import { usePalette } from './theme.ts';

interface CheckRowProps {
  title: string;
  subtitle: string;
  isChecked: boolean;
  onToggle: () => void;
}

/** A list row that is one large check box. */
export function CheckRow({ title, subtitle, isChecked, onToggle }: CheckRowProps): ReactNode {
  const { borderStrong, accent } = usePalette();
  return (
    <IconRow
      icon={isChecked ? SquareCheck : Square}
      iconColor={isChecked ? accent : borderStrong}
      title={title}
      subtitle={subtitle}
      spokenLabel={`${title}, ${subtitle}`}
      isChecked={isChecked}
      onPress={onToggle}
    />
  );
}
