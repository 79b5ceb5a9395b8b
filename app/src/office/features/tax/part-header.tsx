import { Box, Group, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './tax.module.css';

interface PartHeaderProps {
  title: string;
  description: ReactNode;
  /** The part's buttons. */
  children?: ReactNode;
}

export function PartHeader({ title, description, children }: PartHeaderProps): ReactNode {
  return (
    <Group align="flex-start" gap="sm" className={classes.partHeader}>
      <Box flex="1 1 24rem" miw={0}>
        <Title order={2}>{title}</Title>
        <Text size="sm" c="dimmed" maw="48rem" mt={2}>
          {description}
        </Text>
      </Box>
      {children}
    </Group>
  );
}
