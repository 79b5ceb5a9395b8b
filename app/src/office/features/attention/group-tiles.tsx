import type { AttentionSummary, Tally } from '@tracking/domain/schemas/attention';
import type { ReactNode } from 'react';
import { hrefOf } from '../../store/use-url-state.ts';
import { Link } from '../../ui/link.tsx';
import classes from './attention.module.css';
import { TallyValue } from './cells.tsx';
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
  return (
    <nav aria-label="Reasons" className={classes.tiles}>
      {GROUPS.map((group) => (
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

function Figures({ tally }: { tally: Tally | { count: number } }): ReactNode {
  return (
    <div className={classes.figures}>
      <div className={classes.count}>{tally.count.toLocaleString()}</div>
      {'valueCents' in tally && tally.count > 0 && <TallyValue tally={tally} />}
    </div>
  );
}
