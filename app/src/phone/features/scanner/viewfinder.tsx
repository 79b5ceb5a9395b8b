import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, space } from '../../../common/tokens.ts';
import { useDevice } from '../../device/device-context.ts';
import type { CameraAccess } from '../../device/device.ts';
import { useIsCameraInSheet } from '../../hooks/use-camera-turn.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { cameraColors } from '../../ui/theme.ts';
import { TypeCodeSheet } from './type-code-sheet.tsx';

export interface Reading {
  rawCode: string;
  typed: boolean;
}

interface ViewfinderProps {
  access: CameraAccess | null;
  onReading: (reading: Reading) => void;
  /** Given every code that the camera sees, also while another is being typed. */
  onInView?: (code: string) => void;
  /** Hides the frame and the buttons while a card lies over them. */
  isCovered?: boolean;
  /** It is in a sheet that has taken the camera with `useCameraInSheet`. */
  isInSheet?: boolean;
  /** Keeps the buttons above the home bar where the picture runs under it. */
  bottomInset?: number;
  /** Shown at the top of the picture. */
  children?: ReactNode;
}

/** The ways to give a code: the camera with its flashlight, or typing, which works without a camera. */
export function Viewfinder({
  access,
  onReading,
  onInView,
  isCovered,
  isInSheet = false,
  bottomInset = 0,
  children,
}: ViewfinderProps): ReactNode {
  const { camera, openSettings } = useDevice();
  const isFocused = useIsFocused();
  const hasTurn = useIsCameraInSheet() === isInSheet;
  const [torch, setTorch] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function readFromCamera(rawCode: string): void {
    onInView?.(rawCode);
    if (!isTyping) onReading({ rawCode, typed: false });
  }

  function readTyped(rawCode: string): void {
    setIsTyping(false);
    onReading({ rawCode, typed: true });
  }

  const typeInstead = (
    <Button label="Type code" variant="plain" onPress={() => setIsTyping(true)} />
  );
  return (
    <>
      {access === 'denied' && (
        <NoCamera
          notices={children}
          title="Allow the camera to scan"
          message="The app needs the camera to read the barcode stickers on equipment."
        >
          <Button label="Open Settings" onPress={openSettings} />
          {typeInstead}
        </NoCamera>
      )}
      {access !== 'denied' && hasFailed && (
        <NoCamera
          notices={children}
          title="The camera did not start"
          message="Another app may be using it."
        >
          <Button label="Try again" onPress={() => setHasFailed(false)} />
          {typeInstead}
        </NoCamera>
      )}
      {access !== 'denied' && !hasFailed && (
        <View style={[styles.picture, { paddingBottom: bottomInset + space.lg }]}>
          {/* Only one camera preview can run at a time. */}
          {access === 'granted' && isFocused && hasTurn && (
            <camera.View
              torch={torch}
              onCode={readFromCamera}
              onFailure={() => setHasFailed(true)}
            />
          )}
          {children}
          {!isCovered && (
            <>
              <View style={styles.aim}>
                <View style={styles.frame} />
              </View>
              <ButtonRow>
                <Button
                  label={torch ? 'Light off' : 'Flashlight'}
                  icon={torch ? FlashlightOff : Flashlight}
                  variant="overlay"
                  grows
                  onPress={() => setTorch(!torch)}
                />
                <Button
                  label="Type code"
                  icon={Keyboard}
                  variant="overlay"
                  grows
                  onPress={() => setIsTyping(true)}
                />
              </ButtonRow>
            </>
          )}
        </View>
      )}
      {isTyping && <TypeCodeSheet onCode={readTyped} onCancel={() => setIsTyping(false)} />}
    </>
  );
}

interface NoCameraProps {
  notices: ReactNode;
  title: string;
  message: string;
  children: ReactNode;
}

function NoCamera({ notices, ...explanation }: NoCameraProps): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.explanation}>
      {notices}
      <EmptyState icon={CameraOff} {...explanation} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, gap: space.lg, padding: space.lg, backgroundColor: cameraColors.background },
  aim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: {
    flex: 1,
    width: '80%',
    maxHeight: 200,
    borderWidth: 2,
    borderRadius: radius.lg,
    borderColor: cameraColors.text,
  },
  explanation: { flexGrow: 1, gap: space.sm, padding: space.lg },
});
