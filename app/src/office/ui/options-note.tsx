import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

/** A line under a dropdown's options, such as "Nothing matches." Renders nothing without one. */
export function OptionsNote({ note }: { note: string | null }): ReactNode {
  if (note === null) return null;
  return (
    <Text role="status" size="xs" c="dimmed" px={10} py={6}>
      {note}
    </Text>
  );
}
