type Part = string | null | undefined;

export interface AddressParts {
  address?: Part;
  city?: Part;
  state?: Part;
  postalCode?: Part;
}

/** On one line, as "12 Main St, Dover, NJ 07801". Null when no part is known. */
export function wholeAddress({ address, city, state, postalCode }: AddressParts): string | null {
  const region = [state, postalCode].filter(Boolean).join(' ');
  const line = [address, city, region].filter(Boolean).join(', ');
  return line === '' ? null : line;
}
