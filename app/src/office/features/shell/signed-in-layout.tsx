import { Navigator, Redirect, Slot, usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSessionStore } from '../../store/session.ts';
import { SignedInProvider } from '../../store/signed-in.tsx';
import { hrefOf } from '../../store/use-url-state.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { Confirmation } from './confirmation.tsx';
import { NotAllowed } from './not-allowed.tsx';
import { PageRouter } from './page-router.ts';
import { missingAccess } from './sections.ts';
import { Shell } from './shell.tsx';

export function SignedInLayout(): ReactNode {
  const session = useSessionStore((state) => state.session);
  if (session === null) return <RedirectToSignIn />;

  return (
    <Navigator router={PageRouter}>
      <SignedInProvider key={session.token} session={session}>
        <Shell>
          <CurrentPage />
        </Shell>
        <Confirmation />
      </SignedInProvider>
    </Navigator>
  );
}

function CurrentPage(): ReactNode {
  const { member } = useIdentity();
  const pathname = usePathname();
  const missing = missingAccess(member, pathname);
  if (missing !== null) return <NotAllowed action={missing} />;
  // Keyed, so that one record's page never keeps the state of another's.
  return <Slot key={pathname} />;
}

function RedirectToSignIn(): ReactNode {
  // Read once, as the redirect itself changes the URL.
  const [wanted] = useState(window.location.pathname + window.location.search);
  return <Redirect href={hrefOf('/sign-in', { next: wanted === '/' ? undefined : wanted })} />;
}
