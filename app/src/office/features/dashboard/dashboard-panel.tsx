import { Anchor, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from '../../ui/link.tsx';
import { Panel } from '../../ui/panel.tsx';
import { QuietLink } from '../../ui/record-links.tsx';

interface DashboardPanelProps {
  title: string;
  /** The answer to the panel's question, in a sentence. */
  answer: ReactNode;
  /** The full list, of which the panel shows the top. */
  list: { things: string; href: string };
  children?: ReactNode;
}

export function DashboardPanel({ title, answer, list, children }: DashboardPanelProps): ReactNode {
  const action = (
    <Anchor component={Link} href={list.href} size="sm" aria-label={`See all ${list.things}`}>
      See all
    </Anchor>
  );
  return (
    <Panel title={title} action={action}>
      <Text size="sm" c="dimmed" mt={-8} mb="xs">
        <QuietLink href={list.href}>{answer}</QuietLink>
      </Text>
      {children}
    </Panel>
  );
}
