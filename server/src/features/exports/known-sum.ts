interface Counts {
  assetCount: number;
  lackingCount: number;
}

/** A sum over assets that all lack the figure is unknown, and not 0. */
export function knownSum(cents: number, { assetCount, lackingCount }: Counts): number | null {
  return assetCount > 0 && lackingCount === assetCount ? null : cents;
}

/** For a sum that the lacking assets can still add to, as one without a life does with its cost. */
export function partlyKnownSum(cents: number, counts: Counts): number | null {
  return cents > 0 ? cents : knownSum(cents, counts);
}
