import { can } from '@tracking/domain/permissions';
import type { AccountKpis } from '@tracking/domain/schemas/kpis';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { AskForPickupButton } from '../tasks/ask-buttons.tsx';
import { KeepButton } from './keep-button.tsx';

interface ReviewButtonsProps {
  account: Pick<AccountKpis, 'id' | 'name' | 'assetCount' | 'keptUntil' | 'keptNote'>;
}

/** The two answers to an account that does not buy enough, as far as the member may give them. */
export function ReviewButtons({ account }: ReviewButtonsProps): ReactNode {
  const { member } = useIdentity();
  return (
    <>
      {account.assetCount > 0 && <AskForPickupButton account={account} />}
      {can(member, 'editAccounts') && <KeepButton account={account} />}
    </>
  );
}
