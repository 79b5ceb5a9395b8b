import { CloseButton } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './filters.module.css';

interface FilterChipProps {
  label: string;
  isSet: boolean;
  onClear: () => void;
  /** One element: the filter's value, or the button that chooses it. */
  children: ReactNode;
}

export function FilterChip({ label, isSet, onClear, children }: FilterChipProps): ReactNode {
  return (
    <div className={classes.chip} data-set={isSet}>
      {children}
      {isSet && (
        <CloseButton
          aria-label={`Clear ${label.toLowerCase()} filter`}
          size={24}
          iconSize={14}
          c="inherit"
          mr={2}
          onClick={onClear}
        />
      )}
    </div>
  );
}
