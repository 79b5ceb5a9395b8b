import { Group, Text } from '@mantine/core';
import { formatMoney } from '@tracking/domain/money';
import { can } from '@tracking/domain/permissions';
import type { AccountKpis } from '@tracking/domain/schemas/kpis';
import type { ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import type { Api } from '../../store/api.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { useSave } from '../../store/use-save.ts';
import { BusyButton } from '../../ui/busy-button.tsx';
import { useFocusRecovery } from '../../ui/focus.ts';
import { Notice } from '../../ui/notice.tsx';
import { Problem } from '../../ui/problem.tsx';
import { KeepButton } from './keep-button.tsx';
import { ReviewButtons } from './review-buttons.tsx';

/** Says why an account is up for the owner's review, or until when it is kept. */
export function ReviewNotice({ accountId }: { accountId: string }): ReactNode {
  const { member, company } = useIdentity();
  const { data: account } = useApiQuery('/kpis/accounts/:id', { id: accountId });
  if (!account) return null;

  const reason = reasonOf(account, company.currency);
  if (account.keptUntil) {
    return (
      <Group gap="sm">
        <Text size="sm" miw={0}>
          <b>Kept until {formatCalendarDate(account.keptUntil)}.</b> {reason}{' '}
          {account.keptNote && <q>{account.keptNote}</q>}
        </Text>
        {can(member, 'editAccounts') && (
          <Group gap="sm">
            <KeepButton account={account} />
            <StopKeepingButton account={account} />
          </Group>
        )}
      </Group>
    );
  }
  if (reason === null) return null;

  return (
    <Notice>
      <Group gap="sm">
        {reason}
        <Group gap="sm">
          <ReviewButtons account={account} />
        </Group>
      </Group>
    </Notice>
  );
}

/** The gravest one. */
function reasonOf(account: AccountKpis, currency: string): string | null {
  if (account.stoppedBuying) {
    return 'Stopped buying: it bought nothing in its latest two months, and still has equipment.';
  }
  if (account.belowMinimum) {
    const average = formatMoney(account.monthlyAverageCents ?? 0, currency);
    const minimum = formatMoney(account.monthlyMinimumCents ?? 0, currency);
    return `Below minimum: its latest three months average ${average}, and it agreed to ${minimum}.`;
  }
  return account.shortfallCents ? 'Under-performing: its return is short of the target.' : null;
}

function StopKeepingButton({ account }: { account: AccountKpis }): ReactNode {
  const { run, isPending, failure } = useSave();
  useFocusRecovery();

  async function stopKeeping(api: Api): Promise<string> {
    await api.delete('/accounts/:id/keep', { id: account.id });
    return `${account.name} is no longer kept`;
  }

  return (
    <>
      <BusyButton variant="default" size="xs" loading={isPending} onClick={() => run(stopKeeping)}>
        Stop keeping
      </BusyButton>
      <Problem message={failure?.message} />
    </>
  );
}
