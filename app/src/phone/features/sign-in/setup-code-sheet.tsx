import type { SignInDetails } from '@tracking/domain/sign-in-link';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/device-context.ts';
import { useAccess } from '../../hooks/use-access.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { cameraColors } from '../../ui/theme.ts';
import { detailsOfCode } from './sign-in-link.ts';

const WHERE_IT_IS =
  'Yours shows when you accept your invite, and in the back office under Set up the phone.';
const OR_TYPE = 'Or cancel, and type the server address and your e-mail.';

interface SetupCodeSheetProps {
  onRead: (details: SignInDetails) => void;
  onCancel: () => void;
}

export function SetupCodeSheet({ onRead, onCancel }: SetupCodeSheetProps): ReactNode {
  return (
    <Sheet title="Scan set-up code" onCancel={onCancel}>
      <SetupCodeScanner onRead={onRead} />
    </Sheet>
  );
}

function SetupCodeScanner({ onRead }: Pick<SetupCodeSheetProps, 'onRead'>): ReactNode {
  const { camera, openSettings } = useDevice();
  const access = useAccess(camera);
  const [hasFailed, setHasFailed] = useState(false);
  const [sawOtherCode, setSawOtherCode] = useState(false);

  function read(code: string): void {
    const details = detailsOfCode(code);
    if (details === null) setSawOtherCode(true);
    else onRead(details);
  }

  if (access === 'denied') {
    return (
      <Screen scrolls>
        <EmptyState icon={CameraOff} title="Allow the camera to scan" message={OR_TYPE}>
          <Button label="Open Settings" onPress={openSettings} />
        </EmptyState>
      </Screen>
    );
  }
  if (hasFailed) {
    return (
      <Screen scrolls>
        <EmptyState icon={CameraOff} title="The camera did not start" message={OR_TYPE}>
          <Button label="Try again" onPress={() => setHasFailed(false)} />
        </EmptyState>
      </Screen>
    );
  }

  const advice = (
    <Notice
      tone={sawOtherCode ? 'yellow' : 'neutral'}
      title={sawOtherCode ? 'That is not a set-up code' : 'Point the camera at your set-up code'}
      message={WHERE_IT_IS}
    />
  );
  return (
    <Screen footer={advice}>
      <View style={styles.picture}>
        {access === 'granted' && (
          <camera.View torch={false} onCode={read} onFailure={() => setHasFailed(true)} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, backgroundColor: cameraColors.background },
});
