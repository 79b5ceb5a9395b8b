import { useState } from 'react';
import { useDevice } from '../../device/device-context.ts';
import type { Fix } from '../../device/device.ts';
import { separateMocked, type Position } from '../../hooks/use-position.ts';
import { isFresh, isGoodEnough } from '../../store/fixes.ts';
import type { TimeAndPosition } from '../../store/record-scan.ts';
import { waitForFix } from '../../store/wait-for-fix.ts';

interface StickerPosition {
  /** What a scan of the sticker is saved with. Null before the first sticker. */
  lastRead: TimeAndPosition | null;
  /** The same position, as the card shows it. */
  position: Position;
  /** To be called as a sticker is read. */
  capture: () => TimeAndPosition;
  /** To be called when the same sticker is read again. A better fix may have come by then. */
  improve: () => void;
}

/** Holds on to when and where a sticker was read, while the phone moves on. */
export function useStickerPosition(phone: Position): StickerPosition {
  const device = useDevice();
  const [lastRead, setLastRead] = useState<TimeAndPosition | null>(null);

  function capture(): TimeAndPosition {
    const scannedAt = device.clock.now();
    const latest = phone.fix ?? phone.mockedFix;
    const fix = latest && isFresh(latest, scannedAt) ? latest : null;
    const read = { scannedAt, fix, mayImprove: !isGoodEnough(fix, scannedAt) };
    setLastRead(read);
    if (read.mayImprove) void locate(read);
    return read;
  }

  async function locate({ scannedAt, fix: startWith }: TimeAndPosition): Promise<void> {
    function update(fix: Fix | null, mayImprove: boolean): void {
      // Another sticker may have been read meanwhile.
      setLastRead((read) =>
        read?.scannedAt === scannedAt ? { scannedAt, fix, mayImprove } : read,
      );
    }

    const onBetter = (fix: Fix): void => update(fix, true);
    update(await waitForFix(device, { scannedAt, startWith, onBetter }), false);
  }

  function improve(): void {
    const hasGoodFix = lastRead !== null && isGoodEnough(lastRead.fix, lastRead.scannedAt);
    if (!hasGoodFix && isGoodEnough(phone.fix, device.clock.now())) capture();
  }

  const canGetFix = phone.isSearching || phone.fix !== null;
  const position = {
    access: phone.access,
    ...separateMocked(lastRead?.fix ?? null),
    isSearching: canGetFix && lastRead?.mayImprove === true,
  };
  return { lastRead, position, capture, improve };
}
