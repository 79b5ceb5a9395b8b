import { useEffect, useRef, type RefObject } from 'react';

/** For a long job that is to stop when its dialog or page goes. */
export function useIsMounted(): RefObject<boolean> {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return isMounted;
}
