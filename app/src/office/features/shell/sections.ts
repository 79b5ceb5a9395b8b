import { can, type Action } from '@tracking/domain/permissions';
import type { Grants } from '@tracking/domain/schemas/member';
import type { LucideIcon } from 'lucide-react';
import Package from 'lucide-react/icons/package';
import { ASSET_LIST_PATH } from '../assets/asset-list-path.ts';

interface Section {
  label: string;
  href: string;
  icon: LucideIcon;
  /** Who sees it: any member, or members allowed that action. */
  access: 'member' | Action;
}

/** The sidebar, from the top. A member starts at the first entry that they may see. */
const SECTIONS: Section[] = [
  { label: 'Assets', href: ASSET_LIST_PATH, icon: Package, access: 'member' },
];

export function sectionsFor(member: Grants): Section[] {
  return SECTIONS.filter(({ access }) => access === 'member' || can(member, access));
}
