import type { AddressParts } from '@tracking/domain/address';
import { compareAddresses, hasAddress } from '@tracking/domain/import/compare-addresses';
import type { ImportValues } from '@tracking/domain/import/fields';
import { nameKey } from '@tracking/domain/text';
import type { ParsedRow } from '../reading/read-list.ts';

/** What a whole list of assets says of its customers, which their first row may not show. */
export interface CustomerSurvey {
  /** The first customer number that is given with each name, by `nameKey`. */
  numbers: Map<string, string>;
  /** By `customerKey`: those whose rows name no location, and give more than one address. */
  withSeveralSites: Set<string>;
}

export function customerKey({ accountName, customerNumber = '' }: ImportValues): string {
  return accountName === undefined ? `number ${customerNumber}` : `name ${nameKey(accountName)}`;
}

export function surveyCustomers(rows: Iterable<ParsedRow>): CustomerSurvey {
  const survey: CustomerSurvey = { numbers: new Map(), withSeveralSites: new Set() };
  const knownAddresses = new Map<string, AddressParts>();

  for (const { values } of rows) {
    const { accountName, customerNumber, locationName } = values;
    if (accountName !== undefined && customerNumber !== undefined) {
      const key = nameKey(accountName);
      survey.numbers.set(key, survey.numbers.get(key) ?? customerNumber);
    }
    if (locationName !== undefined || !hasAddress(values)) continue;

    const key = customerKey(values);
    const known = knownAddresses.get(key) ?? {};
    if (compareAddresses(known, values) === 'different') survey.withSeveralSites.add(key);
    knownAddresses.set(key, {
      address: known.address ?? values.address,
      city: known.city ?? values.city,
      state: known.state ?? values.state,
      postalCode: known.postalCode ?? values.postalCode,
    });
  }
  return survey;
}
