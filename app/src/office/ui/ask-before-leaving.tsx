import { Text } from '@mantine/core';
import { usePreventRemove } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { leaveGuard } from '../store/open-page.ts';
import { Dialog } from './dialog.tsx';

/** Mount it while a page has unsaved input. */
export function AskBeforeLeaving(): ReactNode {
  const [question, setQuestion] = useState<{ leave: () => void } | null>(null);

  // The router guards Back and a reload. It does not see a link as leaving, so `openPage` asks.
  usePreventRemove(true, ({ repeat }) => setQuestion({ leave: repeat }));
  useEffect(() => {
    leaveGuard.setState({ ask: (leave) => setQuestion({ leave }) });
    return () => leaveGuard.setState({ ask: null });
  }, []);

  if (question === null) return null;
  return (
    <Dialog
      title="Discard your changes?"
      submitLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      isSubmitting={false}
      problem={undefined}
      onSubmit={question.leave}
      onClose={() => setQuestion(null)}
    >
      <Text>What you changed on this page is not saved yet.</Text>
    </Dialog>
  );
}
