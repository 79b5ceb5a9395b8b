import type { Category } from '@tracking/domain/schemas/category';
import { nameKey } from '@tracking/domain/text';

/** What a new asset's blank useful life comes to, given the category as typed. */
export function usefulLifePlaceholder(categories: Category[], typed: string | null): string {
  const category = categories.find(({ name }) => nameKey(name) === nameKey(typed ?? ''));
  const years = category?.usefulLifeYears ?? null;
  return years === null ? 'Unknown' : `${years}, as for its category`;
}
