import type { Feedback } from '../device/device.ts';
import { vibrationPattern } from './vibration-patterns.ts';

const RESULTS: Feedback[] = ['inPlace', 'unknown', 'wrongPlace'];

function androidBuzzes(feedback: Feedback) {
  return vibrationPattern(feedback, 'android').filter((_ms, index) => index % 2 === 1);
}

test('on Android, in place, unknown and wrong place are one, two and three buzzes', () => {
  expect(RESULTS.map((result) => androidBuzzes(result).length)).toEqual([1, 2, 3]);
});

test('on iOS, in place, unknown and wrong place are one, two and three buzzes', () => {
  expect(RESULTS.map((result) => vibrationPattern(result, 'ios').length)).toEqual([1, 2, 3]);
});

test.each(['android', 'ios'])('on %s, merely saved does not feel like in place', (platform) => {
  expect(vibrationPattern('saved', platform)).not.toEqual(vibrationPattern('inPlace', platform));
});
