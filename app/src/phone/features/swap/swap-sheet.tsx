import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCameraInSheet } from '../../hooks/use-camera-turn.ts';
import { useSession } from '../../hooks/use-session.ts';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { useStickerPosition } from '../scan/use-sticker-position.ts';
import { useSensors } from '../scanner/use-sensors.ts';
import { Viewfinder, type Reading } from '../scanner/viewfinder.tsx';
import { findReplacement, LOOKUP_FAILED, type Advice } from './find-replacement.ts';
import type { ScannedAsset, SwapStart } from './scanned-asset.ts';
import { SwapReview } from './swap-review.tsx';

/** First the camera, for the replacement's sticker, and then what the swap would do. */
export function SwapSheet({ onCancel, ...swap }: SwapStart & { onCancel: () => void }): ReactNode {
  const session = useSession();
  const insets = useSafeAreaInsets();
  const { cameraAccess, position } = useSensors();
  const sticker = useStickerPosition(position);
  const [found, setFound] = useState<Omit<ScannedAsset, 'fix'> | null>(null);
  const [advice, setAdvice] = useState<Advice | null>(null);
  const { asset: broken } = swap.broken;
  useCameraInSheet();

  async function read(reading: Reading): Promise<void> {
    const result = await findReplacement(session, broken, reading.rawCode).catch(
      () => LOOKUP_FAILED,
    );
    setAdvice(result.advice ?? null);
    if (result.asset === undefined) return;

    sticker.capture();
    session.device.announce(`Found ${result.asset.name}`);
    setFound({ asset: result.asset, reading });
  }

  return (
    <Sheet title={`Swap ${broken.name}`} onCancel={onCancel}>
      {found && sticker.lastRead ? (
        <SwapReview
          {...swap}
          replacement={{ ...found, fix: sticker.lastRead.fix }}
          readAt={sticker.lastRead.scannedAt}
          onScanAgain={() => setFound(null)}
        />
      ) : (
        <Screen edges={[]}>
          <Viewfinder
            isInSheet
            bottomInset={insets.bottom}
            access={cameraAccess}
            onReading={(reading) => void read(reading)}
          >
            <Notice
              tone="neutral"
              title="Scan the replacement"
              message={`It takes the place of ${broken.code}.`}
              {...advice}
            />
          </Viewfinder>
        </Screen>
      )}
    </Sheet>
  );
}
