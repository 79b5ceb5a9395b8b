import { searchWords } from '@tracking/domain/search';
import { sql, type Statement } from '../../device/sql.ts';

// Each of these holds when every word of the query is found, in any of the record's parts.

export function accountHasWords(query: string): Statement {
  return everyWord(query, (word) => sql`instr(search_text || detail_search_text, ${word})`);
}

export function locationHasWords(query: string): Statement {
  return everyWord(
    query,
    (word) => sql`instr(locations.search_text || locations.detail_search_text, ${word})
      or locations.account_id in ${accountsWith(word)}`,
  );
}

export function assetHasWords(query: string): Statement {
  return everyWord(
    query,
    (word) => sql`instr(assets.search_text, ${word}) or assets.location_id in (
      select id from locations where instr(search_text, ${word}) or account_id in ${accountsWith(word)}
    )`,
  );
}

function accountsWith(word: string): Statement {
  return sql`(select id from accounts where instr(search_text, ${word}))`;
}

function everyWord(query: string, isFound: (word: string) => Statement): Statement {
  let condition = sql`true`;
  for (const word of searchWords(query)) condition = sql`${condition} and (${isFound(word)})`;
  return condition;
}
