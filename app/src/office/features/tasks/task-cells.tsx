import { Anchor, Group, Stack, Text } from '@mantine/core';
import type { ListedTask, TaskMachine } from '@tracking/domain/schemas/task';
import { describeProgress, describeTask, WORK_WORDS } from '@tracking/domain/task-words';
import { useState, type ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { CompanyTime } from '../../ui/company-time.tsx';
import { Muted } from '../../ui/muted.tsx';
import { assetPath } from '../../ui/paths.ts';
import { QuietLink } from '../../ui/record-links.tsx';
import { Tag } from '../../ui/tag.tsx';
import { lackOfPermission } from './person-warning.ts';

const MACHINES_SHOWN = 4;

interface MachineLine {
  assetId: string;
  code: string;
  /** What has become of it. */
  news: string | null;
}

/** What is asked, its machines and what has become of each, and the note. */
export function requestOf(task: ListedTask): ReactNode {
  return (
    <Stack gap={2}>
      <Text inherit fw={500}>
        {describeTask(task)}
      </Text>
      <Machines lines={machineLinesOf(task)} />
      {task.note && <Muted>{task.note}</Muted>}
    </Stack>
  );
}

function machineLinesOf(task: ListedTask): MachineLine[] {
  const done = task.work.map(({ assetId, assetCode, action }) => ({
    assetId,
    code: assetCode,
    news: WORK_WORDS[action].toLowerCase(),
  }));
  const waiting = task.machines.filter(({ id }) => !done.some(({ assetId }) => assetId === id));
  return [
    ...waiting.map((machine) => ({
      assetId: machine.id,
      code: machine.code,
      news: obstacleOf(machine, task),
    })),
    ...done,
  ];
}

/** Why a driver would not find the machine as the task expects. */
function obstacleOf(machine: TaskMachine, task: ListedTask): string | null {
  if (machine.deletedAt !== null) return 'deleted';
  if (task.closedAt !== null) return null;
  const isThere = machine.locationId === task.locationId;
  if (task.kind === 'deliver') return isThere ? 'already there' : null;
  return isThere ? null : 'now elsewhere';
}

function Machines({ lines }: { lines: MachineLine[] }): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  if (lines.length === 0) return null;

  return (
    <Group gap="0 var(--mantine-spacing-md)" fz="xs">
      {(showsAll ? lines : lines.slice(0, MACHINES_SHOWN)).map(({ assetId, code, news }) => (
        <Text key={assetId} span inherit c="dimmed" lh="1.5rem">
          <QuietLink href={assetPath(assetId)}>
            {code} {news}
          </QuietLink>
        </Text>
      ))}
      {lines.length > MACHINES_SHOWN && (
        <Anchor
          component="button"
          type="button"
          inherit
          lh="1.5rem"
          onClick={() => setShowsAll(!showsAll)}
        >
          {showsAll ? 'Show fewer' : `${lines.length - MACHINES_SHOWN} more`}
        </Anchor>
      )}
    </Group>
  );
}

export function personOf(task: ListedTask): ReactNode {
  const { personName, personId, assigneeId, closedAt } = task;
  if (personId === null) return <Muted>{closedAt === null ? 'Nobody yet' : 'Not assigned'}</Muted>;

  const name = personName ?? 'An invited user';
  return (
    <Stack gap={2}>
      <div>
        {name} {assigneeId === null && <Muted>· route</Muted>}
      </div>
      {closedAt === null && !task.personMayDoIt && (
        <Muted>{lackOfPermission(name, task.kind)}</Muted>
      )}
    </Stack>
  );
}

export function dueOf({ dueOn }: ListedTask): ReactNode {
  return dueOn === null ? <Muted>No date</Muted> : formatCalendarDate(dueOn);
}

export function stateOf(task: ListedTask): ReactNode {
  const progress = describeProgress(task);
  return (
    <Stack gap={2}>
      <Group gap="xs">
        {stateTagOf(task)}
        {progress && <span>{progress}</span>}
      </Group>
      {task.state === 'failed' && reasonOf(task)}
      {task.closedAt !== null && (
        <Muted>
          <CompanyTime instant={task.closedAt} dateOnly />, {closingOf(task)}
        </Muted>
      )}
    </Stack>
  );
}

function stateTagOf({ state, isLate }: ListedTask): ReactNode {
  if (state === 'done') return <Tag status="green">Done</Tag>;
  if (state === 'failed') return <Tag status="red">Failed</Tag>;
  if (state === 'cancelled') return <Tag>Cancelled</Tag>;
  return isLate ? <Tag status="yellow">Late</Tag> : <Tag>Open</Tag>;
}

export function reasonOf({ failure }: ListedTask): ReactNode {
  if (failure === null) return null;
  return (
    <>
      <div>“{failure.reason}”</div>
      <Muted>
        {failure.memberName}, <CompanyTime instant={failure.failedAt} dateOnly />
      </Muted>
    </>
  );
}

function closingOf({ state, closedByHand, closedByName, work }: ListedTask): string {
  const closer = closedByName ?? 'the server’s operator';
  if (closedByHand) return state === 'done' ? `marked by ${closer}` : `by ${closer}`;
  if (state === 'cancelled') return 'as its machines were deleted';
  const doer = work.at(-1)?.memberName;
  return doer ? `by ${doer}` : 'by a move made in the office';
}
