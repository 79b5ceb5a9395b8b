import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/list-row.tsx';
import { placeName } from '../locations/site-words.ts';
import { AssetPicture } from '../photos/asset-picture.tsx';
import { AssetBadges } from './asset-badges.tsx';

interface AssetRowProps {
  asset: AssetWithStatus;
  /** Where it is assigned, for a list whose heading already says some or all of that. */
  place?: string | null;
  dense?: boolean;
}

export function AssetRow({
  asset,
  place = placeName(asset.accountName, asset.locationName),
  dense,
}: AssetRowProps): ReactNode {
  const router = useRouter();
  return (
    <ListRow
      title={asset.name}
      detail={asset.code}
      subtitle={place}
      dense={dense}
      picture={<AssetPicture asset={asset} />}
      onPress={() => router.navigate(`/asset/${asset.id}`)}
    >
      <AssetBadges asset={asset} />
    </ListRow>
  );
}
