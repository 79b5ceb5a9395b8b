import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text.tsx';

export function Notes({ notes }: { notes: string | null }): ReactNode {
  if (!notes) return null;
  return (
    <View accessible>
      <Text muted>Notes</Text>
      <Text selectable>{notes}</Text>
    </View>
  );
}
