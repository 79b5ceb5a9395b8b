import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { CameraSheet } from './camera-sheet.tsx';

export function AddPhotoButton({ add }: { add: (jpeg: ArrayBuffer) => Promise<void> }): ReactNode {
  const [isTaking, setIsTaking] = useState(false);
  return (
    <ButtonRow>
      <Button
        label="Add photo"
        icon={Camera}
        variant="secondary"
        onPress={() => setIsTaking(true)}
      />
      {isTaking && <CameraSheet keep={add} onClose={() => setIsTaking(false)} />}
    </ButtonRow>
  );
}
