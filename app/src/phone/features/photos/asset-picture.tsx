import type { Asset } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { listCategories } from '../../store/cache/read-definitions.ts';
import { readOwnPhotos, type OwnPhotos } from '../../store/photos/own-photos.ts';
import { ICONS } from './category-icons.ts';
import type { PictureOf } from './picture.tsx';
import { Thumbnail } from './thumbnail.tsx';

const SIZES = { row: 48, card: 64 };

interface AssetPictureProps {
  asset: Pick<Asset, 'id' | 'category' | 'pictureId'>;
  size?: keyof typeof SIZES;
}

/** The asset's first photo, over its category's icon. Nothing around it waits for either. */
export function AssetPicture({ asset, size = 'row' }: AssetPictureProps): ReactNode {
  // One read serves every picture on the screen.
  const { data } = useLocalQuery(['asset-pictures'], async (session) => ({
    categories: await listCategories(session),
    own: await readOwnPhotos(session),
  }));
  if (data === undefined) return <Thumbnail photo={null} icon={null} size={SIZES[size]} />;

  const category = data.categories.find(({ name }) => name === asset.category);
  const icon = ICONS[category?.icon ?? 'box'];
  return <Thumbnail photo={pictureOf(asset, data.own)} icon={icon} size={SIZES[size]} />;
}

function pictureOf(
  { id: assetId, pictureId }: AssetPictureProps['asset'],
  { added, removedIds }: OwnPhotos,
): PictureOf | null {
  if (pictureId && !removedIds.includes(pictureId)) {
    return { id: pictureId, isOnPhone: added.some(({ id }) => id === pictureId) };
  }
  const onItsWay = added.find(
    ({ of, sendStatus }) => of.assetId === assetId && ['waiting', 'sent'].includes(sendStatus),
  );
  return onItsWay ? { id: onItsWay.id, isOnPhone: true } : null;
}
