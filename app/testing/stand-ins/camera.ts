import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import type {
  Camera,
  CameraAccess,
  CameraViewProps,
  PhotoViewProps,
} from '../../src/phone/device/device.ts';
import { smallJpeg } from './small-jpeg.ts';
import type { World } from './world.ts';

const FRAMES_PER_GLANCE = 3;

export function standInCamera(world: World): Camera {
  function View(props: CameraViewProps): null {
    useLayoutEffect(() => {
      world.setState({ runningCamera: props });
      return () => world.setState({ runningCamera: null });
    }, [props]);
    return null;
  }

  function PhotoView({ onReady, onFailure }: PhotoViewProps): null {
    const start = useEffectEvent(() => {
      const isCameraFree = world.getState().runningCamera === null;
      if (isCameraFree) onReady(() => Promise.resolve(smallJpeg()));
      else onFailure();
    });
    useEffect(() => start(), []);
    return null;
  }

  const readAccess = (): Promise<CameraAccess> => Promise.resolve(world.getState().cameraAccess);
  return { View, PhotoView, readAccess, requestAccess: readAccess };
}

/** Like a real camera, it reports the code for every frame that holds it. */
export function showToCamera(world: World, code: string): void {
  for (let frame = 0; frame < FRAMES_PER_GLANCE; frame += 1) {
    world.getState().runningCamera?.onCode(code);
  }
}
