import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { useDevice } from '../../device/device-context.ts';
import type { Shutter } from '../../device/device.ts';
import { useAccess } from '../../hooks/use-access.ts';
import { useCameraInSheet } from '../../hooks/use-camera-turn.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { cameraColors } from '../../ui/theme.ts';
import { WriteFailedNotice } from '../../ui/write-failed-notice.tsx';

interface CameraSheetProps {
  /** If this fails, the sheet stays open and says so. */
  keep: (jpeg: ArrayBuffer) => Promise<void>;
  onClose: () => void;
}

/** Takes one photo. */
export function CameraSheet({ keep, onClose }: CameraSheetProps): ReactNode {
  const { camera, openSettings } = useDevice();
  const access = useAccess(camera);
  const [hasFailed, setHasFailed] = useState(false);
  useCameraInSheet();

  return (
    <Sheet title="New photo" onCancel={onClose}>
      {access === 'granted' && !hasFailed ? (
        <RunningCamera keep={keep} onClose={onClose} onFailure={() => setHasFailed(true)} />
      ) : (
        <Screen scrolls>
          {access === 'denied' && (
            <EmptyState icon={CameraOff} title="Allow the camera to take photos">
              <Button label="Open Settings" onPress={openSettings} />
            </EmptyState>
          )}
          {access === 'granted' && (
            <EmptyState
              icon={CameraOff}
              title="The camera did not start"
              message="Another app may be using it."
            >
              <Button label="Try again" onPress={() => setHasFailed(false)} />
            </EmptyState>
          )}
        </Screen>
      )}
    </Sheet>
  );
}

function RunningCamera({
  keep,
  onClose,
  onFailure,
}: CameraSheetProps & { onFailure: () => void }): ReactNode {
  const { camera } = useDevice();
  const [torch, setTorch] = useState(false);
  const [ready, setReady] = useState<{ shutter: Shutter } | null>(null);
  // A ref, since a double tap comes sooner than the next render.
  const hasStarted = useRef(false);
  const photo = useMutation({
    mutationFn: async (shutter: Shutter) => keep(await shutter()),
    onError() {
      hasStarted.current = false;
    },
  });

  function take(): void {
    if (ready === null || hasStarted.current) return;
    hasStarted.current = true;
    photo.mutate(ready.shutter, { onSuccess: onClose });
  }

  const isBusy = ready === null || photo.isPending;
  const footer = (
    <>
      {photo.isError && <WriteFailedNotice title="The photo was not saved" />}
      <Button label="Take photo" icon={Camera} large busy={isBusy} onPress={take} />
    </>
  );
  return (
    <Screen footer={footer}>
      <View style={styles.picture}>
        <camera.PhotoView
          torch={torch}
          onReady={(shutter) => setReady({ shutter })}
          onFailure={onFailure}
        />
        <Button
          label={torch ? 'Light off' : 'Flashlight'}
          icon={torch ? FlashlightOff : Flashlight}
          variant="overlay"
          onPress={() => setTorch(!torch)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: space.lg,
    backgroundColor: cameraColors.background,
  },
});
