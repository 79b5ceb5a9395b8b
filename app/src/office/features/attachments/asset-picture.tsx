import type { Asset } from '@tracking/domain/schemas/asset';
import type { Category } from '@tracking/domain/schemas/category';
import type { ReactNode } from 'react';
import { ICONS } from '../categories/category-icons.ts';
import classes from './attachments.module.css';
import { BlobImage } from './blob-image.tsx';
import { usePicture } from './use-picture.ts';

interface AssetPictureProps {
  asset: Pick<Asset, 'pictureId' | 'category'>;
  /** Undefined until they are in. */
  categories: Category[] | undefined;
  size: number;
}

/** The asset's first photo, or else its category's icon. It stands beside the asset's name. */
export function AssetPicture({ asset, categories, size }: AssetPictureProps): ReactNode {
  const category = categories?.find(({ name }) => name === asset.category);
  const { Icon } = ICONS[category?.icon ?? 'box'];
  const icon = <Icon size={size / 2} strokeWidth={1.75} />;

  return (
    <div className={classes.frame} style={{ width: size, height: size }}>
      {asset.pictureId === null ? icon : <Thumbnail id={asset.pictureId} fallback={icon} />}
    </div>
  );
}

function Thumbnail({ id, fallback }: { id: string; fallback: ReactNode }): ReactNode {
  const { data: photo } = usePicture(id, 'thumbnail');
  return photo ? <BlobImage blob={photo} alt="" /> : fallback;
}
