import { Group, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';

interface PageHeaderProps {
  title: string;
  description?: string;
  /** The page's own buttons. */
  children?: ReactNode;
}

/** Names the page, and the browser's tab with it. Each page has one. */
export function PageHeader({ title, description, children }: PageHeaderProps): ReactNode {
  useDocumentTitle(`${title} · Asset Tracking`);

  return (
    <Group justify="space-between" mb="lg">
      <hgroup style={{ minWidth: 0 }}>
        <Title order={1}>{title}</Title>
        {description && (
          <Text c="dimmed" mt="xs">
            {description}
          </Text>
        )}
      </hgroup>
      {children && <Group gap="sm">{children}</Group>}
    </Group>
  );
}
