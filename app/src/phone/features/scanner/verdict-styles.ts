import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Locate from 'lucide-react-native/icons/locate';
import type { Verdict } from '../../store/scan-outcomes.ts';
import { STATUS_ICONS } from '../../ui/light.tsx';
import type { Tone } from '../../ui/theme.ts';

interface VerdictStyle {
  label: string;
  tone: Tone;
  icon: LucideIcon;
  /** After a single scan, describe the asset's light instead of `label`: it is more exact. */
  showsLight?: boolean;
}

export const VERDICT_STYLES: Record<Verdict, VerdictStyle> = {
  inPlace: { label: 'In place', tone: 'green', icon: STATUS_ICONS.green, showsLight: true },
  wrongPlace: { label: 'Wrong place', tone: 'red', icon: STATUS_ICONS.red, showsLight: true },
  elsewhere: { label: 'Belongs elsewhere', tone: 'red', icon: STATUS_ICONS.red },
  unconfirmed: {
    label: 'Not confirmed',
    tone: 'yellow',
    icon: STATUS_ICONS.yellow,
    showsLight: true,
  },
  locating: { label: 'Finding position', tone: 'neutral', icon: Locate },
  unknown: { label: 'Unknown tag', tone: 'neutral', icon: CircleQuestionMark },
  unmatched: { label: 'Saved, not matched yet', tone: 'neutral', icon: CloudDownload },
  rejected: { label: 'Refused by the server', tone: 'red', icon: STATUS_ICONS.red },
};
