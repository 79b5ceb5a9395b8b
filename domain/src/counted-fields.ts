/** The fields that assets are counted by, each with the filter for those that have no value. */
export const LACKS_FILTER_OF = {
  category: 'lacksCategory',
  model: 'lacksModel',
  route: 'lacksRoute',
} as const;
export type CountedField = keyof typeof LACKS_FILTER_OF;
