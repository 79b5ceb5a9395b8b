import type { Asset } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { PhotoTiles } from './photo-tiles.tsx';
import { useRecordPhotos } from './use-record-photos.ts';

/** The photos that came with a broken machine's report. Nothing while it works. */
export function FaultPhotos({ asset }: { asset: Asset }): ReactNode {
  const { working, workingSetByScanId: scanId, fault } = asset;
  if (working || scanId === null) return null;
  return <ScanPhotos key={scanId} scanId={scanId} fault={fault} />;
}

function ScanPhotos({ scanId, fault }: { scanId: string; fault: Asset['fault'] }): ReactNode {
  const { photos } = useRecordPhotos({ scanId }, fault);
  return <PhotoTiles photos={photos} />;
}
