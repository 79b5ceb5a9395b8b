import { Anchor } from '@mantine/core';
import { describeDeletion } from '@tracking/domain/delete-reasons';
import { formatDistance, isGoodFix, type DistanceUnit } from '@tracking/domain/distance';
import type { AssetEvidence, AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Instant } from '@tracking/domain/time';
import { lastScanOf, offSiteSpotOf } from '@tracking/domain/whereabouts';
import type { ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { hrefOf } from '../../store/use-url-state.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { FactNote, Fact, Facts } from '../../ui/facts.tsx';
import { LightTag } from '../../ui/light.tsx';
import { Link } from '../../ui/link.tsx';
import { Panel } from '../../ui/panel.tsx';
import { PlaceLinks } from '../../ui/record-links.tsx';
import { TimeAgo } from '../../ui/time-ago.tsx';
import { SeenElsewhere } from '../history/seen-elsewhere.tsx';
import { ServiceDueFact } from '../service/service-due-fact.tsx';
import { DisposalFacts } from './disposal-facts.tsx';
import { explainLight } from './explain-light.ts';

/** The asset's assigned location, and what its latest scans reported. */
export function AssetStatus({ asset }: { asset: AssetWithStatus }): ReactNode {
  const { company } = useIdentity();
  const { data: evidence } = useApiQuery('/assets/:id/evidence', { id: asset.id });
  const { deleteReason, disposedOn, lastScannedAt, notFoundAt, working } = asset;

  const mapLink = (
    <Anchor component={Link} href={hrefOf('/map', { assetId: asset.id })} size="sm">
      Show on the map
    </Anchor>
  );

  return (
    <Panel title="Status" action={deleteReason === null && mapLink}>
      <Facts>
        {deleteReason === null ? (
          <Fact label="Light">
            <LightTag asset={asset} />
            <FactNote>{explainLight(asset.reason, company)}</FactNote>
          </Fact>
        ) : (
          <Fact label="Deleted">
            {describeDeletion(deleteReason)}
            {disposedOn && ` on ${formatCalendarDate(disposedOn)}`}
          </Fact>
        )}
        <DisposalFacts asset={asset} />
        <Fact label="Assigned to">
          <PlaceLinks place={asset} />
        </Fact>
        <Fact label="Last seen">
          {lastScannedAt ? <Report at={lastScannedAt} reporter={evidence?.lastSeen} /> : 'Never'}
          {lastScannedAt && <LastSeenPlace asset={asset} />}
        </Fact>
        {notFoundAt && (
          <Fact label="Not found">
            <Report at={notFoundAt} reporter={evidence?.notFound} />
          </Fact>
        )}
        <Fact label="Condition">{working ? 'Working' : 'Non-working'}</Fact>
        <ServiceDueFact asset={asset} />
      </Facts>
    </Panel>
  );
}

interface ReportProps {
  at: Instant;
  reporter: AssetEvidence['lastSeen'] | undefined;
}

function Report({ at, reporter }: ReportProps): ReactNode {
  return (
    <>
      <TimeAgo instant={at} />
      {reporter?.memberName && ` by ${reporter.memberName}`}
      {reporter?.note && `: “${reporter.note}”`}
    </>
  );
}

function LastSeenPlace({ asset }: { asset: AssetWithStatus }): ReactNode {
  const { distanceUnit } = useIdentity().company;
  const { data: whereabouts } = useApiQuery('/assets/:id/last-seen', { id: asset.id });
  // The light treats a move or a new tag as 0 m away, so show the measured distance.
  const distanceM = whereabouts?.offSiteM ?? asset.distanceM;

  return (
    <>
      {whereabouts && (
        <SeenElsewhere
          label="At"
          seenAt={whereabouts.seenAt}
          spot={offSiteSpotOf({ ...lastScanOf(asset), ...whereabouts })}
        />
      )}
      <FactNote>{describeDistance({ ...asset, distanceM }, distanceUnit)}</FactNote>
    </>
  );
}

function describeDistance(
  { lastLat, lastAccuracyM, distanceM }: AssetWithStatus,
  unit: DistanceUnit,
): string {
  if (lastLat === null) return 'With no position';
  if (distanceM === null) return 'Its location has no pin to measure from';
  const distance = `${formatDistance(distanceM, unit)} from where it is assigned`;
  return isGoodFix(lastAccuracyM) ? distance : `${distance}, with low accuracy`;
}
