import { CloseButton, Group, Stack, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { Problem } from '../../ui/problem.tsx';
import classes from './map-page.module.css';

interface MapCardProps {
  title: string;
  onClose?: () => void;
  children: ReactNode;
}

/** A message or a question in the map's corner. The map stays usable around it. */
export function MapCard({ title, onClose, children }: MapCardProps): ReactNode {
  return (
    <Stack component="section" aria-label={title} gap="sm" className={classes.card}>
      <Group justify="space-between" align="flex-start" wrap="nowrap">
        <Title order={2} fz="md" miw={0}>
          {title}
        </Title>
        {onClose && <CloseButton size={24} iconSize={16} onClick={onClose} />}
      </Group>
      {children}
    </Stack>
  );
}

interface NotLoadedProps {
  thing: 'asset' | 'location';
  /** Null while the record is still on its way. */
  error: Error | null;
  onClose: () => void;
}

export function NotLoaded({ thing, error, onClose }: NotLoadedProps): ReactNode {
  if (error === null) return null;
  return (
    <MapCard title={`This ${thing} did not load`} onClose={onClose}>
      <Problem message={failureOf(error).message} />
    </MapCard>
  );
}
