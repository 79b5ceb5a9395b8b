import type { Clock, Gps, GpsReading, LocationAccess } from '../../src/phone/device/device.ts';
import type { World } from './world.ts';

const FIX_EVERY_MS = 1000;
const APPROXIMATE_ACCURACY_M = 3000;

export function standInGps(world: World, clock: Clock): Gps {
  function currentReading(): GpsReading | null {
    const { locationAccess, isGpsHanging, isGpsMocked, position, accuracyM, fixAgeMs } =
      world.getState();
    if (isGpsHanging || locationAccess === 'denied' || locationAccess === 'switchedOff')
      return null;
    return {
      ...position,
      accuracyM: locationAccess === 'approximate' ? APPROXIMATE_ACCURACY_M : accuracyM,
      mocked: isGpsMocked,
      ageMs: fixAgeMs,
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
    watch(onReading) {
      let isWatching = true;
      world.setState(({ gpsWatchCount }) => ({ gpsWatchCount: gpsWatchCount + 1 }));

      function report(): void {
        const reading = currentReading();
        if (isWatching && reading) onReading(reading);
      }

      function keepReporting(): void {
        report();
        if (isWatching) clock.after(FIX_EVERY_MS, keepReporting);
      }

      queueMicrotask(keepReporting);
      const unsubscribe = world.subscribe((now, before) => {
        const hasChanged =
          now.position !== before.position ||
          now.isGpsHanging !== before.isGpsHanging ||
          now.isGpsMocked !== before.isGpsMocked;
        if (hasChanged) report();
      });
      return () => {
        isWatching = false;
        unsubscribe();
        world.setState(({ gpsWatchCount }) => ({ gpsWatchCount: gpsWatchCount - 1 }));
      };
    },
  };
}
