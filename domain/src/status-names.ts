import type { Status } from './schemas/tracking.ts';

export const STATUS_NAMES: Record<Status, string> = {
  green: 'Green',
  yellow: 'Yellow',
  red: 'Red',
};
