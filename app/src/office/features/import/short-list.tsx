import { Button, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import classes from './preview.module.css';

const SHOWN_AT_FIRST = 4;

interface ShortListProps {
  /** Each is an `li`. */
  lines: ReactNode[];
  /** A preview lists only its first findings of each kind, so there may be more than `lines`. */
  total: number;
  /** What they are, such as "places". */
  things: string;
  /** Follows "And 12 more". */
  aboutTheRest?: string;
}

/** Shows the first few lines, and the others when asked. */
export function ShortList({ lines, total, things, aboutTheRest = '' }: ShortListProps): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? lines : lines.slice(0, SHOWN_AT_FIRST);
  const hiddenCount = total - shown.length;

  return (
    <>
      <ul className={classes.places}>{shown}</ul>
      {hiddenCount > 0 && !showsAll && (
        <Button variant="default" size="xs" mt="sm" onClick={() => setShowsAll(true)}>
          Show more {things}
        </Button>
      )}
      {hiddenCount > 0 && showsAll && (
        <Text size="sm" c="dimmed" mt="sm">
          And {hiddenCount.toLocaleString()} more{aboutTheRest}.
        </Text>
      )}
    </>
  );
}
