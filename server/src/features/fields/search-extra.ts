import type { Member } from '@tracking/domain/schemas/member';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { hasWords } from '../../db/conditions.ts';
import { hiddenFieldIds } from './read-fields.ts';

/** The search text of all of a record's extra fields. The search indexes hold this expression. */
const ALL_EXTRA_TEXT = sql`
  case when extra_search = '{}' then '' else jsonb_path_query_array(extra_search, '$.*')::text end
`;

/** The search text of a record's extra fields, without these. */
export function extraTextWithout(fieldIds: Expression<string[]>): RawBuilder<string> {
  return sql`jsonb_path_query_array(extra_search - ${fieldIds}, '$.*')::text`;
}

/** Each word of the query is in this search text, or in an extra field that the member may see. */
export function hasWordsWithExtra(
  member: Member,
  text: Expression<string>,
  query: string,
): Expression<SqlBool> {
  const hidden = hiddenFieldIds(member);
  const inAnyField = hasWords(sql`${text} || ${ALL_EXTRA_TEXT}`, query);
  const inVisibleFields = hasWords(sql`${text} || ${extraTextWithout(hidden)}`, query);
  // The index answers the first, and knows nothing of who may see what.
  return sql`(${inAnyField} and (not extra_search ?| ${hidden} or ${inVisibleFields}))`;
}
