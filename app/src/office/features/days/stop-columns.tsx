import { Stack } from '@mantine/core';
import { dayCountSchema, type DayCount, type Stop } from '@tracking/domain/schemas/day';
import type { ReactNode } from 'react';
import type { Column, TableLayout } from '../../ui/data-table.tsx';
import { Muted } from '../../ui/muted.tsx';
import { PlaceLinks } from '../../ui/record-links.tsx';
import { COUNT_LABELS, describeHours, namesCounted } from './day-words.ts';
import { StackedFigures } from './stacked-figures.tsx';

export function stopTable(timeZone: string): TableLayout<Stop> {
  return {
    label: 'Stops',
    columns: [
      { header: 'Time', width: 168, cell: (stop) => describeHours(stop, timeZone) },
      { header: 'Stop', cell: placeOf },
      ...dayCountSchema.options.map(countColumn),
    ],
    narrowColumns: [
      {
        header: 'Stop',
        cell: (stop) => (
          <Stack gap={2}>
            <div>{placeOf(stop)}</div>
            <Muted>{describeHours(stop, timeZone)}</Muted>
            <StackedFigures columns={namesCounted(stop).map(countColumn)} row={stop} />
          </Stack>
        ),
      },
    ],
  };
}

function countColumn(name: DayCount): Column<Stop> {
  return {
    header: COUNT_LABELS[name],
    width: 88,
    isFigure: true,
    cell: ({ counts }) => (counts[name] > 0 ? counts[name].toLocaleString() : <Muted>0</Muted>),
  };
}

function placeOf({ locationId, locationName, accountId, accountName }: Stop): ReactNode {
  if (locationId === null || locationName === null) return <Muted>At no known location</Muted>;
  return <PlaceLinks place={{ locationId, locationName, accountId, accountName }} />;
}
