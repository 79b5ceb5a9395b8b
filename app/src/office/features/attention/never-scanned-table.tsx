import { Button, Text } from '@mantine/core';
import type { UnscannedLocation } from '@tracking/domain/schemas/attention';
import type { ReactNode } from 'react';
import { hrefOf } from '../../store/use-url-state.ts';
import type { Column } from '../../ui/data-table.tsx';
import { Link } from '../../ui/link.tsx';
import { Muted } from '../../ui/muted.tsx';
import { ASSET_LIST_PATH } from '../../ui/paths.ts';
import { PlaceLinks } from '../../ui/record-links.tsx';
import { TallyValue } from './cells.tsx';
import { GroupTable } from './group-table.tsx';

const FIGURE = { width: 128, isFigure: true };

const COLUMNS: Column<UnscannedLocation>[] = [
  {
    header: 'Location',
    cell: (location) => (
      <Text inherit fw={500}>
        <PlaceLinks place={location} />
      </Text>
    ),
  },
  { header: 'Route', width: '18%', cell: ({ route }) => route ?? <Muted>None</Muted> },
  {
    header: 'Scanned',
    ...FIGURE,
    cell: ({ scannedCount, assetCount }) =>
      `${scannedCount.toLocaleString()} of ${assetCount.toLocaleString()}`,
  },
  { header: 'To scan', ...FIGURE, cell: ({ count }) => count.toLocaleString() },
  { header: 'Value to scan', ...FIGURE, cell: (location) => <TallyValue tally={location} /> },
];

export function NeverScannedTable(): ReactNode {
  return (
    <GroupTable
      label="Locations to visit"
      route="/attention/never-scanned"
      columns={COLUMNS}
      fixes={({ locationId }) => (
        <Button
          component={Link}
          href={hrefOf(ASSET_LIST_PATH, { locationId, scanned: 'false' })}
          variant="default"
          size="xs"
        >
          Show assets to scan
        </Button>
      )}
      fixesWidth={184}
      whenEmpty="No location is waiting for a first scan."
    />
  );
}
