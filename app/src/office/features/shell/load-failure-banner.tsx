import type { ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useLoadFailure } from '../../store/use-load-failure.ts';
import { Problem } from '../../ui/problem.tsx';
import { RefreshButton } from '../../ui/refresh-button.tsx';
import classes from './shell.module.css';

/** Warns above any page whose data failed to load, so that stale data never looks current. */
export function LoadFailureBanner(): ReactNode {
  const error = useLoadFailure();
  if (error === null) return null;

  return (
    <div className={classes.loadFailure}>
      <Problem message={`This page may be out of date or incomplete. ${failureOf(error).message}`}>
        <RefreshButton label="Load again" />
      </Problem>
    </div>
  );
}
