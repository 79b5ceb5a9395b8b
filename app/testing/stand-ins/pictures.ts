import { useLayoutEffect } from 'react';
import type { Pictures, PictureViewProps } from '../../src/phone/device/device.ts';
import type { World } from './world.ts';

export function standInPictures(world: World): Pictures {
  function View(props: PictureViewProps): null {
    useLayoutEffect(() => {
      world.setState(({ shownPictures }) => ({
        shownPictures: [...shownPictures, props],
        hasCachedPictures: true,
      }));
      return () => {
        const others = world.getState().shownPictures.filter((shown) => shown !== props);
        world.setState({ shownPictures: others });
      };
    }, [props]);
    return null;
  }

  function clearCache(): Promise<void> {
    world.setState({ hasCachedPictures: false });
    return Promise.resolve();
  }

  return { View, clearCache };
}
