import { router, usePathname, useRoute } from 'expo-router';
import { z, type ZodType } from 'zod';

type Params = Record<string, string | string[] | undefined>;

/** For a part of a page, such as its pager, that must keep whatever else the address holds. */
export const anyViewSchema: ZodType<Params> = z.record(
  z.string(),
  z
    .union([z.string(), z.array(z.string())])
    .optional()
    .catch(undefined),
);

export interface Address<View> {
  view: View;
  /** The address of this page with these changes, for a link. */
  hrefWith: (changes: Partial<View>) => string;
  /** Goes there, as a step that Back undoes. */
  go: (changes: Partial<View>) => void;
  /** Goes there with no step in the history, as befits each letter of a search. */
  amend: (changes: Partial<View>) => void;
}

/**
 * What a page shows (its filters, search and page number) lives in its address and nowhere else.
 * Give each field of the schema a `catch`, so that a mangled link still opens.
 */
export function useAddress<View extends Params>(schema: ZodType<View>): Address<View> {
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
    go: (changes) => router.navigate(hrefWith(changes)),
    amend: (changes) => router.setParams(paramsWith(changes)),
  };
}

export function hrefOf(pathname: string, params: Params): string {
  const query = new URLSearchParams();
  for (const [name, values = []] of Object.entries(params)) {
    for (const value of [values].flat()) query.append(name, value);
  }
  return query.size === 0 ? pathname : `${pathname}?${query}`;
}
