import { Button } from '@mantine/core';
import { bookValueOn, isDepreciable } from '@tracking/domain/depreciation';
import { can } from '@tracking/domain/permissions';
import type { Asset, AssetWithStatus } from '@tracking/domain/schemas/asset';
import { useState, type ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { useToday } from '../../store/use-today.ts';
import { FactNote } from '../../ui/facts.tsx';
import { Money } from '../../ui/money.tsx';
import { AssetFormDialog } from './asset-form-dialog.tsx';

/** An asset's book value today, or which figures are missing to calculate it. */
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
      <FactNote>{describeMissingFigures(asset)}</FactNote>
      {can(member, 'editAssets') && (
        <Button variant="default" size="xs" mt="sm" onClick={() => setIsEditing(true)}>
          Add figures
        </Button>
      )}
      {isEditing && <AssetFormDialog asset={asset} onClose={() => setIsEditing(false)} />}
    </>
  );
}

/** What keeps an asset from being depreciated: "Needs a cost and a useful life." */
export function describeMissingFigures(asset: Asset): string {
  const missing = [];
  if (asset.purchaseDate === null) missing.push('a purchase date');
  if (asset.costCents === null) missing.push('a cost');
  if (asset.usefulLifeYears === null) missing.push('a useful life');
  return `Needs ${new Intl.ListFormat('en-GB').format(missing)}.`;
}
