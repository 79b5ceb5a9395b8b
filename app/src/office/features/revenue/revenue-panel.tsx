import { Group, Skeleton, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { formatMonth, monthOf, type Month } from '@tracking/domain/month';
import { can } from '@tracking/domain/permissions';
import type { Account } from '@tracking/domain/schemas/account';
import type { RevenueMonth } from '@tracking/domain/schemas/revenue';
import { useState, type ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { useToday } from '../../store/use-today.ts';
import { Notice } from '../../ui/notice.tsx';
import { Panel } from '../../ui/panel.tsx';
import { Problem } from '../../ui/problem.tsx';
import { TextButton } from '../../ui/text-button.tsx';
import { MonthDialog } from './month-dialog.tsx';
import { CHART_HEIGHT, MonthsChart } from './months-chart.tsx';
import { MonthsTable } from './months-table.tsx';

/** An account with no months shows no panel, only a way to type the first. */
export function RevenuePanel({ account }: { account: Account }): ReactNode {
  const { member } = useIdentity();
  const enabled = can(member, 'seeRevenue');
  const { data, error } = useApiQuery('/accounts/:id/revenue', { id: account.id, enabled });
  const [isTableShown, table] = useDisclosure();
  const [editing, setEditing] = useState<{ month?: Month } | null>(null);

  if (!enabled) return null;
  if (error) return <Problem message={`The months did not load. ${failureOf(error).message}`} />;
  if (!data)
    return account.revenueMonthCount ? <Skeleton height={CHART_HEIGHT} radius="md" /> : null;

  const { months } = data;
  const mayEdit = can(member, 'editAccounts');
  if (months.length === 0 && !mayEdit) return null;
  const typeButton = mayEdit && (
    <TextButton aria-haspopup="dialog" onClick={() => setEditing({})}>
      Enter a month’s revenue…
    </TextButton>
  );
  const actions = (
    <Group gap="0 16px">
      <TextButton aria-expanded={isTableShown} onClick={table.toggle}>
        {isTableShown ? 'Hide the table' : 'Show as a table'}
      </TextButton>
      {typeButton}
    </Group>
  );

  return (
    <div>
      {months.length === 0 ? (
        typeButton
      ) : (
        <Panel title="Revenue by month">
          <Stack gap="sm">
            <MonthsChart months={months} />
            {months.some(({ isCounted }) => !isCounted) && (
              <Text size="xs" c="dimmed">
                Gray months are not part of the annual revenue.
              </Text>
            )}
            <EarlyMonthsNotice months={months} />
            {actions}
            {isTableShown && (
              <MonthsTable
                months={months}
                onEdit={mayEdit ? (month) => setEditing({ month }) : undefined}
              />
            )}
          </Stack>
        </Panel>
      )}
      {editing && (
        <MonthDialog
          account={account}
          months={months}
          initialMonth={editing.month}
          onClose={() => setEditing(null)}
        />
      )}
    </div>
  );
}

function EarlyMonthsNotice({ months }: { months: RevenueMonth[] }): ReactNode {
  const currentMonth = monthOf(useToday());
  const early = months.filter(
    ({ month, wasEnteredEarly }) => wasEnteredEarly && month < currentMonth,
  );
  if (early.length === 0) return null;
  return (
    <Notice>
      Entered before the month had ended, so sales may be missing:{' '}
      {early.map(({ month }) => formatMonth(month)).join(', ')}. Import or type it again.
    </Notice>
  );
}
