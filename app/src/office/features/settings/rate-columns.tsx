import { Checkbox } from '@mantine/core';
import type { LocationRate } from '@tracking/domain/schemas/use-tax-rates';
import type { ReactNode } from 'react';
import type { Column, TableLayout } from '../../ui/data-table.tsx';
import { Muted } from '../../ui/muted.tsx';
import { PlaceLinks } from '../../ui/record-links.tsx';
import { Tag } from '../../ui/tag.tsx';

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

export function rateTable(
  rowsOfPage: LocationRate[],
  selected: Set<string>,
  onSelect: (ids: Set<string>) => void,
): TableLayout<LocationRate> {
  function boxFor(rows: LocationRate[], label: string): ReactNode {
    const ids = new Set(rows.map(({ id }) => id));
    const isChecked = ids.size > 0 && ids.isSubsetOf(selected);
    return (
      <Checkbox
        aria-label={label}
        size="xs"
        radius={4}
        mt={2}
        checked={isChecked}
        indeterminate={!isChecked && !ids.isDisjointFrom(selected)}
        onChange={() => onSelect(isChecked ? selected.difference(ids) : selected.union(ids))}
      />
    );
  }

  const boxes: Column<LocationRate> = {
    header: 'Select',
    width: 32,
    headerContent: boxFor(rowsOfPage, 'Select this page'),
    cell: (row) => boxFor([row], `Select ${row.accountName ?? 'Storage'} · ${row.name}`),
  };
  return {
    label: 'Use-tax rates',
    columns: [
      boxes,
      { header: 'Location', cell: placeOf },
      { header: 'Address', cell: addressOf },
      RATE,
    ],
    narrowColumns: [
      boxes,
      {
        header: 'Location',
        cell: (row) => (
          <>
            <div>{placeOf(row)}</div>
            {addressOf(row)}
          </>
        ),
      },
      RATE,
    ],
  };
}

function placeOf(location: LocationRate): ReactNode {
  return (
    <>
      <PlaceLinks place={{ ...location, locationId: location.id, locationName: location.name }} />{' '}
      {!location.active && <Tag>Deactivated</Tag>}
    </>
  );
}

function addressOf({ address }: LocationRate): ReactNode {
  return <Muted>{address}</Muted>;
}
