import { can, type Action } from '@tracking/domain/permissions';
import type { Grants } from '@tracking/domain/schemas/member';

export const OF_EVERY_MEMBER = 'Scan assets, and report them broken or missing';

const IN_WORDS: { action: Action; words: string }[] = [
  { action: 'moveAssets', words: 'Move and swap assets' },
  { action: 'serviceAssets', words: 'Log repairs and maintenance, with their cost' },
  { action: 'editAssets', words: 'Add, edit and delete assets' },
  { action: 'addLocations', words: 'Add locations' },
  { action: 'editLocations', words: 'Edit locations and their pins' },
  { action: 'editAccounts', words: 'Add and edit accounts' },
  { action: 'seeCost', words: 'See costs and loaned value' },
  { action: 'seeRevenue', words: 'See revenue' },
  { action: 'viewReports', words: 'Read and export the dashboard and tax reports' },
  { action: 'administer', words: 'Administer the company in the back office' },
];

export function abilitiesOf(member: Grants): string[] {
  return [OF_EVERY_MEMBER, ...grantedAbilitiesOf(member)];
}

/** What these grants add to what every member may do. */
export function grantedAbilitiesOf(member: Grants): string[] {
  return IN_WORDS.filter(({ action }) => can(member, action)).map(({ words }) => words);
}
