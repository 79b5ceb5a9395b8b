import type { CategoryIcon } from '@tracking/domain/schemas/category';
import type { LucideIcon } from 'lucide-react';
import Coffee from 'lucide-react/icons/coffee';
import Cog from 'lucide-react/icons/cog';
import CupSoda from 'lucide-react/icons/cup-soda';
import Droplets from 'lucide-react/icons/droplets';
import Flame from 'lucide-react/icons/flame';
import Microwave from 'lucide-react/icons/microwave';
import Monitor from 'lucide-react/icons/monitor';
import Package from 'lucide-react/icons/package';
import Refrigerator from 'lucide-react/icons/refrigerator';
import Snowflake from 'lucide-react/icons/snowflake';
import Store from 'lucide-react/icons/store';
import Wrench from 'lucide-react/icons/wrench';

export const ICONS: Record<CategoryIcon, { label: string; Icon: LucideIcon }> = {
  box: { label: 'Box', Icon: Package },
  coffee: { label: 'Coffee', Icon: Coffee },
  grinder: { label: 'Grinder', Icon: Cog },
  cooler: { label: 'Cooler', Icon: Refrigerator },
  freezer: { label: 'Freezer', Icon: Snowflake },
  drink: { label: 'Drink', Icon: CupSoda },
  water: { label: 'Water', Icon: Droplets },
  heater: { label: 'Heater', Icon: Flame },
  oven: { label: 'Oven', Icon: Microwave },
  vending: { label: 'Vending', Icon: Store },
  screen: { label: 'Screen', Icon: Monitor },
  tool: { label: 'Tool', Icon: Wrench },
};
