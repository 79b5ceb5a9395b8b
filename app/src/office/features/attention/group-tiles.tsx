import type { AttentionGroup, AttentionSummary } from '@tracking/domain/schemas/attention';
import type { ReactNode } from 'react';
import { hrefOf } from '../../store/use-url-state.ts';
import { Link } from '../../ui/link.tsx';
import classes from './attention.module.css';
import { HeldValue, TallyValue } from './cells.tsx';
import { GROUPS, type InboxGroup } from './groups.ts';

interface GroupTilesProps {
  summary: AttentionSummary;
  current: InboxGroup;
}

export function hrefOfGroup(group: InboxGroup): string {
  return hrefOf('/attention', { group: group.slug });
}

/** Each group's count and value, as a link to its rows. */
export function GroupTiles({ summary, current }: GroupTilesProps): ReactNode {
  const shown = GROUPS.filter(
    (group) => !group.isHiddenWhenEmpty || summary[group.key].count > 0 || group === current,
  );
  return (
    <nav aria-label="Reasons" className={classes.tiles}>
      {shown.map((group) => (
        <Link
          key={group.key}
          href={hrefOfGroup(group)}
          className={classes.tile}
          aria-current={group === current}
        >
          <div>{group.title}</div>
          <Figures tally={summary[group.key]} />
        </Link>
      ))}
    </nav>
  );
}

function Figures({ tally }: { tally: AttentionSummary[AttentionGroup] }): ReactNode {
  return (
    <div className={classes.figures}>
      <div className={classes.count}>{tally.count.toLocaleString()}</div>
      {tally.count > 0 && valueOf(tally)}
    </div>
  );
}

function valueOf(tally: AttentionSummary[AttentionGroup]): ReactNode {
  if ('keptCount' in tally) return <HeldValue held={tally} isHeadline />;
  return 'valueCents' in tally && <TallyValue tally={tally} isHeadline />;
}
