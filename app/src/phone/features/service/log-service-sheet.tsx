import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { ServiceSheet } from './service-sheet.tsx';
import { useServiceSave } from './use-service-save.tsx';

interface LogServiceSheetProps {
  asset: AssetWithStatus;
  onClose: () => void;
}

/** The sheet for a screen that has no scan to save with the record. */
export function LogServiceSheet({ asset, onClose }: LogServiceSheetProps): ReactNode {
  const { save, failure } = useServiceSave(onClose);
  return <ServiceSheet asset={asset} failure={failure} onSave={save} onCancel={onClose} />;
}
