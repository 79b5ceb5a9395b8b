import { hash } from 'node:crypto';

/** The same seed gives the same throws. */
export class Dice {
  private readonly seed: number;
  private throwCount = 0;

  constructor(seed: number) {
    this.seed = seed;
  }

  /** From 0 up to, but not including, `limit`. */
  upTo(limit: number): number {
    this.throwCount += 1;
    const bytes = hash('sha256', `${this.seed}:${this.throwCount}`, 'buffer');
    return (bytes.readUInt32BE() / 2 ** 32) * limit;
  }

  chance(probability: number): boolean {
    return this.upTo(1) < probability;
  }

  pick<T>(items: readonly T[]): T {
    const item = items[Math.floor(this.upTo(items.length))];
    if (item === undefined) throw new Error('There is nothing to pick from.');
    return item;
  }
}
