import { can, type Action } from '@tracking/domain/permissions';
import type { Grants } from '@tracking/domain/schemas/member';
import type { LucideIcon } from 'lucide-react';
import ClipboardList from 'lucide-react/icons/clipboard-list';
import Inbox from 'lucide-react/icons/inbox';
import Landmark from 'lucide-react/icons/landmark';
import LayoutDashboard from 'lucide-react/icons/layout-dashboard';
import MapIcon from 'lucide-react/icons/map';
import MapPin from 'lucide-react/icons/map-pin';
import Package from 'lucide-react/icons/package';
import QrCode from 'lucide-react/icons/qr-code';
import Route from 'lucide-react/icons/route';
import ScrollText from 'lucide-react/icons/scroll-text';
import Settings from 'lucide-react/icons/settings';
import Store from 'lucide-react/icons/store';
import Upload from 'lucide-react/icons/upload';
import Users from 'lucide-react/icons/users';
import Wrench from 'lucide-react/icons/wrench';
import { ASSET_LIST_PATH } from '../../ui/paths.ts';

interface Section {
  label: string;
  href: string;
  icon: LucideIcon;
  /** Who sees it: any member, or members allowed that action. */
  access: 'member' | Action;
}

interface SectionGroup {
  title: string;
  sections: Section[];
}

export const ATTENTION_PATH = '/attention';

/** The sidebar, from the top. */
const GROUPS: SectionGroup[] = [
  {
    title: 'Daily work',
    sections: [
      { label: 'Dashboard', href: '/dashboard', icon: LayoutDashboard, access: 'viewReports' },
      { label: 'Attention', href: ATTENTION_PATH, icon: Inbox, access: 'administer' },
      { label: 'Tasks', href: '/tasks', icon: ClipboardList, access: 'manageTasks' },
      { label: 'Service', href: '/service', icon: Wrench, access: 'serviceAssets' },
      { label: 'Routes', href: '/routes', icon: Route, access: 'administer' },
    ],
  },
  {
    title: 'Records',
    sections: [
      { label: 'Assets', href: ASSET_LIST_PATH, icon: Package, access: 'member' },
      { label: 'Accounts', href: '/accounts', icon: Store, access: 'member' },
      { label: 'Locations', href: '/locations', icon: MapPin, access: 'member' },
      { label: 'Map', href: '/map', icon: MapIcon, access: 'member' },
    ],
  },
  {
    title: 'Money',
    sections: [{ label: 'Tax', href: '/tax', icon: Landmark, access: 'viewReports' }],
  },
  {
    title: 'Setup',
    sections: [
      { label: 'Import', href: '/import', icon: Upload, access: 'administer' },
      { label: 'Labels', href: '/labels', icon: QrCode, access: 'editAssets' },
      { label: 'Users', href: '/users', icon: Users, access: 'administer' },
      { label: 'Change log', href: '/changes', icon: ScrollText, access: 'administer' },
      { label: 'Settings', href: '/settings', icon: Settings, access: 'administer' },
    ],
  },
];

function maySee(member: Grants, { access }: Section): boolean {
  return access === 'member' || can(member, access);
}

export function sectionGroupsFor(member: Grants): SectionGroup[] {
  const groups = GROUPS.map(({ title, sections }) => ({
    title,
    sections: sections.filter((section) => maySee(member, section)),
  }));
  return groups.filter(({ sections }) => sections.length > 0);
}

/** What the member would have to be allowed to open this page. Null if they may open it. */
export function missingAccess(member: Grants, pathname: string): Action | null {
  const sections = GROUPS.flatMap((group) => group.sections);
  const access = sections.find(({ href }) => pathname.startsWith(href))?.access ?? 'member';
  return access === 'member' || can(member, access) ? null : access;
}
