import { Group, Text } from '@mantine/core';
import CircleAlert from 'lucide-react/icons/circle-alert';
import type { ReactNode } from 'react';

interface ProblemProps {
  message: string | undefined;
  /** A link to where more is said. */
  children?: ReactNode;
}

/** An inline error, such as a form's `root` error. Renders nothing without a message. */
export function Problem({ message, children }: ProblemProps): ReactNode {
  if (message === undefined) return null;
  return (
    <Group
      role="alert"
      gap="sm"
      wrap="nowrap"
      px="md"
      py="sm"
      bdrs="sm"
      bg="var(--red-soft)"
      c="var(--red)"
    >
      <CircleAlert size={16} />
      <Text size="sm" flex={1}>
        {message}
      </Text>
      {children}
    </Group>
  );
}
