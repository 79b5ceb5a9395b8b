import { Group, Stack, Text, Title } from '@mantine/core';
import type { RoutePerson, RouteReport } from '@tracking/domain/schemas/delivery-route';
import type { ReactNode } from 'react';
import { DataTable, type Column } from '../../ui/data-table.tsx';
import { Muted } from '../../ui/muted.tsx';
import { QuietLink } from '../../ui/record-links.tsx';
import { Tag } from '../../ui/tag.tsx';
import { TimeAgo } from '../../ui/time-ago.tsx';
import { daysHref } from '../days/day-paths.ts';

/** Everyone who has scanned, with or without a route. Nothing at all until someone has. */
export function PeopleTable({ report }: { report: RouteReport }): ReactNode {
  const people = report.people.filter(({ lastScannedAt }) => lastScannedAt !== null);
  if (people.length === 0) return null;

  function routesOf({ id }: RoutePerson): ReactNode {
    const names = report.items.filter(({ driverId }) => driverId === id).map(({ name }) => name);
    return names.length > 0 ? names.join(', ') : <Muted>None</Muted>;
  }

  const columns: Column<RoutePerson>[] = [
    { header: 'Person', width: '30%', cell: nameOf },
    { header: 'Routes', cell: routesOf },
    {
      header: 'Last scan',
      width: 112,
      isFigure: true,
      cell: ({ lastScannedAt }) => lastScannedAt && <TimeAgo instant={lastScannedAt} />,
    },
  ];

  return (
    <Stack gap="md" mt="xl">
      <Stack component="hgroup" gap={2}>
        <Title order={2}>People</Title>
        <Text size="sm" c="dimmed">
          Open a name for that person’s days, stop by stop.
        </Text>
      </Stack>
      <DataTable label="People" columns={columns} narrowColumns={columns} rows={people} />
    </Stack>
  );
}

function nameOf({ id, name, active }: RoutePerson): ReactNode {
  return (
    <Group gap="2px 8px" fw={500}>
      <QuietLink href={daysHref(id)}>{name}</QuietLink>
      {!active && <Tag>Deactivated</Tag>}
    </Group>
  );
}
