import { Button, Group, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { formatPercent } from '@tracking/domain/percent';
import { can } from '@tracking/domain/permissions';
import Plus from 'lucide-react/icons/plus';
import Store from 'lucide-react/icons/store';
import type { ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { PageHeader } from '../../ui/page-header.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { RefreshButton } from '../../ui/refresh-button.tsx';
import { Empty, NoMatch } from '../../ui/states.tsx';
import { AccountFormDialog } from '../accounts/account-form-dialog.tsx';
import { UploadListButton } from '../import/upload-list-button.tsx';
import { accountTableFor } from './account-columns.tsx';
import { AccountFilters } from './account-filters.tsx';
import { accountViewSchemaFor } from './account-view.ts';

export default function AccountListPage(): ReactNode {
  const { member, company } = useIdentity();
  const urlState = useUrlState(accountViewSchemaFor(member));
  const list = usePagedList('/kpis/accounts', urlState.view);
  const [isAdding, form] = useDisclosure();

  const mayAdd = can(member, 'editAccounts');
  const { q, only, kept } = urlState.view;
  const companyHasNoAccounts = list.isEmpty && !q && !only && !kept;
  const target = formatPercent(company.targetReturnPercent);

  return (
    <>
      <PageHeader
        title="Accounts"
        description={
          can(member, 'seeRevenue') &&
          `Return is annual revenue over loaned value. The target is ${target}.`
        }
      >
        <RefreshButton />
        {mayAdd && (
          <Button size="xs" leftSection={<Plus size={14} />} onClick={form.open}>
            New account
          </Button>
        )}
      </PageHeader>
      {companyHasNoAccounts ? (
        <Empty
          icon={Store}
          title="No accounts yet"
          description={
            mayAdd
              ? 'An account is a customer that you lend equipment to.'
              : 'Your administrator adds the customers that you lend equipment to.'
          }
        >
          <Group justify="center" gap="sm">
            {mayAdd && <Button onClick={form.open}>Add the first account</Button>}
            <UploadListButton kind="accounts" variant="default" />
          </Group>
        </Empty>
      ) : (
        <Stack gap="md">
          <AccountFilters urlState={urlState} />
          <PagedTable
            {...accountTableFor(member, only)}
            list={list}
            total={list.query.data?.total}
            empty={<NoMatch things="accounts" clearHref="/accounts" />}
          />
        </Stack>
      )}
      {isAdding && <AccountFormDialog account={null} onClose={form.close} />}
    </>
  );
}
