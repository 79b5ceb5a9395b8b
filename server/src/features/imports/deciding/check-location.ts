import { newLocationSchema } from '@tracking/domain/schemas/location';
import { VEHICLE_REFUSALS } from '../../../db/constraints.ts';
import { fieldErrorsOf } from '../../../errors.ts';
import type { Problems } from './decision.ts';
import type { Owner, RowFields } from './load-locations.ts';

export function checkLocation(owner: Owner, fields: RowFields): Problems {
  const { error } = newLocationSchema.safeParse(fields);
  if (error) return fieldErrorsOf(error, 'locationName');
  // A row can give one zero to a location whose other coordinate is zero already.
  if (fields.lat === 0 && fields.lng === 0) return { lat: '0, 0 is not a pin.' };

  if (owner?.active === false && fields.active !== false) {
    return { accountName: 'This account is deactivated.' };
  }
  if (!fields.isVehicle) return {};
  if (owner !== null) return { isVehicle: VEHICLE_REFUSALS.hasAccount };
  return typeof fields.lat === 'number' ? { isVehicle: VEHICLE_REFUSALS.hasPin } : {};
}
