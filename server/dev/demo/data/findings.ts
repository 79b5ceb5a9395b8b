import type { ScanInput } from '@tracking/domain/schemas/scan';
import type { Category } from './catalogue.ts';
import type { SiteKey } from './routes.ts';

interface Finding {
  site: SiteKey;
  /** Picks the site's first asset of this category. Without it, all of the site's assets. */
  category?: Category;
  /** On which visits, counted back from the latest, which is 0. */
  visitsAgo: number[];
  /** How the scan differs from a routine one. */
  scan: Partial<ScanInput> | 'skipped';
}

/** The exceptions to the regular visits, on which everything else is scanned in place. */
export const FINDINGS: Finding[] = [
  // Not found. The last one turned up again.
  { site: 'etoile/Union Street', category: 'Grinder', visitsAgo: [0], scan: { kind: 'missing' } },
  {
    site: 'spoke/Leary Way',
    category: 'Cold drinks',
    visitsAgo: [0, 1],
    scan: { kind: 'missing' },
  },
  { site: 'thesis/The Ave', category: 'Brewer', visitsAgo: [4], scan: { kind: 'missing' } },

  // Overdue, and long overdue.
  { site: 'sandbar/Alki', visitsAgo: [0], scan: 'skipped' },
  { site: 'helix/Staff commons', visitsAgo: [0], scan: 'skipped' },
  { site: 'totem/Waiting room', visitsAgo: [0], scan: 'skipped' },
  { site: 'meridian/Lobby bar', category: 'Brewer', visitsAgo: [0, 1], scan: 'skipped' },
  { site: 'lanes/Snack bar', visitsAgo: [0, 1, 2], scan: 'skipped' },

  // Passed over at home, and then seen at another customer: see the incidents.
  { site: 'paddle/Green Lake', category: 'Grinder', visitsAgo: [0], scan: 'skipped' },

  // No position in a basement, and a poor one among towers.
  {
    site: 'cobble/Pioneer Square',
    category: 'Brewer',
    visitsAgo: [0, 2, 3, 7],
    scan: { lat: null, lng: null, accuracyM: null },
  },
  {
    site: 'ashworth/31st floor kitchen',
    category: 'Bean-to-cup',
    visitsAgo: [0, 5],
    scan: { lat: 47.6131, lng: -122.3318, accuracyM: 850 },
  },

  // A wrong pin: the customer moved down the road, so all its assets are seen at one other spot.
  { site: 'freight/Dispatch office', visitsAgo: [0, 1], scan: { lat: 47.4121, lng: -122.2434 } },

  // A worn sticker.
  { site: 'owl/Jefferson Street', category: 'Brewer', visitsAgo: [0, 1, 2], scan: { typed: true } },

  // Broken. The last one has been repaired: see the incidents.
  {
    site: 'gull/Pike Street',
    category: 'Cold drinks',
    visitsAgo: [0],
    scan: { working: false, note: 'Trips the breaker when switched on. Unplugged it.' },
  },
  {
    site: 'buna/Cherry Street',
    category: 'Grinder',
    visitsAgo: [0],
    scan: { working: false, note: 'A stone jammed the burrs. Needs a new set.' },
  },
  {
    site: 'motors/Customer lounge',
    category: 'Bean-to-cup',
    visitsAgo: [1],
    scan: { working: false, note: 'Brew unit sticks halfway. Part is on order.' },
  },
  {
    site: 'maple/Northgate',
    category: 'Brewer',
    visitsAgo: [0],
    scan: { working: false, note: 'Water stays lukewarm. They are using the second brewer.' },
  },
  {
    site: 'warehouse',
    category: 'Espresso machine',
    visitsAgo: [3],
    scan: { working: false, note: 'Boiler leaks at the element. Do not send out.' },
  },
  {
    site: 'stitch/East Pine',
    category: 'Espresso machine',
    visitsAgo: [5],
    scan: { working: false, note: 'No pressure on the left group.' },
  },
];
