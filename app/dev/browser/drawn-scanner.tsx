import { useState, type ReactNode } from 'react';
import type { Camera, CameraViewProps } from '../../src/phone/device/device.ts';

/** Gives the stand-in scanner a picture: a machine's side, with the last sticker shown to it. */
export function withDrawnPicture(Scanner: Camera['View']): Camera['View'] {
  return function DrawnScanner(props: CameraViewProps): ReactNode {
    const [code, setCode] = useState<string | null>(null);

    function read(shown: string): void {
      setCode(shown);
      props.onCode(shown);
    }

    return (
      <div className="drawn-scanner" data-lit={props.torch} aria-hidden>
        <Scanner {...props} onCode={read} />
        {code === null ? (
          <p>
            <b>Stands in for the camera</b>
            Show it a sticker from the panel.
          </p>
        ) : (
          <div className="drawn-sticker">{code}</div>
        )}
      </div>
    );
  };
}
