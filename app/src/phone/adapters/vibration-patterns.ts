import type { Feedback } from '../device/device.ts';

/** In milliseconds: a pause, a buzz, a pause, a buzz and so on. */
const ANDROID: Record<Feedback, number[]> = {
  saved: [0, 100],
  inPlace: [0, 300],
  unknown: [0, 120, 120, 120],
  wrongPlace: [0, 400, 150, 400, 150, 400],
};

/**
 * An iPhone's buzz always lasts about 400 ms, so these are the times from one buzz's start to the
 * next. Two that run together make one long buzz.
 */
const IOS: Record<Feedback, number[]> = {
  saved: [0, 400],
  inPlace: [0],
  unknown: [0, 800],
  wrongPlace: [0, 600, 600],
};

/** One buzz is no cause for concern, two are an unknown tag, and three are the wrong place. */
export function vibrationPattern(feedback: Feedback, platform: string): number[] {
  return platform === 'ios' ? IOS[feedback] : ANDROID[feedback];
}
