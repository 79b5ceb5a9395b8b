import { can, type Action } from '@tracking/domain/permissions';
import type { Grants } from '@tracking/domain/schemas/member';

const OF_EVERY_MEMBER = 'Scan assets, and report them broken or missing';

const IN_WORDS: { action: Action; words: string }[] = [
  { action: 'moveAssets', words: 'Move assets' },
  { action: 'editAssets', words: 'Add, edit and delete assets' },
  { action: 'addLocations', words: 'Add locations' },
  { action: 'editLocations', words: 'Edit locations and their pins' },
  { action: 'editAccounts', words: 'Add and edit accounts' },
  { action: 'seeCost', words: 'See costs and loaned value' },
  { action: 'seeRevenue', words: 'See revenue' },
  { action: 'administer', words: 'Administer the company in the back office' },
];

export function abilitiesOf(member: Grants): string[] {
  const granted = IN_WORDS.filter(({ action }) => can(member, action));
  return [OF_EVERY_MEMBER, ...granted.map(({ words }) => words)];
}
