import { wholeAddress } from '@tracking/domain/address';
import type { Task, TaskKind } from '@tracking/domain/schemas/task';
import { describeTask } from '@tracking/domain/task-words';
import { mayDoTask } from '@tracking/domain/tasks';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { formatExactTime } from '../../../common/format-time.ts';
import { useSessionState } from '../../hooks/use-session.ts';
import type { TaskDetail } from '../../store/tasks/read-task-detail.ts';
import { BadgeRow } from '../../ui/badge.tsx';
import { Fact } from '../../ui/fact.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Notes } from '../../ui/notes.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { ContactFacts } from '../accounts/contact-facts.tsx';
import { siteHeading, whichSite } from '../locations/site-words.ts';
import { TaskBadges } from './task-badges.tsx';

const HOW_TO: Record<TaskKind, string> = {
  deliver: 'Scan each machine and move it to this site. That closes the task.',
  pickUp: 'Scan each machine and move it to your van. That closes the task.',
  swap: 'Scan the old machine and swap it. That closes the task.',
  service: 'Log service for each machine. That closes the task.',
};

export function TaskSummary({ detail }: { detail: TaskDetail }): ReactNode {
  const router = useRouter();
  const { task, site, contact } = detail;
  const where = [whichSite(site), wholeAddress(site)].filter((line) => line !== null);

  return (
    <>
      <Section>
        <Text variant="title" role="heading">
          {describeTask(task)}
        </Text>
        <BadgeRow>
          <TaskBadges task={task} />
        </BadgeRow>
        {task.note !== null && <Text selectable>{task.note}</Text>}
        {task.closedAt === null && <NextStep task={task} />}
      </Section>
      <ListRow
        dense
        title={siteHeading(site)}
        subtitle={where.join('\n')}
        onPress={() => router.navigate(`/location/${site.id}`)}
      />
      <Section>
        {task.dueOn !== null && <Fact name="Due" value={formatCalendarDate(task.dueOn)} />}
        {task.assigneeName !== null && <Fact name="For" value={task.assigneeName} />}
        <Fact name="Asked by" value={task.createdByName ?? 'The office'} />
        <Notes notes={site.notes} />
        <ContactFacts contact={contact} />
      </Section>
    </>
  );
}

function NextStep({ task }: { task: Task }): ReactNode {
  const mayDoIt = useSessionState(({ member }) => mayDoTask(member, task.kind));
  const { failure } = task;

  return (
    <>
      {failure && (
        <Notice
          tone="yellow"
          title={`${failure.memberName ?? 'Someone'}, ${formatExactTime(failure.failedAt)}`}
          message={failure.reason}
        />
      )}
      <Text variant="small" muted>
        {mayDoIt
          ? HOW_TO[task.kind]
          : 'Your permissions do not let you record this work. Ask your administrator.'}
      </Text>
    </>
  );
}
