import type { Asset } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { ICONS } from '../categories/category-icons.ts';
import classes from './attachments.module.css';
import { BlobImage } from './blob-image.tsx';
import { usePicture } from './use-picture.ts';

interface AssetPictureProps {
  asset: Pick<Asset, 'pictureId' | 'category'>;
  size: number;
}

// Or each row of a list would ask for the categories again.
const CATEGORIES_FRESH_MS = 60_000;

/** The asset's first photo, or else its category's icon. It stands beside the asset's name. */
export function AssetPicture({ asset, size }: AssetPictureProps): ReactNode {
  const { data: photo } = usePicture(asset.pictureId, 'thumbnail');
  const categories = useApiQuery('/categories', {
    enabled: asset.category !== null,
    staleTime: CATEGORIES_FRESH_MS,
  });
  const category = categories.data?.items.find(({ name }) => name === asset.category);
  const { Icon } = ICONS[category?.icon ?? 'box'];

  return (
    <div className={classes.frame} style={{ width: size, height: size }}>
      {photo ? <BlobImage blob={photo} alt="" /> : <Icon size={size / 2} strokeWidth={1.75} />}
    </div>
  );
}
