import { useLayoutEffect } from 'react';
import { create } from 'zustand';

/** A phone runs one camera view at a time, so the screen's gives way while this is true. */
export const useIsCameraInSheet = create(() => false);

export function useCameraInSheet(): void {
  useLayoutEffect(() => {
    useIsCameraInSheet.setState(true);
    return () => useIsCameraInSheet.setState(false);
  }, []);
}
