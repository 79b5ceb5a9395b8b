import { Button, Group, Text } from '@mantine/core';
import type { PaidAsset, Settlement } from '@tracking/domain/schemas/tax-balance';
import type { ReactNode } from 'react';
import { hrefOf } from '../../store/use-url-state.ts';
import type { TableLayout } from '../../ui/data-table.tsx';
import { Money } from '../../ui/money.tsx';
import { Muted } from '../../ui/muted.tsx';
import { PlaceLinks } from '../../ui/record-links.tsx';
import { assetCell, assetName, dateCell, rateCell, RowsLink, WithDetail } from './cells.tsx';
import { reportLayout } from './report-layout.tsx';

export interface PaymentActions {
  onUndo: (asset: PaidAsset) => void;
  onSettle: (asset: PaidAsset) => void;
  onTakeBack: (asset: PaidAsset, settlement: Settlement) => void;
}

interface PaymentTableOptions {
  year: number;
  /** Of all rows, unless the list is filtered. */
  totals: { owedCents: number; paidCents: number } | undefined;
  /** Left out for a member who may only look. */
  actions: PaymentActions | undefined;
}

export function paymentTable({
  year,
  totals,
  actions,
}: PaymentTableOptions): TableLayout<PaidAsset> {
  return reportLayout<PaidAsset>('Payments', {
    first: { header: 'Asset', cell: assetCell, total: totals && 'Total' },
    details: [
      { header: 'Location', cell: (asset) => <PlaceLinks place={asset} /> },
      { header: 'Paid', cell: (asset) => paidOnOf(asset, year) },
      { header: 'Cost', isFigure: true, cell: costOf },
      { header: 'Rate', isFigure: true, cell: rateOf },
      {
        header: 'Owed',
        isFigure: true,
        cell: (asset) => owedOn(asset, year),
        total: totals && <Money cents={totals.owedCents} />,
      },
    ],
    result: {
      header: 'Amount paid',
      isFigure: true,
      cell: (asset) => amountsOf(asset, actions),
      total: totals && <Money cents={totals.paidCents} />,
    },
    action: actions && ((asset) => buttonsOf(asset, year, actions)),
  });
}

function paidOnOf({ paidOn, year: recordedFor, code }: PaidAsset, year: number): ReactNode {
  const href = hrefOf('/tax', { year: String(recordedFor), part: 'payments', q: code });
  const elsewhere = recordedFor !== year && (
    <RowsLink href={href}>In the report for {recordedFor}</RowsLink>
  );
  return <WithDetail detail={elsewhere}>{paidOn ? dateCell(paidOn) : 'To the vendor'}</WithDetail>;
}

function costOf({ paidOn, costCents, costNowCents }: PaidAsset): ReactNode {
  const isCorrected = paidOn !== null && costNowCents !== costCents;
  return (
    <WithDetail
      detail={
        isCorrected && (
          <>
            Now <Money cents={costNowCents} />
          </>
        )
      }
    >
      <Money cents={costCents} />
    </WithDetail>
  );
}

function rateOf(asset: PaidAsset): ReactNode {
  const { paidOn, useTaxRate, rateNow } = asset;
  if (paidOn === null) return null;
  const now = rateNow !== useTaxRate && <>Now {rateCell({ useTaxRate: rateNow })}</>;
  return <WithDetail detail={now}>{rateCell(asset)}</WithDetail>;
}

function owedOn({ owedCents, reportedCents, isMistake }: PaidAsset, year: number): ReactNode {
  const differs = reportedCents !== null && reportedCents !== owedCents;
  const reported = differs && (
    <>
      <Money cents={reportedCents} /> in {year}’s figures
    </>
  );
  return (
    <WithDetail detail={isMistake ? 'Entered by mistake' : reported}>
      <Money cents={owedCents} />
    </WithDetail>
  );
}

function amountsOf(asset: PaidAsset, actions: PaymentActions | undefined): ReactNode {
  const { paidOn, amountCents, settlements, unpaidCents } = asset;
  if (paidOn === null) return <Muted>On the invoice</Muted>;

  return (
    <>
      <Money cents={amountCents} />
      {settlements.map((settlement) => (
        <div key={settlement.id}>
          <WithDetail
            detail={
              <>
                {settlement.amountCents > 0 ? 'Paid' : 'Refunded'} {dateCell(settlement.paidOn)}
              </>
            }
          >
            <Money cents={settlement.amountCents} />
          </WithDetail>
          {actions && (
            <Button
              variant="subtle"
              size="compact-xs"
              aria-label={`Take back the settlement: ${assetName(asset)}`}
              onClick={() => actions.onTakeBack(asset, settlement)}
              data-screen-only
            >
              Take back
            </Button>
          )}
        </div>
      ))}
      {unpaidCents !== 0 && (
        <Text size="xs" fw={600}>
          <Money cents={Math.abs(unpaidCents)} /> {unpaidCents > 0 ? 'short' : 'overpaid'}
        </Text>
      )}
    </>
  );
}

function buttonsOf(
  asset: PaidAsset,
  year: number,
  { onSettle, onUndo }: PaymentActions,
): ReactNode {
  function button(label: string, onClick: (asset: PaidAsset) => void): ReactNode {
    return (
      <Button
        variant="default"
        size="compact-xs"
        aria-label={`${label}: ${assetName(asset)}`}
        onClick={() => onClick(asset)}
      >
        {label}
      </Button>
    );
  }

  return (
    <Group gap="xs" justify="flex-end" wrap="nowrap">
      {asset.unpaidCents !== 0 && button('Settle', onSettle)}
      {asset.year === year && button('Undo', onUndo)}
    </Group>
  );
}
