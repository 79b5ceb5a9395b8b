import { Group } from '@mantine/core';
import { wholeAddress } from '@tracking/domain/address';
import type { LocationRate } from '@tracking/domain/schemas/use-tax-rates';
import type { ReactNode } from 'react';
import type { Column, TableLayout } from '../../ui/data-table.tsx';
import { Muted } from '../../ui/muted.tsx';
import { PlaceLinks } from '../../ui/record-links.tsx';
import { Tag } from '../../ui/tag.tsx';
import { EditRatesButton, RatesByDate } from '../locations/location-rates.tsx';

const fourDecimals = new Intl.NumberFormat(undefined, {
  style: 'unit',
  unit: 'percent',
  minimumFractionDigits: 4,
});

const RATE: Column<LocationRate> = {
  header: 'Rate',
  width: 96,
  isFigure: true,
  cell: ({ useTaxRate }) =>
    useTaxRate === null ? <Muted>No rate</Muted> : fourDecimals.format(useTaxRate),
};

export const RATE_TABLE: TableLayout<LocationRate> = {
  label: 'Use-tax rates',
  columns: [
    { header: 'Location', cell: placeOf },
    { header: 'Address', cell: addressOf },
    { header: 'Earlier and later rates', width: 320, cell: historyOf },
    RATE,
  ],
  narrowColumns: [
    {
      header: 'Location',
      cell: (row) => (
        <>
          <div>{placeOf(row)}</div>
          {addressOf(row)}
          {historyOf(row)}
        </>
      ),
    },
    RATE,
  ],
};

function placeOf(location: LocationRate): ReactNode {
  return (
    <>
      <PlaceLinks place={{ ...location, locationId: location.id, locationName: location.name }} />{' '}
      {!location.active && <Tag>Deactivated</Tag>}
    </>
  );
}

function addressOf(location: LocationRate): ReactNode {
  return <Muted>{wholeAddress(location)}</Muted>;
}

function historyOf(location: LocationRate): ReactNode {
  if (location.rates.length < 2) return null;
  return (
    <Group gap="0 sm" justify="space-between" align="flex-start">
      <div>
        <RatesByDate rates={location.rates} />
      </div>
      <EditRatesButton location={location} />
    </Group>
  );
}
