interface Counts {
  assetCount: number;
  lackingCount: number;
}

/** If the figure is missing for every asset, their sum is unknown rather than 0. */
export function knownSum(cents: number, { assetCount, lackingCount }: Counts): number | null {
  return assetCount > 0 && lackingCount === assetCount ? null : cents;
}

/**
 * For a sum that includes assets with a missing figure, such as the cost of an asset with no useful
 * life.
 */
export function partlyKnownSum(cents: number, counts: Counts): number | null {
  return cents > 0 ? cents : knownSum(cents, counts);
}
