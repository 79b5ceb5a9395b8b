import type { TaxLocation, TaxSums, UseTaxTotals } from '@tracking/domain/schemas/use-tax';
import type { ReactNode } from 'react';
import type { Column, TableLayout } from '../../ui/data-table.tsx';
import { Money } from '../../ui/money.tsx';
import { Muted } from '../../ui/muted.tsx';
import { placeName } from '../../ui/place-name.ts';
import { AmountNote, WithDetail, rateCell } from './cells.tsx';
import { PayButton } from './pay-button.tsx';
import { PlaceCell } from './place-cell.tsx';
import { moneyColumn, reportLayout } from './report-layout.tsx';
import { SumLabel } from './sums.tsx';

interface TaxColumnOptions {
  year: number;
  totals: UseTaxTotals | undefined;
  /** Some of the tax is on assets without a purchase date. */
  hasUndated: boolean;
}

/** The figures of a location, or of a subtotal. */
export function taxColumns({ year, totals, hasUndated }: TaxColumnOptions): {
  details: Column<TaxSums>[];
  result: Column<TaxSums>;
} {
  return {
    details: [
      moneyColumn('Taxable cost', 'taxableCostCents', totals),
      moneyColumn(`Tax, bought ${year}`, 'thisYearCents', totals),
      moneyColumn('Tax, bought earlier', 'earlierCents', totals),
      ...(hasUndated ? [moneyColumn('Tax, undated', 'undatedCents', totals)] : []),
    ],
    result: { ...moneyColumn('Use tax', 'useTaxCents', totals), cell: taxOf },
  };
}

export function unpaidLocationTable(
  options: TaxColumnOptions,
  onPay: (location: TaxLocation) => void,
): TableLayout<TaxLocation> {
  const { totals } = options;
  const { details, result } = taxColumns(options);
  return reportLayout<TaxLocation>('Use tax', {
    first: {
      header: 'Location',
      cell: (place) => <PlaceCell place={place} />,
      total: totals && <SumLabel of={totals}>Total</SumLabel>,
    },
    details: [{ header: 'Rate', isFigure: true, cell: ratesOf }, ...details],
    result,
    action: (location) => (
      <PayButton
        name={placeName(location)}
        isPaid={location.stillUnpaidCount === 0}
        onClick={() => onPay(location)}
      />
    ),
  });
}

export function noTaxDueIn(year: number): { title: string; description: string } {
  return {
    title: 'No use tax is due',
    description: `No asset that was held in ${year} has unpaid use tax.`,
  };
}

/** Where assets were bought under different rates, each rate is shown with the cost that it taxes. */
function ratesOf(location: TaxLocation): ReactNode {
  if (location.byRate.length < 2) return rateCell(location);
  return location.byRate.map((sums) => (
    <div key={sums.useTaxRate}>
      {rateCell(sums)}{' '}
      <Muted>
        on <Money cents={sums.taxableCostCents} />
      </Muted>
    </div>
  ));
}

function taxOf(sums: TaxSums): ReactNode {
  const { useTaxCents, stillUnpaidCents } = sums;
  const hasPaidSinceFiling = sums.stillUnpaidCount < sums.assetCount;
  return (
    <WithDetail
      detail={hasPaidSinceFiling && <AmountNote cents={stillUnpaidCents} words="still unpaid" />}
    >
      <SumLabel of={sums}>
        <Money cents={useTaxCents} />
      </SumLabel>
    </WithDetail>
  );
}
