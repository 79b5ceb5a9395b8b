import { useLayoutEffect } from 'react';
import type { Pictures, PictureSource, PictureViewProps } from '../../src/phone/device/device.ts';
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

  function download({ uri }: PictureSource): Promise<boolean> {
    const { isOnline, downloadedUris } = world.getState();
    if (!isOnline) return Promise.resolve(false);
    world.setState({ downloadedUris: [...downloadedUris, uri], hasCachedPictures: true });
    return Promise.resolve(true);
  }

  function clearCache(): Promise<void> {
    world.setState({ hasCachedPictures: false });
    return Promise.resolve();
  }

  return { View, download, clearCache };
}
