import type { CategoryEdit } from '@tracking/domain/schemas/category';

type Model = [
  name: string,
  make: string,
  model: string,
  serialPrefix: string,
  dollars: number,
  usefulLifeYears: number,
];

/** The models of each category. Prices are for illustration only. */
export const CATALOGUE = {
  'Espresso machine': [
    ['La Marzocco Linea PB, 2 group', 'La Marzocco', 'Linea PB', 'PB', 15_900, 10],
    ['La Marzocco Linea Classic, 3 group', 'La Marzocco', 'Linea Classic', 'LC', 16_800, 10],
    ['Synesso S200, 2 group', 'Synesso', 'S200', 'SY', 12_400, 10],
    ['Nuova Simonelli Appia Life, 2 group', 'Nuova Simonelli', 'Appia Life', 'AL', 8_950, 8],
    ['Rancilio Classe 7, 2 group', 'Rancilio', 'Classe 7', 'RN', 9_600, 8],
  ],
  'Bean-to-cup': [
    ['Franke A600 bean-to-cup', 'Franke', 'A600', 'FA', 13_500, 7],
    ['Jura Giga X8 bean-to-cup', 'Jura', 'Giga X8', 'JG', 8_400, 7],
    ['de Jong Duke Nio bean-to-cup', 'de Jong Duke', 'Nio', 'DN', 6_900, 7],
  ],
  Grinder: [
    ['Mahlkönig E65S grinder', 'Mahlkönig', 'E65S', 'ME', 2_300, 7],
    ['Mahlkönig EK43 grinder', 'Mahlkönig', 'EK43', 'EK', 3_350, 7],
    ['Mazzer Super Jolly grinder', 'Mazzer', 'Super Jolly', 'SJ', 1_150, 7],
    ['Bunn G3 bulk grinder', 'Bunn', 'G3', 'G3', 1_240, 7],
  ],
  Brewer: [
    ['Fetco CBS-2152 twin brewer', 'Fetco', 'CBS-2152', 'FT', 3_480, 7],
    ['Curtis G4 ThermoPro brewer', 'Curtis', 'G4 ThermoPro', 'CG', 2_150, 7],
    ['Bunn Axiom airpot brewer', 'Bunn', 'Axiom', 'AX', 980, 5],
  ],
  'Water system': [
    ['Everpure Claris XL water filter', 'Everpure', 'Claris XL', 'EC', 420, 3],
    ['BWT Bestaqua reverse osmosis', 'BWT', 'Bestaqua', 'BW', 1_850, 5],
    ['Marco Ecoboiler T10 water tower', 'Marco', 'Ecoboiler T10', 'MT', 940, 5],
  ],
  'Cold drinks': [
    ['Vitamix Quiet One blender', 'Vitamix', 'Quiet One', 'VQ', 1_390, 3],
    ['Kegco nitro cold brew tap', 'Kegco', 'Nitro', 'KN', 1_720, 5],
    ['Bunn TB3Q iced tea brewer', 'Bunn', 'TB3Q', 'TB', 860, 5],
  ],
} satisfies Record<string, Model[]>;
export type Category = keyof typeof CATALOGUE;

export const CATEGORY_SETTINGS: Record<string, Omit<CategoryEdit, 'version'>> = {
  'Espresso machine': { icon: 'coffee', usefulLifeYears: 10 },
  'Bean-to-cup': { icon: 'vending', usefulLifeYears: 7, serviceIntervalDays: 90 },
  Grinder: { icon: 'grinder', usefulLifeYears: 7 },
  Brewer: { icon: 'heater', usefulLifeYears: 7 },
  'Water system': { icon: 'water', usefulLifeYears: 5, serviceIntervalDays: 180 },
  'Cold drinks': { icon: 'drink', usefulLifeYears: 5 },
};

/** What each kind of place holds: one asset for each entry. */
export const KITS = {
  cafe: ['Espresso machine', 'Grinder', 'Grinder', 'Brewer', 'Water system', 'Cold drinks'],
  restaurant: ['Espresso machine', 'Grinder', 'Brewer', 'Water system'],
  diner: ['Brewer', 'Brewer', 'Grinder', 'Cold drinks'],
  office: ['Bean-to-cup', 'Brewer', 'Grinder', 'Water system', 'Cold drinks'],
  hotel: ['Espresso machine', 'Bean-to-cup', 'Grinder', 'Brewer', 'Brewer', 'Water system'],
  van: ['Grinder', 'Brewer', 'Water system', 'Water system'],
  warehouse: [
    ...several(3, 'Espresso machine'),
    ...several(2, 'Bean-to-cup'),
    ...several(5, 'Grinder'),
    ...several(5, 'Brewer'),
    ...several(2, 'Water system'),
    ...several(2, 'Cold drinks'),
  ],
} satisfies Record<string, Category[]>;
export type Kit = keyof typeof KITS;

function several(count: number, category: Category): Category[] {
  return Array.from({ length: count }, () => category);
}
