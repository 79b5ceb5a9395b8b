import { useDevice } from '../../device/device-context.ts';
import type { CameraAccess } from '../../device/device.ts';
import { useAccess } from '../../hooks/use-access.ts';
import { usePosition, type Position } from '../../hooks/use-position.ts';

/** GPS starts with the camera, so that a fix is usually there before the first code. */
export function useSensors(): { cameraAccess: CameraAccess | null; position: Position } {
  const cameraAccess = useAccess(useDevice().camera);
  // The system shows one permission prompt at a time.
  const position = usePosition({ enabled: cameraAccess !== null });
  return { cameraAccess, position };
}
