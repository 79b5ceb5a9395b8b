import { Box, Button, Center, Loader, Stack, Text, ThemeIcon, Title } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import CloudAlert from 'lucide-react/icons/cloud-alert';
import SearchX from 'lucide-react/icons/search-x';
import type { ReactNode } from 'react';
import { failureOf } from '../../common/api-failure.ts';
import { Link } from './link.tsx';
import { RefreshButton } from './refresh-button.tsx';

export function Loading(): ReactNode {
  return (
    <Center py={96} role="status" aria-label="Loading">
      <Loader size="sm" color="var(--border-strong)" />
    </Center>
  );
}

interface EmptyProps {
  icon: LucideIcon;
  title: string;
  description: string;
  /** The next step, where there is one. */
  children?: ReactNode;
}

export function Empty({ icon: Icon, title, description, children }: EmptyProps): ReactNode {
  return (
    <Stack align="center" gap="xs" maw={400} mx="auto" py={64}>
      <ThemeIcon variant="default" size={40} radius="md" c="dimmed" mb="md">
        <Icon size={20} />
      </ThemeIcon>
      <Title order={2}>{title}</Title>
      <Text c="dimmed" ta="center" style={{ textWrap: 'balance' }}>
        {description}
      </Text>
      <Box mt="lg" maw="100%">
        {children}
      </Box>
    </Stack>
  );
}

/** `things` is what the list holds, such as "assets". */
export function NoMatch({ things, clearHref }: { things: string; clearHref: string }): ReactNode {
  return (
    <Empty
      icon={SearchX}
      title={`No ${things} match`}
      description="Check the spelling, or use fewer filters."
    >
      <Button component={Link} href={clearHref} variant="default">
        Show all {things}
      </Button>
    </Empty>
  );
}

export function Failed({ title, error }: { title: string; error: Error }): ReactNode {
  return (
    <div role="alert" data-load-failed>
      <Empty icon={CloudAlert} title={title} description={failureOf(error).message}>
        <RefreshButton label="Retry" />
      </Empty>
    </div>
  );
}
