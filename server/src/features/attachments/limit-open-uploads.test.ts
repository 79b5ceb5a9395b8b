import { expect, test } from 'vitest';
import { limitOpenUploads, OPEN_PER_COMPANY } from './limit-open-uploads.ts';

const upload = () => Promise.resolve('stored');

/** The company "busy" has as many uploads open as it may. */
function atTheLimit() {
  const whileOpen = limitOpenUploads();
  const { promise, reject: cutOff } = Promise.withResolvers<never>();
  const open = Array.from({ length: OPEN_PER_COMPANY }, () => whileOpen('busy', () => promise));
  return { whileOpen, cutOff, allEnded: Promise.allSettled(open) };
}

test('one upload too many is refused', async () => {
  const { whileOpen } = atTheLimit();

  await expect(whileOpen('busy', upload)).rejects.toMatchObject({
    body: { code: 'too_many_uploads' },
  });
});

test('another company can still upload', async () => {
  const { whileOpen } = atTheLimit();

  expect(await whileOpen('quiet', upload)).toBe('stored');
});

test('uploads that fail give their places back', async () => {
  const { whileOpen, cutOff, allEnded } = atTheLimit();

  cutOff(new Error('The signal was lost.'));
  await allEnded;

  expect(await whileOpen('busy', upload)).toBe('stored');
});
