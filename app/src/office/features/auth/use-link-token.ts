import { useLocalSearchParams } from 'expo-router';

/** The token of a link that ends `#token=...`. Empty when the link has lost it. */
export function useLinkToken(): string {
  const { '#': fragment } = useLocalSearchParams<{ '#'?: string }>();
  return new URLSearchParams(fragment).get('token') ?? '';
}
