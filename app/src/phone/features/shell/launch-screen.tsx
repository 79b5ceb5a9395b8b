import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAuth } from '../../hooks/use-auth.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';

export function LaunchScreen({ hasFailed }: { hasFailed: boolean }): ReactNode {
  const { relaunch } = useAuth();
  return (
    <Screen scrolls edges={['top', 'bottom']}>
      {hasFailed ? (
        <EmptyState
          icon={TriangleAlert}
          title="Can't open this phone's storage"
          message="Unlock the phone, check that it has free space, and try again."
        >
          <Button label="Try again" onPress={relaunch} />
        </EmptyState>
      ) : (
        <ActivityIndicator aria-label="Starting" style={StyleSheet.absoluteFill} />
      )}
    </Screen>
  );
}
