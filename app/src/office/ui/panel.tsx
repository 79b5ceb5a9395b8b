import { Group, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './sections.module.css';

interface PanelProps {
  title: string;
  /** A link or a button beside the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function Panel({ title, action, children }: PanelProps): ReactNode {
  return (
    <section aria-label={title} className={classes.panel}>
      <Group justify="space-between" mb="md">
        <Title order={2}>{title}</Title>
        {action}
      </Group>
      {children}
    </section>
  );
}
