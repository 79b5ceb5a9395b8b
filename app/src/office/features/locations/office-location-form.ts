import type { Point } from '@tracking/domain/distance';
import { can } from '@tracking/domain/permissions';
import { parsePin } from '@tracking/domain/pin-text';
import { newLocationSchema, type NamedLocation } from '@tracking/domain/schemas/location';
import type { Grants } from '@tracking/domain/schemas/member';
import { percentForEditing } from '@tracking/domain/typed-percent';
import { z } from 'zod';
import {
  locationFormRules,
  locationValuesSchema,
  withoutHiddenValues,
} from '../../../common/location-form.ts';
import type { FormRules, RecordForm } from '../../../common/use-record-form.ts';
import { optionalTypedPercent } from '../../ui/typed-percent.ts';

const typedPin = z.string().transform((text, context): Point | null => {
  const pin = parsePin(text);
  if (pin === null && text.trim() !== '') {
    const message =
      'Enter latitude and then longitude, such as 47.6062, -122.3321. 0, 0 is not a pin.';
    context.addIssue({ code: 'custom', message });
  }
  return pin;
});

const valuesSchema = locationValuesSchema.omit({ lat: true, lng: true }).extend({
  pin: typedPin,
  useTaxRate: optionalTypedPercent.pipe(newLocationSchema.shape.useTaxRate.unwrap()),
});
type OfficeLocationValues = z.input<typeof valuesSchema>;

export type OfficeLocationForm = RecordForm<OfficeLocationValues, NamedLocation>['form'];

/** The phone's form, with a typed pin in place of the GPS's, and the administrator's tax rate. */
export function officeLocationRules(
  member: Grants,
): FormRules<OfficeLocationValues, NamedLocation> {
  return {
    endpoint: locationFormRules.endpoint,
    schema: valuesSchema.transform(({ pin, useTaxRate, ...values }) => {
      const location = withoutHiddenValues({ ...values, lat: null, lng: null, ...pin });
      return can(member, 'administer') ? { ...location, useTaxRate } : location;
    }),
    valuesOf,
    warningFor: locationFormRules.warningFor,
  };
}

function valuesOf(location: NamedLocation | null): OfficeLocationValues {
  const { lat, lng, ...values } = locationFormRules.valuesOf(location);
  const rate = location?.useTaxRate ?? null;
  return {
    ...values,
    // With every digit, so that saving another field leaves the pin where it is.
    pin: lat === null ? '' : `${lat}, ${lng}`,
    useTaxRate: rate === null ? '' : percentForEditing(rate),
  };
}
