import { formatMoney } from '@tracking/domain/money';
import { fullPlaceName } from '@tracking/domain/place-name';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { countOf } from '@tracking/domain/text';
import type { Instant } from '@tracking/domain/time';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { formatTimeAgo } from '../../../common/format-time.ts';
import { space } from '../../../common/tokens.ts';
import { useDevice } from '../../device/device-context.ts';
import { useExactTime } from '../../hooks/use-exact-time.ts';
import { useCan, useSessionState } from '../../hooks/use-session.ts';
import { BadgeRow } from '../../ui/badge.tsx';
import { Fact } from '../../ui/fact.tsx';
import { Light } from '../../ui/light.tsx';
import { LinkRow } from '../../ui/link-row.tsx';
import { Notes } from '../../ui/notes.tsx';
import { Section, SectionHeading } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { AssetPicture } from '../photos/asset-picture.tsx';
import { RecordPhotos } from '../photos/record-photos.tsx';
import { DueBadge } from '../service/due-badge.tsx';
import { FaultNotice } from '../service/fault-notice.tsx';
import { useIsDue } from '../service/use-is-due.ts';
import { NewTaskLink } from '../task-form/new-task-link.tsx';
import { ExtraFacts } from './extra-facts.tsx';
import { LastSeenElsewhere } from './last-seen.tsx';

const UNKNOWN = 'Not known';

/** All that the phone's own copy says of an asset, so all of it shows offline. */
export function AssetSummary({ asset }: { asset: AssetWithStatus }): ReactNode {
  const router = useRouter();
  const isDue = useIsDue(asset);
  return (
    <>
      <Section>
        <View style={styles.heading}>
          <AssetPicture asset={asset} size="card" />
          <Text variant="title" role="heading" style={styles.name}>
            {asset.name}
          </Text>
        </View>
        <FaultNotice asset={asset} />
        <BadgeRow>
          <Light of={asset} />
          {isDue && <DueBadge />}
        </BadgeRow>
      </Section>
      <LinkRow
        name="Assigned to"
        value={fullPlaceName(asset.accountName, asset.locationName)}
        onPress={() => router.navigate(`/location/${asset.locationId}`)}
      />
      <Section>
        <When name="Last seen" instant={asset.lastScannedAt} />
        <LastSeenElsewhere asset={asset} />
        {asset.notFoundAt !== null && <When name="Not found" instant={asset.notFoundAt} />}
        {asset.lastMaintainedAt ? (
          <When name="Last maintained" instant={asset.lastMaintainedAt} />
        ) : null}
        {asset.serviceDueOn !== null && (
          <DatedFact
            name={isDue ? 'Maintenance was due' : 'Next maintenance'}
            words={formatCalendarDate(asset.serviceDueOn)}
          />
        )}
      </Section>
      <NewTaskLink from={{ assetId: asset.id }} />
      <RecordPhotos of={{ assetId: asset.id }} fault={asset.fault} />
      <SectionHeading>Details</SectionHeading>
      <Details asset={asset} />
    </>
  );
}

function When({ name, instant }: { name: string; instant: Instant | null }): ReactNode {
  const { clock } = useDevice();
  const exactTime = useExactTime();
  const words =
    instant === null ? 'Never' : `${formatTimeAgo(instant, clock.now())} · ${exactTime(instant)}`;
  return <DatedFact name={name} words={words} />;
}

function DatedFact({ name, words }: { name: string; words: string }): ReactNode {
  return (
    <View accessible aria-label={`${name}: ${words}`}>
      <Text variant="small" muted>
        {name}
      </Text>
      <Text>{words}</Text>
    </View>
  );
}

function Details({ asset }: { asset: AssetWithStatus }): ReactNode {
  const maySeeCost = useCan('seeCost');
  const currency = useSessionState(({ company }) => company.currency);
  const { purchaseDate, usefulLifeYears: life, costCents = null, salvageCents = 0 } = asset;

  return (
    <Section>
      <Fact name="Code" value={asset.code} />
      {asset.make ? <Fact name="Make" value={asset.make} /> : null}
      {asset.model ? <Fact name="Model" value={asset.model} /> : null}
      {asset.serial !== null && <Fact name="Serial" value={asset.serial} />}
      {asset.category !== null && <Fact name="Category" value={asset.category} />}
      <Fact
        name="Purchased"
        value={purchaseDate === null ? UNKNOWN : formatCalendarDate(purchaseDate)}
      />
      <Fact name="Useful life" value={life === null ? UNKNOWN : countOf(life, 'year')} />
      {maySeeCost && (
        <Fact name="Cost" value={costCents === null ? UNKNOWN : formatMoney(costCents, currency)} />
      )}
      {salvageCents > 0 && (
        <Fact name="Salvage value" value={formatMoney(salvageCents, currency)} />
      )}
      {asset.warrantyEndsOn ? (
        <Fact name="Warranty end" value={formatCalendarDate(asset.warrantyEndsOn)} />
      ) : null}
      <ExtraFacts recordType="asset" record={asset} />
      <Notes notes={asset.notes} />
    </Section>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1 },
});
