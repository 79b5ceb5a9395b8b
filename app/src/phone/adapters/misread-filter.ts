// expo-camera calls Interleaved 2 of 5 `itf14` at any length, and only 14 digits end in a check.
const FORMATS_WITHOUT_CHECK_DIGIT = ['codabar', 'code39', 'itf14'];
const READINGS_NEEDED = 3;
// expo-camera drops an identical reading for 500 ms, so on iOS three can take over 1.5 s.
const WINDOW_MS = 2000;

interface CameraReading {
  code: string;
  format: string;
  atMs: number;
}

/**
 * Gives a function that says whether to trust a reading. With no check digit, a blurred frame can
 * read as another code. Each code is counted by itself, since iOS reports those in view in turn.
 */
export function createMisreadFilter(): (reading: CameraReading) => boolean {
  let recent: CameraReading[] = [];

  return function isTrusted(reading) {
    if (!FORMATS_WITHOUT_CHECK_DIGIT.includes(reading.format)) return true;

    recent = recent.filter(({ atMs }) => Math.abs(reading.atMs - atMs) <= WINDOW_MS);
    recent.push(reading);
    const counts = new Map<string, number>();
    for (const { code } of recent) counts.set(code, (counts.get(code) ?? 0) + 1);

    const count = counts.get(reading.code) ?? 0;
    // At 30 frames a second the same misread can come three times, but the true code outnumbers it.
    const isOutnumbered = count * 2 <= Math.max(...counts.values());
    return count >= READINGS_NEEDED && !isOutnumbered;
  };
}
