import type { DeleteReason } from '@tracking/domain/delete-reasons';
import type { Category } from './catalogue.ts';
import type { SiteKey } from './routes.ts';

/** The first asset of this category that the site holds at the time. */
type AssetAt = [site: SiteKey, category: Category];

export type Incident =
  | { kind: 'purchase'; categories: Category[]; for: SiteKey }
  | { kind: 'fieldMove' | 'deskMove'; asset: AssetAt; to: SiteKey }
  | { kind: 'seenElsewhere'; asset: AssetAt; at: SiteKey }
  | { kind: 'unknownTag'; code: string; at: SiteKey }
  | { kind: 'lastDisposalTurnsUp'; at: SiteKey }
  | { kind: 'swap'; asset: AssetAt; fault: string; repair: string }
  | { kind: 'repair'; asset: AssetAt; note: string; costCents: number }
  | { kind: 'disposal'; asset: AssetAt; deleteReason: DeleteReason; proceedsCents?: number };

/** What happened besides the regular visits. */
export const INCIDENTS: [workdaysAgo: number, incident: Incident][] = [
  [261, { kind: 'purchase', categories: ['Brewer'], for: 'olde/Olde Burien' }],
  [231, { kind: 'purchase', categories: ['Espresso machine', 'Grinder'], for: 'thesis/The Ave' }],
  [212, { kind: 'fieldMove', asset: ['warehouse', 'Brewer'], to: 'gull/Pike Street' }],
  [195, { kind: 'purchase', categories: ['Espresso machine'], for: 'regatta/Central Way' }],
  [176, { kind: 'purchase', categories: ['Bean-to-cup'], for: 'glasswing/Redmond campus' }],
  [154, { kind: 'fieldMove', asset: ['rivet/Park Avenue', 'Brewer'], to: 'warehouse' }],
  [133, { kind: 'purchase', categories: ['Cold drinks', 'Grinder'], for: 'ferry/Main Street' }],
  [
    118,
    {
      kind: 'disposal',
      asset: ['warehouse', 'Bean-to-cup'],
      deleteReason: 'sold',
      proceedsCents: 250_000,
    },
  ],
  [
    99,
    {
      kind: 'repair',
      asset: ['stitch/East Pine', 'Espresso machine'],
      note: 'New pump.',
      costCents: 38_500,
    },
  ],
  [76, { kind: 'fieldMove', asset: ['marginalia/15th Avenue', 'Grinder'], to: 'gull/Broadway' }],
  [58, { kind: 'purchase', categories: ['Brewer', 'Brewer'], for: 'layover/Breakfast bar' }],
  [
    47,
    {
      kind: 'swap',
      asset: ['nonna/Madison Valley', 'Brewer'],
      fault: 'Leaks from the tank, all over the counter.',
      repair: 'Replaced the tank at the workshop.',
    },
  ],
  [37, { kind: 'fieldMove', asset: ['van', 'Grinder'], to: 'soren/Market Street' }],
  [36, { kind: 'fieldMove', asset: ['warehouse', 'Grinder'], to: 'van' }],
  [32, { kind: 'disposal', asset: ['warehouse', 'Cold drinks'], deleteReason: 'scrapped' }],
  [24, { kind: 'unknownTag', code: 'RC-0417', at: 'netshed/Ballard Avenue' }],
  [14, { kind: 'disposal', asset: ['tinsel/Belltown', 'Grinder'], deleteReason: 'lost' }],
  [7, { kind: 'unknownTag', code: '072504118306', at: 'larkspur/Lobby café' }],
  [5, { kind: 'unknownTag', code: 'https://menu.example/table/12', at: 'pho/Lake City' }],
  [4, { kind: 'purchase', categories: ['Brewer', 'Grinder'], for: 'depot/Meeker Street' }],
  [4, { kind: 'unknownTag', code: 'RC-0417', at: 'netshed/Ballard Avenue' }],
  [3, { kind: 'lastDisposalTurnsUp', at: 'tinsel/Belltown' }],
  [3, { kind: 'purchase', categories: ['Espresso machine', 'Grinder'], for: 'warehouse' }],
  [2, { kind: 'purchase', categories: ['Brewer', 'Water system'], for: 'warehouse' }],
  [2, { kind: 'fieldMove', asset: ['van', 'Grinder'], to: 'buna/Cherry Street' }],
  [2, { kind: 'deskMove', asset: ['warehouse', 'Brewer'], to: 'chai/Overlake' }],
  [1, { kind: 'seenElsewhere', asset: ['paddle/Green Lake', 'Grinder'], at: 'gull/Pike Street' }],
  // These two are within one radius, so the asset is yellow and not red.
  [
    1,
    {
      kind: 'seenElsewhere',
      asset: ['cobble/Pioneer Square', 'Grinder'],
      at: 'foundry/Occidental',
    },
  ],
  [1, { kind: 'unknownTag', code: 'RC-0952', at: 'lantern/King Street' }],
];
