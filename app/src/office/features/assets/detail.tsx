import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

/** A lesser line under a fact. */
export function Detail({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text inherit c="dimmed" mt={2}>
      {children}
    </Text>
  );
}
