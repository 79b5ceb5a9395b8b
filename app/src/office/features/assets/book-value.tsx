import { Button } from '@mantine/core';
import { bookValueOn, isDepreciable } from '@tracking/domain/depreciation';
import { can } from '@tracking/domain/permissions';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { useState, type ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { useToday } from '../../store/use-today.ts';
import { Money } from '../../ui/money.tsx';
import { AssetFormDialog } from './asset-form-dialog.tsx';
import { Detail } from './detail.tsx';
import { describeLackingFigures } from './lacking-figures.ts';

/** A live asset's book value today, or what it takes to work one out. */
export function BookValue({ asset }: { asset: AssetWithStatus }): ReactNode {
  const today = useToday();
  if (!isDepreciable(asset)) return <UnknownBookValue asset={asset} />;
  return <Money cents={bookValueOn(asset, today)} />;
}

function UnknownBookValue({ asset }: { asset: AssetWithStatus }): ReactNode {
  const { member } = useIdentity();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Money cents={null} />
      <Detail>{describeLackingFigures(asset)}</Detail>
      {can(member, 'editAssets') && (
        <Button variant="default" size="xs" mt="sm" onClick={() => setIsEditing(true)}>
          Add figures
        </Button>
      )}
      {isEditing && <AssetFormDialog asset={asset} onClose={() => setIsEditing(false)} />}
    </>
  );
}
