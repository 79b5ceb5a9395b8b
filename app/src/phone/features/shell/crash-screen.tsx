import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';

/** The store lives outside React, so it goes on sending while this is shown. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen
      scrolls
      edges={['top', 'bottom']}
      footer={<Button label="Back to Home" large onPress={() => void retry()} />}
    >
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your scans are safe. Any that are not sent yet are kept on this phone."
      />
      <Notice
        tone="neutral"
        title="If it happens again, tell your administrator"
        message={error.message}
      />
    </Screen>
  );
}
