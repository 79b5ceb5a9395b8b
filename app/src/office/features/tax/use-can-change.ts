import { can } from '@tracking/domain/permissions';
import { useIdentity } from '../../store/use-identity.ts';

/** A member who may only view reports sees no control that pays, fills in or files. */
export function useCanChange(): boolean {
  return can(useIdentity().member, 'administer');
}
