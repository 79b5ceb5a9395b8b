import { ENDS_BEFORE_START } from '@tracking/domain/agreement';
import pg from 'pg';
import { errors, type ApiError } from '../errors.ts';

export const VEHICLE_REFUSALS = {
  hasAccount: 'Only storage can be a vehicle.',
  hasPin: 'A vehicle cannot have a pin.',
};

/** The constraints that a user's input can run into, and what to tell them. */
const REFUSALS: Record<string, ApiError> = {
  accounts_agreement_in_order: errors.invalid({ agreementEndsOn: ENDS_BEFORE_START }),
  accounts_unique_name: errors.conflict('name', 'Another account has this name.'),
  accounts_unique_number: errors.conflict('customerNumber', 'Another account has this number.'),
  assets_unique_code: errors.conflict('code', 'Another asset has this code.'),
  categories_unique_name: errors.conflict(
    'name',
    'Another category has this name. To join the two, merge them.',
  ),
  extra_fields_unique_name: errors.conflict('name', 'There is already a field with this name.'),
  filed_years_pkey: errors.conflict('year', 'This year is already marked as filed.'),
  locations_unique_name: errors.conflict('name', 'This account has a location with this name.'),
  locations_unique_storage_name: errors.conflict('name', 'Another storage location has this name.'),
  locations_vehicle_is_storage: errors.invalid({ isVehicle: VEHICLE_REFUSALS.hasAccount }),
  locations_vehicle_has_no_pin: errors.invalid({ isVehicle: VEHICLE_REFUSALS.hasPin }),
  logins_email_key: errors.conflict('password', 'This address has just got a login. Try again.'),
  routes_unique_name: errors.conflict(
    'name',
    "Another route has this name. To join the two, put this one's locations on it.",
  ),
  members_one_active_company: errors.conflict(
    'email',
    'This login is active in another company, whose administrator must deactivate it first.',
  ),
};

export function explainConstraint(error: unknown): ApiError | undefined {
  if (!(error instanceof pg.DatabaseError) || error.constraint === undefined) return undefined;
  return REFUSALS[error.constraint];
}
