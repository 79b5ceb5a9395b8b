import type { Question } from '../../device/device.ts';

export const DISCARD_QUESTION: Question = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
};
