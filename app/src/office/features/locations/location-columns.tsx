import { wholeAddress } from '@tracking/domain/address';
import { Group, Stack, Text } from '@mantine/core';
import { totalOfLights } from '@tracking/domain/light';
import { STORAGE } from '@tracking/domain/place-name';
import { STATUS_NAMES } from '@tracking/domain/status-names';
import type { CountedLocation } from '@tracking/domain/schemas/location';
import { statusSchema } from '@tracking/domain/schemas/tracking';
import type { ReactNode } from 'react';
import type { Column, TableLayout } from '../../ui/data-table.tsx';
import { LightCount } from '../../ui/light-count.tsx';
import { Muted } from '../../ui/muted.tsx';
import { accountPath, locationPath } from '../../ui/paths.ts';
import { QuietLink } from '../../ui/record-links.tsx';
import { Tag } from '../../ui/tag.tsx';

const ACCOUNT: Column<CountedLocation> = { header: 'Account', sort: 'account', cell: accountOf };

const LIGHTS = statusSchema.options.map((status): Column<CountedLocation> => ({
  header: STATUS_NAMES[status],
  sort: status,
  width: 76,
  isFigure: true,
  cell: ({ id, counts }) => (
    <LightCount filter={{ locationId: id }} counts={counts} status={status} />
  ),
}));

export function locationTable({
  showsAccount,
}: {
  showsAccount: boolean;
}): TableLayout<CountedLocation> {
  return {
    label: 'Locations',
    defaultSort: showsAccount ? 'account' : 'name',
    columns: [
      { header: 'Location', sort: 'name', cell: nameOf },
      ...(showsAccount ? [ACCOUNT] : []),
      { header: 'Address', cell: (location) => <Muted>{wholeAddress(location)}</Muted> },
      { header: 'Route', sort: 'route', width: '17%', cell: ({ route }) => <Muted>{route}</Muted> },
      { header: 'Assets', sort: 'assets', width: 76, isFigure: true, cell: totalOf },
      ...LIGHTS,
    ],
    narrowColumns: [
      {
        header: 'Location',
        sort: 'name',
        cell: (location) => (
          <Stack gap={2}>
            {nameOf(location)}
            {showsAccount && <div>{accountOf(location)}</div>}
            <Muted>{wholeAddress(location)}</Muted>
          </Stack>
        ),
      },
      { header: 'Assets', sort: 'assets', width: 130, isFigure: true, cell: lightsOf },
    ],
  };
}

function nameOf({ id, name, isVehicle, lat, active }: CountedLocation): ReactNode {
  return (
    <Group gap="0 8px">
      <Text inherit fw={500} miw={0}>
        <QuietLink href={locationPath(id)}>{name}</QuietLink>
      </Text>
      {isVehicle && <Tag>Vehicle</Tag>}
      {!isVehicle && lat === null && <Tag>No pin</Tag>}
      {!active && <Tag>Deactivated</Tag>}
    </Group>
  );
}

function accountOf({ accountId, accountName }: CountedLocation): ReactNode {
  if (accountId === null) return <Muted>{STORAGE}</Muted>;
  return <QuietLink href={accountPath(accountId)}>{accountName}</QuietLink>;
}

function totalOf({ counts }: CountedLocation): string {
  return totalOfLights(counts).toLocaleString();
}

function lightsOf({ id, counts }: CountedLocation): ReactNode {
  const shown = statusSchema.options.filter((status) => counts[status] > 0);
  if (shown.length === 0) return <Muted>None</Muted>;
  return (
    <Group gap={4} justify="flex-end">
      {shown.map((status) => (
        <LightCount key={status} filter={{ locationId: id }} counts={counts} status={status} />
      ))}
    </Group>
  );
}
