export const COMPANY = {
  name: 'Rainshadow Coffee Supply',
  timeZone: 'America/Los_Angeles',
  distanceUnit: 'mi',
  targetReturnPercent: 120,
} as const;

/** For illustration only. */
export const LOAN_TERMS = [
  '1. The equipment listed here remains the property of Rainshadow Coffee Supply. It is lent at no charge for as long as the customer buys its coffee and tea from us.',
  '2. The customer keeps it at this site, cleans it daily, and does not move, sell or alter it. We service it, and may inspect it during business hours.',
  '3. The customer is responsible for loss, theft and damage beyond normal wear, and returns the equipment within 10 days of being asked.',
].join('\n\n');

export const DEMO_PASSWORD = 'demo-coffee-rounds';

export const STAFF = {
  admin: { email: 'admin@demo.example', name: 'Dana Whitfield' },
  editor: { email: 'editor@demo.example', name: 'Tomás Herrera' },
  technician: { email: 'technician@demo.example', name: 'Priya Lindqvist' },
  driver: { email: 'driver@demo.example', name: 'Andre Kowalski' },
  scanner: { email: 'scanner@demo.example', name: 'Mei Okafor' },
  bookkeeper: { email: 'bookkeeper@demo.example', name: 'Ruth Castellano' },
};
export type StaffRole = keyof typeof STAFF;

/** Percentages near the real ones, for illustration only. Null is a rate nobody has entered. */
export const USE_TAX_RATES = {
  Bellevue: 10.2,
  Bothell: 10.2,
  Burien: null,
  Edmonds: 10.5,
  Issaquah: null,
  Kent: 10.2,
  Kirkland: 10.3,
  Lynnwood: 10.6,
  Redmond: 10.3,
  Renton: 10.3,
  SeaTac: 10.2,
  Seattle: 10.35,
  Shoreline: 10.4,
  Tukwila: 10.2,
};
export type City = keyof typeof USE_TAX_RATES;

/** The other cities are in King County. */
export const SNOHOMISH_CITIES: City[] = ['Edmonds', 'Lynnwood'];
