import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { useAuth } from '../../hooks/use-auth.ts';
import { useSession } from '../../hooks/use-session.ts';
import { Button } from '../../ui/button.tsx';

export function SignOutButton(): ReactNode {
  const { signOut } = useAuth();
  const session = useSession();

  async function confirmSignOut(): Promise<void> {
    const { unsentCount, rejected } = session.state.getState();
    const count = unsentCount + rejected.length;
    const isAgreed = await session.device.confirm({
      title: `Sign out ${session.owner.memberName}?`,
      message:
        count > 0
          ? `${countOf(count, 'unsent item')} will wait on this phone until you sign in again.`
          : 'You will need a connection to sign in again.',
      confirmLabel: 'Sign out',
    });
    if (isAgreed) await signOut(session);
  }

  return <Button label="Sign out" variant="secondary" onPress={() => void confirmSignOut()} />;
}
