import { Center, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useConfirmation } from '../../store/confirmation.ts';

/** Always rendered: a screen reader announces changes only in a live region that already exists. */
export function Confirmation(): ReactNode {
  const { message } = useConfirmation();
  return (
    <Center
      component="section"
      aria-label="Confirmation"
      aria-live="polite"
      data-screen-only
      pos="fixed"
      inset="auto 16px 64px"
      style={{ zIndex: 'var(--mantine-z-index-overlay)', pointerEvents: 'none' }}
    >
      {message && (
        <Text
          miw={0}
          size="sm"
          fw={500}
          px="lg"
          py="sm"
          bdrs="md"
          bg="var(--text)"
          c="var(--surface)"
        >
          {message}
        </Text>
      )}
    </Center>
  );
}
