import { useComboboxContext } from '@mantine/core';
import { useEffect, useRef, type KeyboardEvent } from 'react';

/**
 * Highlights a picker's only match, so that Enter chooses it. Gives the search field's key handler.
 * `matches` are the values of the options for `text`, or undefined while they are on their way.
 */
export function useOnlyMatch(
  text: string,
  matches: string[] | undefined,
): (event: KeyboardEvent) => void {
  const { resetSelectedOption, selectFirstOption, clickSelectedOption } =
    useComboboxContext().store;
  // A quick typist presses Enter before the matches are in.
  const enteredEarly = useRef<string>(null);
  const hasOneMatch = matches?.length === 1;
  const listKey = matches?.join();

  useEffect(() => {
    resetSelectedOption();
    if (!hasOneMatch) return;
    selectFirstOption();
    if (enteredEarly.current === text) clickSelectedOption();
  }, [text, listKey, hasOneMatch, resetSelectedOption, selectFirstOption, clickSelectedOption]);

  return ({ key }) => {
    enteredEarly.current = key === 'Enter' && matches === undefined ? text : null;
  };
}
