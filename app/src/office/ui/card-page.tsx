import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './card-page.module.css';
import { Logo } from './logo.tsx';

/** The frame of a page outside the shell, such as sign-in. */
export function CardPage({ children }: { children: ReactNode }): ReactNode {
  return (
    <div className={classes.page}>
      <Group component="header" gap="sm">
        <Logo />
        <Text fw={600} size="lg">
          Asset Tracking
        </Text>
      </Group>
      <main className={classes.card}>{children}</main>
    </div>
  );
}
