import { hash } from 'node:crypto';

/** Looks random, but depends on `key` alone, so every run gives the same company. */
export function wholeBetween(min: number, max: number, key: string): number {
  return min + (hash('sha256', key, 'buffer').readUInt32BE() % (max - min + 1));
}

export function oneOf<Item>(items: Item[], key: string): Item {
  const item = items[wholeBetween(0, items.length - 1, key)];
  if (item === undefined) throw new Error(`There is nothing to choose from for ${key}.`);
  return item;
}

export function isOneIn(count: number, key: string): boolean {
  return wholeBetween(1, count, key) === 1;
}
