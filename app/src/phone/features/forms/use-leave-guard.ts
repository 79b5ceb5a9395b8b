import { useNavigation, usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useDevice } from '../../device/device-context.ts';
import { DISCARD_QUESTION } from './discard-question.ts';

/** Asks before going back loses input. Returns a function that goes back without asking. */
export function useLeaveGuard(hasInput: boolean): () => void {
  const { confirm } = useDevice();
  const navigation = useNavigation();
  const [isLeaving, setIsLeaving] = useState(false);

  async function ask(goOn: () => void): Promise<void> {
    if (!(await confirm(DISCARD_QUESTION))) return;
    setIsLeaving(true);
    goOn();
  }

  const liftGuard = usePreventRemove(hasInput && !isLeaving, ({ repeat }) => void ask(repeat));

  return () => {
    // The user may have left during a slow save.
    if (!navigation.isFocused()) return;
    setIsLeaving(true);
    liftGuard();
    navigation.goBack();
  };
}
