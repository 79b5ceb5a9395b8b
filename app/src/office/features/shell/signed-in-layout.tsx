import { Navigator, Redirect, Slot, usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSessionStore } from '../../store/session.ts';
import { SignedInProvider } from '../../store/signed-in.tsx';
import { hrefOf } from '../../store/use-address.ts';
import { PageRouter } from './page-router.ts';
import { Shell } from './shell.tsx';

export function SignedInLayout(): ReactNode {
  const session = useSessionStore((state) => state.session);
  const pathname = usePathname();
  if (session === null) return <RedirectToSignIn />;

  return (
    <Navigator router={PageRouter}>
      <SignedInProvider key={session.token} session={session}>
        <Shell>
          {/* Keyed, so that one record's page never keeps the state of another's. */}
          <Slot key={pathname} />
        </Shell>
      </SignedInProvider>
    </Navigator>
  );
}

function RedirectToSignIn(): ReactNode {
  // Read once, as the redirect itself changes the address.
  const [wanted] = useState(window.location.pathname + window.location.search);
  return <Redirect href={hrefOf('/sign-in', { next: wanted === '/' ? undefined : wanted })} />;
}
