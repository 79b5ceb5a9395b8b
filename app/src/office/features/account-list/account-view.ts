import { canListAccountsBy, columnOf } from '@tracking/domain/account-list';
import {
  accountGroupSchema,
  accountSortSchema,
  type AccountKpisQuery,
} from '@tracking/domain/schemas/kpis';
import type { Grants } from '@tracking/domain/schemas/member';
import { z, type ZodType } from 'zod';
import { MAX_SEARCH_LENGTH } from '../../ui/search-field.tsx';

export type AccountView = Partial<Pick<AccountKpisQuery, 'q' | 'only' | 'sort'>> & {
  kept?: 'true' | 'false';
};

/** Drops any sort or filter that this member may not use, so an administrator's link still opens. */
export function accountViewSchemaFor(member: Grants): ZodType<AccountView> {
  return z.object({
    q: z.string().max(MAX_SEARCH_LENGTH).optional().catch(undefined),
    only: accountGroupSchema
      .refine((group) => canListAccountsBy(member, group))
      .optional()
      .catch(undefined),
    kept: z
      .enum(['true', 'false'])
      .refine(() => canListAccountsBy(member, 'kept'))
      .optional()
      .catch(undefined),
    sort: accountSortSchema
      .refine((sort) => canListAccountsBy(member, columnOf(sort)))
      .optional()
      .catch(undefined),
  });
}
