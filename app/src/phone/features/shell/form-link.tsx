import type { Action } from '@tracking/domain/permissions';
import { useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useCan } from '../../hooks/use-session.ts';
import { Button } from '../../ui/button.tsx';

interface FormLinkProps {
  label: string;
  needs: Action;
  href: Href;
}

/** A plain button that opens a form, and is hidden from a member who may not save it. */
export function FormLink({ label, needs, href }: FormLinkProps): ReactNode {
  const router = useRouter();
  if (!useCan(needs)) return null;
  return <Button label={label} variant="plain" onPress={() => router.navigate(href)} />;
}
