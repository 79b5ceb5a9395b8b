import { canListAccountsBy, columnOf } from '@tracking/domain/account-list';
import {
  accountGroupSchema,
  accountSortSchema,
  type AccountKpisQuery,
} from '@tracking/domain/schemas/kpis';
import type { Grants } from '@tracking/domain/schemas/member';
import { z, type ZodType } from 'zod';
import { LONGEST_SEARCH } from '../../ui/search-field.tsx';

export type AccountView = Partial<Pick<AccountKpisQuery, 'q' | 'only' | 'sort'>>;

/** A link from a colleague who may see more still opens, without that sort or filter. */
export function accountViewSchemaFor(member: Grants): ZodType<AccountView> {
  return z.object({
    q: z.string().max(LONGEST_SEARCH).optional().catch(undefined),
    only: accountGroupSchema
      .refine((group) => canListAccountsBy(member, group))
      .optional()
      .catch(undefined),
    sort: accountSortSchema
      .refine((sort) => canListAccountsBy(member, columnOf(sort)))
      .optional()
      .catch(undefined),
  });
}
