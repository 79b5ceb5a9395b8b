import type { ImportChoices } from '@tracking/domain/schemas/import-choices';
import type { Draft } from './use-draft.ts';

type PlaceMatch = ImportChoices['placeMatches'][number];
export type MatchTarget = Omit<PlaceMatch, 'key'>;

export function matchOf({ choices }: Draft, key: string): PlaceMatch | undefined {
  return choices.placeMatches.find((match) => match.key === key);
}

/** Matches an unknown name to `target`, or with null, to nothing. */
export function setMatch(draft: Draft, key: string, target: MatchTarget | null): void {
  const others = draft.choices.placeMatches.filter((match) => match.key !== key);
  draft.change({ placeMatches: target ? [...others, { key, ...target }] : others });
}
