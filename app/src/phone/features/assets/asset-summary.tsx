import { formatMoney } from '@tracking/domain/money';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { countOf } from '@tracking/domain/text';
import type { Instant } from '@tracking/domain/time';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { formatTimeAgo } from '../../../common/format-time.ts';
import { useDevice } from '../../device/device-context.ts';
import { useExactTime } from '../../hooks/use-exact-time.ts';
import { useCan, useSessionState } from '../../hooks/use-session.ts';
import { Figure, FigureGrid } from '../../ui/figure.tsx';
import { LinkRow } from '../../ui/link-row.tsx';
import { Notes } from '../../ui/notes.tsx';
import { RecordHeading } from '../../ui/record-heading.tsx';
import { Section, SectionHeading } from '../../ui/section.tsx';
import { placeName } from '../locations/site-words.ts';
import { AssetPicture } from '../photos/asset-picture.tsx';
import { RecordPhotos } from '../photos/record-photos.tsx';
import { VerdictBanner } from '../scan/verdict-banner.tsx';
import { DueBadge } from '../service/due-badge.tsx';
import { FaultNotice } from '../service/fault-notice.tsx';
import { useIsDue } from '../service/use-is-due.ts';
import { ExtraFigures } from './extra-figures.tsx';
import { LastSeenElsewhere } from './last-seen.tsx';

const UNKNOWN = 'Not known';

/** All that the phone's own copy says of an asset, so all of it shows offline. */
export function AssetSummary({ asset }: { asset: AssetWithStatus }): ReactNode {
  const router = useRouter();
  const isDue = useIsDue(asset);
  return (
    <>
      <Section>
        <RecordHeading
          picture={<AssetPicture asset={asset} size="card" />}
          title={asset.name}
          lines={[asset.code]}
        />
        <FaultNotice asset={asset} />
        <VerdictBanner light={asset} />
        {isDue && <DueBadge />}
      </Section>
      <LinkRow
        name="Assigned to"
        value={placeName(asset.accountName, asset.locationName)}
        onPress={() => router.navigate(`/location/${asset.locationId}`)}
      />
      <Section>
        <FigureGrid>
          <When name="Last seen" instant={asset.lastScannedAt} />
          {asset.notFoundAt !== null && <When name="Not found" instant={asset.notFoundAt} />}
          {asset.lastMaintainedAt ? (
            <When name="Last maintained" instant={asset.lastMaintainedAt} />
          ) : null}
          {asset.serviceDueOn !== null && (
            <Figure
              name={isDue ? 'Maintenance was due' : 'Next maintenance'}
              value={formatCalendarDate(asset.serviceDueOn)}
            />
          )}
        </FigureGrid>
        <LastSeenElsewhere asset={asset} />
      </Section>
      <RecordPhotos of={{ assetId: asset.id }} fault={asset.fault} />
      <SectionHeading>Details</SectionHeading>
      <Details asset={asset} />
    </>
  );
}

function When({ name, instant }: { name: string; instant: Instant | null }): ReactNode {
  const { clock } = useDevice();
  const exactTime = useExactTime();
  if (instant === null) return <Figure name={name} value="Never" />;
  return (
    <Figure name={name} value={formatTimeAgo(instant, clock.now())} note={exactTime(instant)} />
  );
}

function Details({ asset }: { asset: AssetWithStatus }): ReactNode {
  const maySeeCost = useCan('seeCost');
  const currency = useSessionState(({ company }) => company.currency);
  const { purchaseDate, usefulLifeYears: life, costCents = null, salvageCents = 0 } = asset;

  return (
    <Section>
      <FigureGrid>
        {asset.make ? <Figure name="Make" value={asset.make} /> : null}
        {asset.model ? <Figure name="Model" value={asset.model} /> : null}
        {asset.serial !== null && <Figure name="Serial" value={asset.serial} />}
        {asset.category !== null && <Figure name="Category" value={asset.category} />}
        <Figure
          name="Purchased"
          value={purchaseDate === null ? UNKNOWN : formatCalendarDate(purchaseDate)}
        />
        <Figure name="Useful life" value={life === null ? UNKNOWN : countOf(life, 'year')} />
        {maySeeCost && (
          <Figure
            name="Cost"
            value={costCents === null ? UNKNOWN : formatMoney(costCents, currency)}
          />
        )}
        {salvageCents > 0 && (
          <Figure name="Salvage value" value={formatMoney(salvageCents, currency)} />
        )}
        {asset.warrantyEndsOn ? (
          <Figure name="Warranty end" value={formatCalendarDate(asset.warrantyEndsOn)} />
        ) : null}
        <ExtraFigures recordType="asset" record={asset} />
      </FigureGrid>
      <Notes notes={asset.notes} />
    </Section>
  );
}
