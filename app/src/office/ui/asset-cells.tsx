import type { Asset } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import classes from './cells.module.css';
import { assetPath } from './paths.ts';
import { QuietLink } from './record-links.tsx';

export function codeOf({ code }: Pick<Asset, 'code'>): ReactNode {
  return <div className={classes.code}>{code}</div>;
}

export function nameOf({ id, name }: Pick<Asset, 'id' | 'name'>): ReactNode {
  return (
    <div className={classes.name}>
      <QuietLink href={assetPath(id)}>{name}</QuietLink>
    </div>
  );
}
