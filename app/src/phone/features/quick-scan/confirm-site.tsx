import type { CapturedScan } from '@tracking/domain/captured-scan';
import { isGoodFix } from '@tracking/domain/distance';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { isReassignedSinceLastScan } from '@tracking/domain/tracking';
import type { ReactNode } from 'react';
import { useSession } from '../../hooks/use-session.ts';
import { recordFollowUp } from '../../store/follow-up.ts';
import { Button } from '../../ui/button.tsx';
import { Text } from '../../ui/text.tsx';
import { placeName } from '../locations/site-words.ts';
import { useRowSave } from '../scanner/use-row-save.tsx';

/** Whether the scan had a good fix, and its asset is unconfirmed only because a pin is missing. */
export function couldSetPin(asset: AssetWithStatus, scan: CapturedScan): boolean {
  const isCurrent = asset.lastScanId === scan.id && !isReassignedSinceLastScan(asset);
  return isCurrent && asset.reason === 'notConfirmed' && isGoodFix(scan.accuracyM);
}

/** A quick scan beside another location's pin sets none, until the member confirms the site. */
export function ConfirmSite({
  asset,
  scan,
}: {
  asset: AssetWithStatus;
  scan: CapturedScan;
}): ReactNode {
  const session = useSession();
  const { save, isBusy, failure } = useRowSave();

  function confirm(): void {
    const decision = { kind: 'confirm', shownLocationId: asset.locationId } as const;
    save(() => recordFollowUp(session, { asset, scanId: scan.id }, decision));
  }

  return (
    <>
      <Text variant="small" muted>
        Its location has no pin yet, and you scanned it beside another one.
      </Text>
      {failure}
      <Button
        label={`I am at ${placeName(asset.accountName, asset.locationName)}`}
        variant="secondary"
        busy={isBusy}
        onPress={confirm}
      />
    </>
  );
}
