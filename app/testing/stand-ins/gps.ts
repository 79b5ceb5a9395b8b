import type { Clock, Fix, Gps, LocationAccess } from '../../src/phone/device/device.ts';
import type { World } from './world.ts';

const FIX_EVERY_MS = 1000;
const APPROXIMATE_ACCURACY_M = 3000;

export function standInGps(world: World, clock: Clock): Gps {
  function currentFix(): Fix | null {
    const { locationAccess, isGpsHanging, position, accuracyM } = world.getState();
    if (isGpsHanging || locationAccess === 'denied' || locationAccess === 'switchedOff')
      return null;
    return {
      ...position,
      accuracyM: locationAccess === 'approximate' ? APPROXIMATE_ACCURACY_M : accuracyM,
      takenAt: clock.now(),
    };
  }

  const readAccess = (): Promise<LocationAccess> =>
    Promise.resolve(world.getState().locationAccess);

  return {
    readAccess,
    requestAccess() {
      world.setState({ hasAskedForLocation: true });
      return readAccess();
    },
    watch(onFix) {
      let isWatching = true;
      world.setState(({ gpsWatchCount }) => ({ gpsWatchCount: gpsWatchCount + 1 }));

      function report(): void {
        const fix = currentFix();
        if (isWatching && fix) onFix(fix);
      }

      function keepReporting(): void {
        report();
        if (isWatching) clock.after(FIX_EVERY_MS, keepReporting);
      }

      queueMicrotask(keepReporting);
      const unsubscribe = world.subscribe((now, before) => {
        if (now.position !== before.position || now.isGpsHanging !== before.isGpsHanging) report();
      });
      return () => {
        isWatching = false;
        unsubscribe();
        world.setState(({ gpsWatchCount }) => ({ gpsWatchCount: gpsWatchCount - 1 }));
      };
    },
  };
}
