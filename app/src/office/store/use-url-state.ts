import { router, usePathname, useRoute } from 'expo-router';
import { z, type ZodType } from 'zod';

type Params = Record<string, string | string[] | undefined>;

/** For a part of a page, such as its pager, that must keep whatever else the URL holds. */
export const anyViewSchema: ZodType<Params> = z.record(
  z.string(),
  z
    .union([z.string(), z.array(z.string())])
    .optional()
    .catch(undefined),
);

export interface UrlState<View> {
  view: View;
  /** The URL of this page with these changes, for a link. */
  hrefWith: (changes: Partial<View>) => string;
  /** Applies the changes as a new history entry, which Back undoes. */
  push: (changes: Partial<View>) => void;
  /** Applies the changes with no new history entry, as for each letter of a search. */
  replace: (changes: Partial<View>) => void;
}

/**
 * What a page shows (its filters, search and page number) lives in its URL and nowhere else.
 * Give each field of the schema a `catch`, so that a malformed link still opens.
 */
export function useUrlState<View extends Params>(schema: ZodType<View>): UrlState<View> {
  const pathname = usePathname();
  // `useLocalSearchParams` decodes a second time, which would turn the code `A%42` into `AB`.
  const view = schema.parse(useRoute().params ?? {});

  function paramsWith(changes: Partial<View>): Params {
    // Any change but paging itself leads back to the first page.
    return { ...view, after: undefined, ...changes };
  }

  function hrefWith(changes: Partial<View>): string {
    // The id of a record's page is among the params, but the path holds it already.
    return hrefOf(pathname, { ...paramsWith(changes), id: undefined });
  }

  return {
    view,
    hrefWith,
    push: (changes) => router.navigate(hrefWith(changes)),
    replace: (changes) => router.setParams(paramsWith(changes)),
  };
}

export function hrefOf(pathname: string, params: Params): string {
  const query = new URLSearchParams();
  for (const [name, values = []] of Object.entries(params)) {
    for (const value of [values].flat()) query.append(name, value);
  }
  return query.size === 0 ? pathname : `${pathname}?${query}`;
}
