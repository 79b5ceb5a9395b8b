import type { Task, TaskKind } from '@tracking/domain/schemas/task';
import { describeTask } from '@tracking/domain/task-words';
import { mayDoTask } from '@tracking/domain/tasks';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { useExactTime } from '../../hooks/use-exact-time.ts';
import { useSessionState } from '../../hooks/use-session.ts';
import type { TaskDetail } from '../../store/tasks/read-task-detail.ts';
import { BadgeRow } from '../../ui/badge.tsx';
import { Figure, FigureGrid } from '../../ui/figure.tsx';
import { LinkRow } from '../../ui/link-row.tsx';
import { Notes } from '../../ui/notes.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Section, SectionHeading } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { ContactFacts } from '../accounts/contact-facts.tsx';
import { addressUnder, shortSiteName, whichSite } from '../locations/site-words.ts';
import { TaskBadges } from './task-badges.tsx';

const HOW_TO: Record<TaskKind, string> = {
  deliver: 'Scan each machine and move it to this site. That closes the task.',
  pickUp: 'On the visit, scan each machine and tap Pick up. That closes the task.',
  swap: 'Scan the old machine and swap it. That closes the task.',
  service: 'Log service for each machine. That closes the task.',
  search: 'Scan each machine, wherever you find it. That closes the task.',
};

export function TaskSummary({ detail }: { detail: TaskDetail }): ReactNode {
  const router = useRouter();
  const { task, site, contact } = detail;
  const address = addressUnder(whichSite(site), site);
  const where = [shortSiteName(site), address].filter((line) => line !== null);
  const hasAccessFacts = Boolean(site.notes ?? contact.contactName ?? contact.phone);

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
      <LinkRow
        name="Where"
        value={where.join('\n')}
        onPress={() => router.navigate(`/location/${site.id}`)}
      />
      {hasAccessFacts && (
        <Section>
          <Notes notes={site.notes} />
          <ContactFacts contact={contact} />
        </Section>
      )}
    </>
  );
}

/** Who asked, whom and by when. */
export function TaskFacts({ task }: { task: Task }): ReactNode {
  return (
    <>
      <SectionHeading>Details</SectionHeading>
      <Section>
        <FigureGrid>
          {task.dueOn !== null && <Figure name="Due" value={formatCalendarDate(task.dueOn)} />}
          <Figure name="For" value={task.assigneeName ?? "The route's driver"} />
          <Figure name="Asked by" value={task.createdByName ?? 'The office'} />
        </FigureGrid>
      </Section>
    </>
  );
}

function NextStep({ task }: { task: Task }): ReactNode {
  const exactTime = useExactTime();
  const mayDoIt = useSessionState(({ member }) => mayDoTask(member, task.kind));
  const { failure } = task;

  return (
    <>
      {failure && (
        <Notice
          tone="yellow"
          title={`${failure.memberName ?? 'Someone'}, ${exactTime(failure.failedAt)}`}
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
