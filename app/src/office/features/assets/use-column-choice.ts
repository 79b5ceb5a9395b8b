import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { useIdentity } from '../../store/use-identity.ts';
import { useExtraFields } from '../extra-fields/use-extra-fields.ts';
import { optionalColumnsFor, USUAL_COLUMN_IDS } from './asset-columns.tsx';
import type { OptionalColumn } from './field-columns.tsx';

interface ColumnChoice {
  offered: OptionalColumn[];
  shown: OptionalColumn[];
  toggle: (id: string) => void;
  reset: () => void;
}

type IdsByMember = Record<string, string[] | undefined>;

const useChosenIds = create<IdsByMember>()(
  persist((): IdsByMember => ({}), { name: 'asset-columns' }),
);

/** The columns of the asset tables. This browser remembers each member's choice. */
export function useColumnChoice(): ColumnChoice {
  const { member } = useIdentity();
  const offered = optionalColumnsFor(member, useExtraFields('asset') ?? []);
  const ids = useChosenIds()[member.id] ?? USUAL_COLUMN_IDS;

  function remember(chosen: string[] | undefined): void {
    useChosenIds.setState({ [member.id]: chosen });
  }

  return {
    offered,
    shown: offered.filter(({ id }) => ids.includes(id)),
    toggle: (id) => remember(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]),
    reset: () => remember(undefined),
  };
}
