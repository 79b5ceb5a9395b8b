import { Anchor, Group, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Link } from './link.tsx';

interface PageHeaderProps {
  title: string;
  description?: ReactNode;
  /** The list or record that this page belongs under. */
  parent?: { label: string; href: string };
  /** Stands before the title. */
  picture?: ReactNode;
  /** The page's own buttons. */
  children?: ReactNode;
}

/** Names the page, and the browser's tab with it. Each page has one. */
export function PageHeader({
  title,
  description,
  parent,
  picture,
  children,
}: PageHeaderProps): ReactNode {
  useDocumentTitle(`${title} · Asset Tracking`);

  return (
    <Group justify="space-between" mb="lg">
      <Group wrap="nowrap" miw={0}>
        {picture}
        <hgroup style={{ minWidth: 0 }}>
          {parent && (
            <Text size="sm" mb={2}>
              <Anchor component={Link} href={parent.href} inherit>
                {parent.label}
              </Anchor>
            </Text>
          )}
          <Title order={1}>{title}</Title>
          {description && (
            <Text c="dimmed" mt="xs">
              {description}
            </Text>
          )}
        </hgroup>
      </Group>
      {children && <Group gap="sm">{children}</Group>}
    </Group>
  );
}
