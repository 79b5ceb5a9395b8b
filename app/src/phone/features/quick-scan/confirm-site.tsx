import { isGoodFix } from '@tracking/domain/distance';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { NewScan } from '@tracking/domain/schemas/scan';
import { isReassignedSinceLastScan } from '@tracking/domain/tracking';
import type { ReactNode } from 'react';
import { useSession } from '../../hooks/use-session.ts';
import { recordFollowUp } from '../../store/follow-up.ts';
import { Button } from '../../ui/button.tsx';
import { placeName } from '../../ui/place-name.ts';
import { Text } from '../../ui/text.tsx';
import { useRowSave } from '../scanner/use-row-save.tsx';

/** Whether the scan had a good fix, and its asset is unconfirmed only for want of a pin. */
export function couldSetPin(asset: AssetWithStatus, scan: NewScan): boolean {
  const isCurrent = asset.lastScanId === scan.clientId && !isReassignedSinceLastScan(asset);
  return isCurrent && asset.reason === 'notConfirmed' && isGoodFix(scan.accuracyM);
}

/** A quick scan beside another location's pin sets none. The member's word does. */
export function ConfirmSite({ asset, scan }: { asset: AssetWithStatus; scan: NewScan }): ReactNode {
  const session = useSession();
  const { save, isBusy, failure } = useRowSave();

  function confirm(): void {
    const decision = { kind: 'confirm', shownLocationId: asset.locationId } as const;
    save(() => recordFollowUp(session, { asset, scanId: scan.clientId }, decision));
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
