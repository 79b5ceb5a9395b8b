import type { ImportField } from './fields.ts';

const THINGS = ['asset', 'fixed asset', 'equipment', 'machine', 'property', 'inventory', 'unit'];

/** "Tag" gives "asset tag", "equipment tag" and so on. */
function ofAThing(...words: string[]): string[] {
  return words.flatMap((word) => THINGS.map((thing) => `${thing} ${word}`));
}

/** What is printed on a sticker comes before a number that only a register knows. */
const CODE_NAMES = [
  ...['barcode', 'barcode number', 'asset code'],
  ...ofAThing('tag', 'tag number', 'tag id', 'barcode'),
  ...['tag', 'tag number', 'tag id', 'QR code', 'sticker', 'sticker number', 'label number'],
  ...ofAThing('code', 'number', 'id'),
  ...['fixed asset', 'id'],
];

/**
 * Headers recognised besides a field's label and API name. If a file has two, the first here wins.
 * A header that two fields share goes to the one that comes first in its kind of list.
 */
const USUAL_NAMES: Partial<Record<ImportField, string>> = {
  code: CODE_NAMES.join(', '),
  name: 'asset name, equipment name, machine name, item name, product name, asset, equipment, machine, item, title, asset description, equipment description, machine description, item description, asset text, description, desc',
  category:
    'asset category, category name, asset type, equipment type, machine type, asset class, type',
  make: 'manufacturer, brand, maker, mfr, mfg',
  model: 'model name, model number, machine model, equipment model',
  serial: 'serial number, S/N, machine serial, manufacturer serial number',
  purchaseDate:
    'date of purchase, date purchased, purchased, purchased on, acquisition date, date acquired, acquired, acquired on, date bought, bought, bought on, capitalized on, capitalised on, purch date, acq date, date acq',
  costCents:
    'purchase cost, purchase price, acquisition cost, acquisition value, original cost, orig cost, acq cost, purch cost, purch price, historical cost, asset cost, equipment cost, machine cost, unit cost, machine price, price paid, amount paid, cost basis, gross value, price',
  salvageCents: 'salvage, residual value, book residual value, scrap value',
  usefulLifeYears:
    'useful life, useful life (yrs), life (years), life (yrs), life in years, effective life, book effective life, life, useful life (months), life (months)',
  warrantyEndsOn:
    'warranty end date, warranty ends, warranty expiry, warranty expiry date, warranty expiration, warranty expiration date, warranty expires, warranty until',
  working: 'is working, operational, in working order',
  useTaxPaid: 'tax paid',
  installedOn:
    'installed, installed on, date installed, installation date, placed on, date placed, placement date',
  lastServicedOn:
    'last service, last service date, date last serviced, date of last service, last maintenance, last maintenance date, last maintained, last filter change, last PM, last PM date',
  disposedOn:
    'date disposed, date of disposal, disposed date, disposed, retirement date, date retired, date sold',
  deleteReason: 'reason for disposal, disposal method',
  proceedsCents: 'disposal proceeds, sale proceeds',
  deleteNote: 'deletion note',
  accountName:
    'customer, customer name, cust name, cust, acct name, client, client name, company name, business name, company, customer full name',
  customerNumber:
    'cust number, account number, acct number, client number, customer id, cust id, client id, customer code, account code',
  annualRevenueCents: 'revenue, yearly revenue, annual sales, total sales, sales, turnover',
  contactName: 'site contact, contact person, primary contact',
  phone:
    'site phone, phone number, contact phone, main phone, telephone, telephone number, tel, mobile',
  email: 'e-mail address, contact e-mail, main e-mail',
  agreementNumber: 'agreement id, contract number, contract id, loan agreement number',
  agreementStartsOn:
    'agreement start date, agreement starts, agreement date, contract start, contract start date, contract starts, contract date',
  agreementEndsOn:
    'agreement end date, agreement ends, agreement expiry, agreement expiration, agreement expiration date, agreement expires, contract end, contract end date, contract ends, contract expiry, contract expiry date, contract expiration, contract expiration date, contract expires',
  // None with a weight or a count in it, such as "Min Lbs/Month": this is money.
  monthlyMinimumCents:
    'monthly min, monthly minimum purchase, monthly minimum spend, minimum monthly purchase, minimum monthly spend, min monthly purchase, min monthly spend, minimum per month, monthly commitment',
  locationName: 'site, site name, branch, store, store name',
  address:
    'site address, street address, addr, full address, address 1, address line 1, street, ship-to address, ship-to street, shipping address, shipping street, delivery address, service address',
  city: 'site city, town, town/city, suburb, ship-to city, shipping city',
  state: 'site state, ST, province, state/province, ship-to state, shipping state',
  postalCode: 'site zip, zip, zip code, postcode, zip/postal code, ship-to zip, shipping zip',
  route: 'route name, route number, rt, rte',
  notes: 'note, asset notes, comments, comment, remarks, instructions, description',
  lat: 'GPS latitude',
  lng: 'lon, long, GPS longitude',
  isVehicle: 'is a vehicle',
  useTaxRate: 'tax rate, use tax, sales tax rate',
  // Not "status", under which other programs write "Prospect" or "On hold".
  active: 'is active',
};

export function usualNamesOf(field: ImportField): string[] {
  return USUAL_NAMES[field]?.split(', ') ?? [];
}
