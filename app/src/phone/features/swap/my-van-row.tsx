import { useState, type ReactNode } from 'react';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { useCan } from '../../hooks/use-session.ts';
import { readMyVan } from '../../store/my-van.ts';
import { LinkRow } from '../../ui/link-row.tsx';
import { VanPicker } from './van-picker.tsx';

/** Shown once a swap has asked for the van. */
export function MyVanRow(): ReactNode {
  const canMove = useCan('moveAssets');
  const { data: van } = useLocalQuery(['myVan'], readMyVan);
  const [isPicking, setIsPicking] = useState(false);
  if (!canMove || !van) return null;

  return (
    <>
      <LinkRow name="My van or storage" value={van.name} onPress={() => setIsPicking(true)} />
      {isPicking && <VanPicker onClose={() => setIsPicking(false)} />}
    </>
  );
}
