import type { Asset } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { PhotoTiles } from './photo-tiles.tsx';
import { useRecordPhotos } from './use-record-photos.ts';

/** The photos that came with a broken machine's report. Nothing while it works. */
export function FaultPhotos({ asset }: { asset: Asset }): ReactNode {
  if (asset.working || asset.workingSetByScanId === null) return null;
  return <ScanPhotos key={asset.workingSetByScanId} scanId={asset.workingSetByScanId} />;
}

function ScanPhotos({ scanId }: { scanId: string }): ReactNode {
  const { photos } = useRecordPhotos({ scanId });
  return <PhotoTiles photos={photos} />;
}
