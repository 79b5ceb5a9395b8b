interface Counts {
  assetCount: number;
  lackingCount: number;
}

/** A sum over assets that all lack the figure is unknown, and not 0. */
export function knownSum(cents: number, { assetCount, lackingCount }: Counts): number | null {
  return assetCount > 0 && lackingCount === assetCount ? null : cents;
}
