import { Button, Group, Stack, Text } from '@mantine/core';
import type { RouteFigures, RouteReport } from '@tracking/domain/schemas/delivery-route';
import type { ReactNode } from 'react';
import { hrefOf } from '../../store/use-url-state.ts';
import type { Column, TableLayout } from '../../ui/data-table.tsx';
import { Muted } from '../../ui/muted.tsx';
import { ASSET_LIST_PATH } from '../../ui/paths.ts';
import { QuietLink } from '../../ui/record-links.tsx';
import { Tag } from '../../ui/tag.tsx';
import { CountLink } from '../days/count-link.tsx';
import { daysHref } from '../days/day-paths.ts';
import { StackedFigures } from '../days/stacked-figures.tsx';

const FIGURE = { width: 96, isFigure: true };

export function routeTable(
  { people, inTimeSince }: RouteReport,
  onEdit: (route: RouteFigures) => void,
): TableLayout<RouteFigures> {
  const figures = [...STOP_COLUMNS, ...machineColumns(inTimeSince)];

  function driverOf({ driverId }: RouteFigures): ReactNode {
    const driver = people.find(({ id }) => id === driverId);
    if (driver === undefined) return <Muted>No driver</Muted>;
    return (
      <Group gap="2px 8px">
        <QuietLink href={daysHref(driver.id)}>{driver.name}</QuietLink>
        {!driver.active && <Tag status="yellow">Deactivated</Tag>}
      </Group>
    );
  }

  const edit: Column<RouteFigures> = {
    header: 'Edit',
    width: 72,
    isFigure: true,
    cell: (route) => (
      <Button
        variant="default"
        size="compact-xs"
        aria-label={`Edit ${route.name}`}
        onClick={() => onEdit(route)}
      >
        Edit
      </Button>
    ),
  };

  return {
    label: 'Routes',
    columns: [
      { header: 'Route', cell: nameOf },
      { header: 'Driver', cell: driverOf },
      ...figures,
      edit,
    ],
    narrowColumns: [
      {
        header: 'Route',
        cell: (route) => (
          <Stack gap={2}>
            {nameOf(route)}
            {driverOf(route)}
            <StackedFigures columns={figures} row={route} />
          </Stack>
        ),
      },
      edit,
    ],
  };
}

const STOP_COLUMNS: Column<RouteFigures>[] = [
  {
    header: 'Stops',
    ...FIGURE,
    cell: ({ name, stopCount }) => <CountLink count={stopCount} href={stopsHref(name)} />,
  },
  {
    header: 'Due',
    ...FIGURE,
    cell: ({ name, dueCount }) => (
      <CountLink count={dueCount} href={stopsHref(name, { due: 'true' })} />
    ),
  },
  {
    header: 'Visited',
    ...FIGURE,
    cell: ({ name, visitedCount }) => (
      <CountLink count={visitedCount} href={stopsHref(name, { visited: 'true' })} />
    ),
  },
];

function machineColumns(since: string): Column<RouteFigures>[] {
  function shareOf({ name: route, assetCount, inTimeCount }: RouteFigures): ReactNode {
    if (assetCount === 0) return <Muted>No machines</Muted>;
    // Rounded down, so that 100% means every machine.
    const percent = Math.floor((inTimeCount * 100) / assetCount);
    return (
      <QuietLink href={hrefOf(ASSET_LIST_PATH, { route, scannedSince: since })}>
        {(percent / 100).toLocaleString(undefined, { style: 'percent' })}{' '}
        <Muted>of {assetCount.toLocaleString()}</Muted>
      </QuietLink>
    );
  }

  return [
    { header: 'Scanned in time', width: 144, isFigure: true, cell: shareOf },
    {
      header: 'Not in time',
      width: 112,
      isFigure: true,
      cell: ({ name: route, assetCount, inTimeCount }) => (
        <CountLink
          count={assetCount - inTimeCount}
          href={hrefOf(ASSET_LIST_PATH, { route, notScannedSince: since })}
        />
      ),
    },
  ];
}

function nameOf({ name }: RouteFigures): ReactNode {
  return (
    <Text inherit fw={500}>
      <QuietLink href={stopsHref(name)}>{name}</QuietLink>
    </Text>
  );
}

function stopsHref(route: string, filter: Record<string, string> = {}): string {
  return hrefOf('/locations', { route, ...filter });
}
