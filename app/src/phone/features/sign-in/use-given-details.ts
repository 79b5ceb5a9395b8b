import type { SignInDetails } from '@tracking/domain/sign-in-link';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { detailsOfParams } from './sign-in-link.ts';

interface GivenDetails {
  details: SignInDetails | null;
  /** Rises each time that details are given, even the same ones. */
  count: number;
  take: (details: SignInDetails) => void;
}

/** The latest details from a scanned set-up code, or from a link that opened the app. */
export function useGivenDetails(): GivenDetails {
  const linked = detailsOfParams(useLocalSearchParams());
  const [lastLinked, setLastLinked] = useState(linked);
  const [given, setGiven] = useState({ details: linked, count: 0 });

  function take(details: SignInDetails): void {
    setGiven(({ count }) => ({ details, count: count + 1 }));
  }

  const isSameLink =
    linked?.serverUrl === lastLinked?.serverUrl && linked?.email === lastLinked?.email;
  if (linked !== null && !isSameLink) {
    setLastLinked(linked);
    take(linked);
  }
  return { ...given, take };
}
