import type { CategoryIcon } from './schemas/category.ts';

/** The first that fits decides, so a "Water cooler" is water and a "Coffee grinder" a grinder. */
const WORDS: [CategoryIcon, RegExp][] = [
  ['grinder', /grind/i],
  ['vending', /vending|bean.to.cup|snack/i],
  ['freezer', /freezer|\bice\b/i],
  ['water', /water|filter/i],
  ['coffee', /coffee|espresso|brew|\btea\b|\burns?\b|airpot/i],
  ['cooler', /cooler|fridge|refrigerat|chiller/i],
  ['drink', /drink|beverage|soda|fountain|juice|slush|dispenser|keg/i],
  ['oven', /oven|microwave|toaster/i],
  ['heater', /heater|warmer|grill|fryer/i],
  ['screen', /screen|monitor|tablet|kiosk/i],
  ['tool', /\btools?\b/i],
];

/** The icon that a new category starts with. */
export function iconForCategory(name: string): CategoryIcon {
  const [icon] = WORDS.find(([, words]) => words.test(name)) ?? ['box'];
  return icon;
}
