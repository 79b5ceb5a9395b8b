import type { CategoryIcon } from '@tracking/domain/schemas/category';
import type { LucideIcon } from 'lucide-react-native';
import Coffee from 'lucide-react-native/icons/coffee';
import Cog from 'lucide-react-native/icons/cog';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import Microwave from 'lucide-react-native/icons/microwave';
import Monitor from 'lucide-react-native/icons/monitor';
import Package from 'lucide-react-native/icons/package';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Store from 'lucide-react-native/icons/store';
import Wrench from 'lucide-react-native/icons/wrench';

export const ICONS: Record<CategoryIcon, LucideIcon> = {
  box: Package,
  coffee: Coffee,
  grinder: Cog,
  cooler: Refrigerator,
  freezer: Snowflake,
  drink: CupSoda,
  water: Droplets,
  heater: Flame,
  oven: Microwave,
  vending: Store,
  screen: Monitor,
  tool: Wrench,
};
