import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

/** Secondary text in a line or cell. */
export function Muted({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text span inherit c="dimmed">
      {children}
    </Text>
  );
}
