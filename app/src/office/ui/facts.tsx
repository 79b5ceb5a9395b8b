import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './sections.module.css';

export function Facts({ children }: { children: ReactNode }): ReactNode {
  return <dl className={classes.facts}>{children}</dl>;
}

export function Fact({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <>
      <dt>{label}</dt>
      <dd>{children}</dd>
    </>
  );
}

/** A line of secondary text under a fact. */
export function FactNote({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text inherit c="dimmed" mt={2}>
      {children}
    </Text>
  );
}
