import type { Category } from './catalogue.ts';

export type Breakdown = [fault: string, repair: string, dollars: number];

/** What goes wrong in each category. All of it is invented, as is how often each model fails. */
export const BREAKDOWNS: Record<Category, Breakdown[]> = {
  'Espresso machine': [
    ['Drips from the right group.', 'New group gasket and shower screen.', 85],
    ['Steam wand will not shut off.', 'Rebuilt the steam valve.', 160],
    ['Does not heat up.', 'Replaced the boiler element.', 420],
  ],
  'Bean-to-cup': [
    ['Shows a brew unit error.', 'New brew unit seals.', 190],
    ['Milk comes out cold.', 'Replaced the milk pump.', 340],
  ],
  Grinder: [
    ['Hums but does not turn.', 'New start capacitor.', 70],
    ['Grinds far too coarse at any setting.', 'New burrs, and aligned them.', 180],
  ],
  Brewer: [
    ['Leaks under the tank.', 'Replaced the inlet valve.', 110],
    ['Brews only half a pot.', 'Descaled the tank and the spray head.', 95],
  ],
  'Water system': [
    ['Drips at the filter head.', 'New O-rings.', 35],
    ['Hardly any flow.', 'Replaced the pressure regulator.', 90],
  ],
  'Cold drinks': [
    ['Does not switch on.', 'New power switch.', 55],
    ['Rattles and smells hot.', 'Replaced the motor.', 210],
  ],
};

interface Routine {
  /** A little inside the category's service interval. */
  everyWeeks: number;
  note: string;
  dollars: number;
}

export const MAINTENANCE: Record<string, Routine> = {
  'Water system': { everyWeeks: 25, note: 'Changed the filter.', dollars: 68 },
  'Bean-to-cup': { everyWeeks: 12, note: 'Changed the filter and descaled.', dollars: 54 },
};
