import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text.tsx';

interface NotesProps {
  title?: string;
  notes: string | null;
}

export function Notes({ title = 'Notes', notes }: NotesProps): ReactNode {
  if (!notes) return null;
  return (
    <View accessible>
      <Text variant="small" muted>
        {title}
      </Text>
      <Text selectable>{notes}</Text>
    </View>
  );
}
