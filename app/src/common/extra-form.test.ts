import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import { extraFormSchema, typedExtraOf } from './extra-form.ts';

const weight: ExtraField = {
  id: 'weight',
  version: 1,
  recordType: 'asset',
  name: 'Weight',
  type: 'number',
  options: [],
  forEveryone: false,
};

test.each([
  ['en-US', -1234.5],
  ['de-DE', 1234.567],
  ['sv-SE', -0.000_000_1],
])('a number that is opened and saved in %s stays as it was', (locale, value) => {
  const typed = typedExtraOf([weight], { extra: { weight: value } }, locale);

  expect(extraFormSchema([weight], locale).parse(typed)).toEqual({ weight: value });
});

test.each(['1,000', '12 lb', '1.2.3', '-', '.-5'])('%s is not taken for a number', (typed) => {
  const { error } = extraFormSchema([weight], 'en-US').safeParse({ weight: typed });

  expect(error?.issues).toMatchObject([{ path: ['weight'], message: 'Enter a number.' }]);
});
