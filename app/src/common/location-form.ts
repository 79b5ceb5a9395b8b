import {
  formatDistance,
  metersBetween,
  pointOf,
  type DistanceUnit,
  type MaybePoint,
} from '@tracking/domain/distance';
import { newLocationSchema, type NamedLocation } from '@tracking/domain/schemas/location';
import type { Control, FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { lookAlikeWarning } from './look-alike-warning.ts';
import type { FormRules } from './use-record-form.ts';

const { shape } = newLocationSchema;

export const locationValuesSchema = z.object({
  /** Null is company storage, and blank is not chosen yet. */
  accountId: z.guid('Choose an account, or company storage.').nullable(),
  name: shape.name,
  address: shape.address.unwrap(),
  city: shape.city.unwrap(),
  county: shape.county.unwrap(),
  state: shape.state.unwrap(),
  postalCode: shape.postalCode.unwrap(),
  contactName: shape.contactName.unwrap(),
  phone: shape.phone.unwrap(),
  email: shape.email.unwrap(),
  route: shape.route.unwrap(),
  notes: shape.notes.unwrap(),
  isVehicle: shape.isVehicle.unwrap(),
  lat: shape.lat.unwrap(),
  lng: shape.lng.unwrap(),
});
export type LocationValues = z.input<typeof locationValuesSchema>;
export type LocationControl = Control<LocationValues, unknown, FieldValues>;

/** The use-tax rate, which only administrators see, is no part of this form. */
export const locationFormRules: FormRules<LocationValues, NamedLocation> = {
  endpoint: { path: '/locations', alwaysSent: ['lat', 'lng'] },
  schema: locationValuesSchema.transform(withoutHiddenValues),
  valuesOf: (location) => ({
    accountId: location ? location.accountId : '',
    name: location?.name ?? '',
    address: location?.address ?? '',
    city: location?.city ?? '',
    county: location?.county ?? '',
    state: location?.state ?? '',
    postalCode: location?.postalCode ?? '',
    contactName: location?.contactName ?? '',
    phone: location?.phone ?? '',
    email: location?.email ?? '',
    route: location?.route ?? '',
    notes: location?.notes ?? '',
    isVehicle: location?.isVehicle ?? false,
    lat: location?.lat ?? null,
    lng: location?.lng ?? null,
  }),
  warningFor: (api, fields, opened) => lookAlikeWarning(api, 'location', fields, opened),
};

/** For a location that exists, whose pin someone else may have moved meanwhile. */
export function locationEditRules(unit: DistanceUnit): FormRules<LocationValues, NamedLocation> {
  return {
    ...locationFormRules,
    wordsOf: (location, mine) => {
      const pin = describeTheirPin(location, mine, unit);
      return { lat: pin, lng: pin };
    },
  };
}

function describeTheirPin(theirs: MaybePoint, mine: MaybePoint, unit: DistanceUnit): string | null {
  const theirPin = pointOf(theirs);
  const myPin = pointOf(mine);
  if (theirPin === null) return null;
  if (myPin === null) return 'a new spot';
  return `a spot ${formatDistance(metersBetween(theirPin, myPin), unit)} from yours`;
}

export function isVehicle(values: Pick<LocationValues, 'accountId' | 'isVehicle'>): boolean {
  return values.accountId === null && values.isVehicle;
}

/** A form hides the vehicle switch for a customer's site, and the pin for a vehicle. */
export function withoutHiddenValues<Values extends LocationValues>(values: Values): Values {
  return isVehicle(values) ? { ...values, lat: null, lng: null } : { ...values, isVehicle: false };
}
