import { useNavigation, usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useDevice } from '../../device/device-context.ts';
import { DISCARD_QUESTION } from './discard-question.ts';

/** Asks before going back loses input. Gives a way to go back unasked, for after a save. */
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
