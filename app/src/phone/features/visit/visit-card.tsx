import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { formatTimeAgo } from '../../../common/format-time.ts';
import { space } from '../../../common/tokens.ts';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { useCan, useSession } from '../../hooks/use-session.ts';
import { findAssetById } from '../../store/cache/browse-assets.ts';
import { recordFollowUp } from '../../store/follow-up.ts';
import { fixOf, type Decision, type FaultReport } from '../../store/record-scan.ts';
import { markUnscannedNonWorking } from '../../store/visit/mark-unscanned.ts';
import type { Visit } from '../../store/visit/open-visit.ts';
import { Button } from '../../ui/button.tsx';
import { Fact } from '../../ui/fact.tsx';
import { Notice } from '../../ui/notice.tsx';
import { cameraColors } from '../../ui/theme.ts';
import { placeName } from '../locations/site-words.ts';
import { AssetPicture } from '../photos/asset-picture.tsx';
import { FaultPhotos } from '../photos/fault-photos.tsx';
import { savedCodesOf } from '../quick-scan/saved-codes.ts';
import { AssetActions } from '../scan/asset-actions.tsx';
import { Card } from '../scan/card.tsx';
import { VerdictBanner } from '../scan/verdict-banner.tsx';
import { DUPLICATE_MS } from '../scanner/ignored-codes.ts';
import { useOutcomes } from '../scanner/use-outcomes.ts';
import { useRowSave } from '../scanner/use-row-save.tsx';
import { DueBadge } from '../service/due-badge.tsx';
import { FaultNotice } from '../service/fault-notice.tsx';
import { useIsDue } from '../service/use-is-due.ts';
import { useServiceSave } from '../service/use-service-save.tsx';
import type { SavedSwap } from '../swap/scanned-asset.ts';
import { SwapButton } from '../swap/swap-button.tsx';

export interface VisitRow {
  assetId: string;
  /** Null when this phone has not read the asset's sticker during the visit. */
  scanId: string | null;
}

interface VisitCardProps {
  visit: Visit;
  row: VisitRow;
  onClose: () => void;
}

/** The card that a row opens. It has no Confirm, since only a sticker can confirm an asset. */
export function VisitCard(props: VisitCardProps): ReactNode {
  const { assetId } = props.row;
  const { data: asset } = useLocalQuery(['visitCard', assetId], (session) =>
    findAssetById(session, assetId),
  );
  return (
    <>
      <Pressable
        accessible={false}
        onPress={props.onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      {asset && <LoadedCard asset={asset} {...props} />}
    </>
  );
}

function LoadedCard({
  asset,
  visit,
  row: { scanId },
  onClose,
}: VisitCardProps & { asset: AssetWithStatus }): ReactNode {
  const session = useSession();
  const canMove = useCan('moveAssets');
  const stored = useOutcomes(scanId === null ? [] : [scanId]).data?.[0];
  const isLocated = stored !== undefined && stored.sendStatus !== 'locating';
  const { save, failure } = useRowSave(onClose);
  const service = useServiceSave(onClose);
  const isDue = useIsDue(asset);
  const { lastScannedAt } = asset;

  function followUp(decision: Decision): void {
    if (scanId !== null) save(() => recordFollowUp(session, { asset, scanId }, decision));
  }

  function markNonWorking(report: FaultReport): void {
    if (scanId === null) save(() => markUnscannedNonWorking(session, { asset, visit }, report));
    else followUp({ kind: 'quick', working: false, ...report });
  }

  function finishSwap({ codes }: SavedSwap): void {
    for (const code of codes) savedCodesOf(session, visit).add(code, DUPLICATE_MS);
    onClose();
  }

  const swapButton = stored && (
    <SwapButton
      broken={{ asset, reading: stored.scan, fix: fixOf(stored.scan) }}
      visitedLocationId={visit.locationId}
      isLocating={!isLocated}
      onSwapped={finishSwap}
    />
  );

  const actions = (
    <>
      <AssetActions
        asset={asset}
        origin={isLocated ? { position: stored.scan, isOnVisit: true } : null}
        canMove={canMove && scanId !== null}
        swapButton={swapButton}
        failure={failure ?? service.failure}
        onMove={followUp}
        onMarkNonWorking={markNonWorking}
        onLogService={service.save}
      />
      <Button label="Back to visit" large onPress={onClose} />
    </>
  );

  return (
    <Card
      title={asset.name}
      code={asset.code}
      picture={<AssetPicture asset={asset} size="card" />}
      actions={actions}
      onClose={onClose}
    >
      {/* Last month's "In place" would read as a claim about today. */}
      {scanId !== null && <VerdictBanner light={asset} />}
      <FaultNotice asset={asset} />
      {isDue && <DueBadge />}
      <View style={styles.facts}>
        <Fact name="Assigned to" value={placeName(asset.accountName, asset.locationName)} />
        {asset.serial !== null && <Fact name="Serial" value={asset.serial} />}
        <Fact
          name="Last seen"
          value={lastScannedAt ? formatTimeAgo(lastScannedAt, session.device.clock.now()) : 'Never'}
        />
      </View>
      <FaultPhotos asset={asset} />
      {scanId === null && (
        <Notice
          tone="neutral"
          title="You have not scanned it on this visit"
          message="Only its sticker can confirm that it is here. Marked non-working without a scan, its light is yellow."
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: cameraColors.background, opacity: 0.5 },
  facts: { gap: space.xs },
});
