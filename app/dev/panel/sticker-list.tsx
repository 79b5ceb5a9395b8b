import { useEffect, useState, type ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { useStore } from 'zustand';
import type { Session } from '../../src/phone/store/session.ts';
import { showToCamera } from '../../testing/stand-ins/camera.ts';
import type { World } from '../../testing/stand-ins/world.ts';
import { findStickers, type Sticker } from './find-stickers.ts';

const DEGREES_NORTH_PER_KM = 0.009;

interface StickerListProps {
  world: World;
  session: Session;
  disabled: boolean;
}

/** The company's real assets, from the phone's own copy of the list. */
export function StickerList({ world, session, disabled }: StickerListProps): ReactNode {
  const revision = useStore(session.state, (state) => state.revision);
  const [text, setText] = useState('');
  const [stickers, setStickers] = useState<Sticker[]>([]);

  useEffect(() => {
    void findStickers(session.device.cacheDb, text).then(setStickers);
  }, [session, text, revision]);

  function show({ code, lat, lng }: Sticker, kmAway: number): void {
    // The screen must have the new fix before it gets the code.
    flushSync(() =>
      world.setState({ position: { lat: lat + kmAway * DEGREES_NORTH_PER_KM, lng } }),
    );
    showToCamera(world, code);
  }

  return (
    <>
      <label>
        Find an asset
        <input
          type="search"
          placeholder="Name, code or account"
          value={text}
          onChange={(event) => setText(event.target.value)}
        />
      </label>
      <p>
        Each button takes the phone to the asset's location, or 1 km from it, and shows the code.
      </p>
      <ul>
        {stickers.map((sticker) => (
          <li key={sticker.code} className="sticker">
            <span>
              <b>{sticker.code}</b> {sticker.name}
              <br />
              <small>{sticker.site}</small>
            </span>
            <button
              aria-label={`Show ${sticker.code} in place`}
              disabled={disabled}
              onClick={() => show(sticker, 0)}
            >
              In place
            </button>
            <button
              aria-label={`Show ${sticker.code} 1 km away`}
              disabled={disabled}
              onClick={() => show(sticker, 1)}
            >
              1 km away
            </button>
          </li>
        ))}
      </ul>
    </>
  );
}
