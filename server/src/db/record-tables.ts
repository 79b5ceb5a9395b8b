export const TABLE_OF = {
  asset: 'assets',
  location: 'locations',
  account: 'accounts',
  category: 'categories',
} as const;
