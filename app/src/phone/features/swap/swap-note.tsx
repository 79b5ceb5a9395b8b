import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { listScannedAssets } from '../../store/cache/read-assets.ts';
import { findSwapOfScan } from '../../store/outbox/swaps.ts';
import type { Session } from '../../store/session.ts';
import { Text } from '../../ui/text.tsx';

/** Says where the broken machine went, if this scan put its replacement in. */
export function SwapNote({ scanId }: { scanId: string }): ReactNode {
  const { data: broken } = useLocalQuery(['takenOut', scanId], (session) =>
    findTakenOut(session, scanId),
  );
  if (!broken) return null;
  return (
    <Text variant="small" muted>
      Replaces {broken.code}, now in {broken.locationName}
    </Text>
  );
}

async function findTakenOut(session: Session, scanId: string): Promise<AssetWithStatus | null> {
  const swap = await findSwapOfScan(session.device.outboxDb, scanId);
  if (swap?.putIn.id !== scanId) return null;
  const assets = await listScannedAssets(session, [swap.takenOut]);
  return assets.find(({ id }) => id === swap.takenOut.assetId) ?? null;
}
