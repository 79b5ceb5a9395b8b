import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { sectionsFor } from './sections.ts';

export function StartPage(): ReactNode {
  const [first] = sectionsFor(useIdentity().member);
  return first && <Redirect href={first.href} />;
}
