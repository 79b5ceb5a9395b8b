import { Button, Group, Stack } from '@mantine/core';
import { useQueryClient } from '@tanstack/react-query';
import UserPlus from 'lucide-react/icons/user-plus';
import UserX from 'lucide-react/icons/user-x';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useUrlState } from '../../store/use-url-state.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { LinkTabs } from '../../ui/link-tabs.tsx';
import { Link } from '../../ui/link.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { RefreshButton } from '../../ui/refresh-button.tsx';
import { MAX_SEARCH_LENGTH, SearchField } from '../../ui/search-field.tsx';
import { Empty, NoMatch } from '../../ui/states.tsx';
import { InviteDialog } from './invite-dialog.tsx';
import type { ChosenAction } from './member-actions.tsx';
import { useFollowInviteMail } from './use-follow-invite-mail.ts';
import { userTable } from './user-columns.tsx';

const usersViewSchema = z.object({
  tab: z.literal('inactive').optional().catch(undefined),
  q: z.string().max(MAX_SEARCH_LENGTH).optional().catch(undefined),
});

export default function UsersPage(): ReactNode {
  const cache = useQueryClient();
  const { view, hrefWith, replace } = useUrlState(usersViewSchema);
  const active = view.tab === undefined;
  const list = usePagedList('/members', { q: view.q, active });
  useFollowInviteMail(list);
  const [isInviting, setIsInviting] = useState(false);
  // Held here and not in the row, which may leave the list while its dialog is open.
  const [chosen, setChosen] = useState<ChosenAction | null>(null);

  function closeDialog(): void {
    setIsInviting(false);
    setChosen(null);
    void cache.invalidateQueries({ queryKey: ['members'] });
  }

  return (
    <>
      <PageHeader title="Users">
        <RefreshButton />
        <Button size="xs" leftSection={<UserPlus size={14} />} onClick={() => setIsInviting(true)}>
          Invite user
        </Button>
      </PageHeader>
      <Stack gap="md">
        <LinkTabs
          label="Which users"
          tabs={[
            { label: 'Active and invited', href: hrefWith({ tab: undefined }), isCurrent: active },
            { label: 'Inactive', href: hrefWith({ tab: 'inactive' }), isCurrent: !active },
          ]}
        />
        <Group>
          <SearchField
            label="Search users"
            placeholder="Name or e-mail"
            value={view.q}
            onSearch={(q) => replace({ q })}
          />
        </Group>
        <PagedTable
          {...userTable(setChosen)}
          list={list}
          empty={
            view.q ? (
              <NoMatch things="users" clearHref={hrefWith({ q: undefined })} />
            ) : (
              <NobodyInactive />
            )
          }
        />
      </Stack>
      {isInviting && <InviteDialog onClose={closeDialog} />}
      {chosen && <chosen.action.Dialog member={chosen.member} onClose={closeDialog} />}
    </>
  );
}

/** Only this tab can be empty: the active members include the current user. */
function NobodyInactive(): ReactNode {
  return (
    <Empty
      icon={UserX}
      title="Nobody is inactive"
      description="Deactivated users and cancelled invites are kept here, so that you can bring them back."
    >
      <Button component={Link} href="/users" variant="default">
        Show active users
      </Button>
    </Empty>
  );
}
