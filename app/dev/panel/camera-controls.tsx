import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Auth } from '../../src/phone/store/auth.ts';
import { showToCamera } from '../../testing/stand-ins/camera.ts';
import type { World } from '../../testing/stand-ins/world.ts';
import { StickerList } from './sticker-list.tsx';

export function CameraControls({ world, auth }: { world: World; auth: Auth }): ReactNode {
  const authState = useStore(auth.state);
  const isCameraOn = useStore(world, (state) => state.runningCamera !== null);
  const announcement = useStore(world, (state) => state.announcements.at(-1));
  const [code, setCode] = useState('');

  return (
    <section>
      <h2>Stickers</h2>
      <p>
        {isCameraOn
          ? 'The camera is on. Show it a sticker.'
          : 'Open the camera on the phone first.'}
      </p>
      <form
        className="row"
        onSubmit={(event) => {
          event.preventDefault();
          showToCamera(world, code);
        }}
      >
        <label>
          Any code
          <input required value={code} onChange={(event) => setCode(event.target.value)} />
        </label>
        <button disabled={!isCameraOn}>Show code</button>
      </form>
      {authState.status === 'signedIn' && (
        <StickerList world={world} session={authState.session} disabled={!isCameraOn} />
      )}
      {announcement !== undefined && <p>Last announced: {announcement}</p>}
    </section>
  );
}
