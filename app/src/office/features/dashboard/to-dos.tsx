import { Skeleton, Text } from '@mantine/core';
import { can } from '@tracking/domain/permissions';
import type { ReviewGroup } from '@tracking/domain/schemas/revenue';
import ChevronRight from 'lucide-react/icons/chevron-right';
import type { ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { hrefOf } from '../../store/use-url-state.ts';
import { Link } from '../../ui/link.tsx';
import { Panel } from '../../ui/panel.tsx';
import { Problem } from '../../ui/problem.tsx';
import { hrefOfGroup } from '../attention/group-tiles.tsx';
import { GROUPS } from '../attention/groups.ts';
import classes from './dashboard.module.css';
import { describeToDo, nextStepOf, type ToDo } from './to-do-words.ts';

export function ToDos(): ReactNode {
  const isAdmin = can(useIdentity().member, 'administer');
  return <Panel title="What needs doing">{isAdmin ? <AllToDos /> : <AccountToDos />}</Panel>;
}

function AllToDos(): ReactNode {
  const { data: summary, error } = useApiQuery('/attention');
  if (!summary) return <NotLoaded error={error} />;

  const toDos = GROUPS.map((group) => ({
    group: group.key,
    count: summary[group.key].count,
    href: hrefOfGroup(group),
  }));
  return <ToDoList toDos={toDos} allClear="Nothing needs attention." />;
}

/** A bookkeeper may not open Attention, and finds these in the list of accounts. */
function AccountToDos(): ReactNode {
  const stopped = useAccountToDo('stoppedBuying');
  const below = useAccountToDo('belowMinimum');
  if (!stopped.toDo || !below.toDo) return <NotLoaded error={stopped.error ?? below.error} />;

  return (
    <ToDoList
      toDos={[stopped.toDo, below.toDo]}
      allClear="Accounts show here when their monthly sales stop, or fall below their minimum."
    />
  );
}

function useAccountToDo(group: ReviewGroup): { toDo: ToDo | undefined; error: Error | null } {
  const filter = { only: group, kept: 'false' };
  const { data, error } = useApiQuery('/kpis/accounts', { params: { ...filter, limit: 1 } });
  const href = hrefOf('/accounts', filter);
  return { toDo: data && { group, count: data.total, href }, error };
}

function NotLoaded({ error }: { error: Error | null }): ReactNode {
  if (error) return <Problem message={`This list did not load. ${failureOf(error).message}`} />;
  return <Skeleton height={72} />;
}

function ToDoList({ toDos, allClear }: { toDos: ToDo[]; allClear: string }): ReactNode {
  const waiting = toDos.filter(({ count }) => count > 0);
  if (waiting.length === 0) {
    return (
      <Text size="sm" c="dimmed">
        {allClear}
      </Text>
    );
  }

  return (
    <ul className={classes.toDos}>
      {waiting.map((toDo) => (
        <li key={toDo.group}>
          <Link href={toDo.href}>
            {describeToDo(toDo)}{' '}
            <span className={classes.nextStep}>
              {nextStepOf(toDo)}
              <ChevronRight size={14} />
            </span>
          </Link>
        </li>
      ))}
    </ul>
  );
}
