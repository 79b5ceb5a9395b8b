import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { Fact, Facts } from '../../ui/facts.tsx';
import { Money } from '../../ui/money.tsx';
import { Muted } from '../../ui/muted.tsx';
import { Panel } from '../../ui/panel.tsx';
import { ExtraFacts } from '../extra-fields/extra-facts.tsx';
import { ServiceCostFact } from '../service/service-cost.tsx';
import { BookValue } from './book-value.tsx';

const NONE = <Muted>None</Muted>;
const UNKNOWN = <Muted>Unknown</Muted>;

/** The server omits the figures that the member may not see, so they are not shown. */
export function AssetDetails({ asset }: { asset: AssetWithStatus }): ReactNode {
  const { purchaseDate, usefulLifeYears: life, costCents, salvageCents, useTaxPaid } = asset;

  return (
    <Panel title="Details">
      <Facts>
        <Fact label="Category">{asset.category ?? NONE}</Fact>
        {asset.make && <Fact label="Make">{asset.make}</Fact>}
        {asset.model && <Fact label="Model">{asset.model}</Fact>}
        <Fact label="Serial number">{asset.serial ?? NONE}</Fact>
        <Fact label="Purchased">{purchaseDate ? formatCalendarDate(purchaseDate) : UNKNOWN}</Fact>
        {costCents !== undefined && (
          <Fact label="Cost">
            <Money cents={costCents} />
          </Fact>
        )}
        <Fact label="Useful life">{life === null ? UNKNOWN : countOf(life, 'year')}</Fact>
        {salvageCents !== undefined && (
          <Fact label="Salvage value">
            {salvageCents === 0 ? NONE : <Money cents={salvageCents} />}
          </Fact>
        )}
        {costCents !== undefined && asset.deletedAt === null && (
          <Fact label="Book value today">
            <BookValue asset={asset} />
          </Fact>
        )}
        <ServiceCostFact assetId={asset.id} />
        {useTaxPaid !== undefined && (
          <Fact label="Use tax">{useTaxPaid ? 'Paid' : 'Not paid'}</Fact>
        )}
        {asset.warrantyEndsOn && (
          <Fact label="Warranty end">{formatCalendarDate(asset.warrantyEndsOn)}</Fact>
        )}
        <ExtraFacts recordType="asset" record={asset} />
        {asset.notes && <Fact label="Notes">{asset.notes}</Fact>}
      </Facts>
    </Panel>
  );
}
