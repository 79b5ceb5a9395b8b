import { useLayoutEffect } from 'react';
import { create } from 'zustand';

/** A phone runs one camera view at a time, so the scanner's gives way while this is true. */
export const useIsTakingPhoto = create(() => false);

export function useCameraForPhoto(): void {
  useLayoutEffect(() => {
    useIsTakingPhoto.setState(true);
    return () => useIsTakingPhoto.setState(false);
  }, []);
}
