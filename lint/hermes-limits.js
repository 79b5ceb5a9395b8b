const message = "The phone's JavaScript engine, Hermes, lacks this.";

const missingIntl = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

/** Jest runs on Node and the compiler knows only the standard, so neither would notice these. */
export const hermesLimits = {
  files: ['domain/src/**', 'app/src/{phone,common}/**', 'app/src/entry.native.tsx'],
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-globals': ['error', { name: 'crypto', message }, { name: 'Temporal', message }],
    'no-restricted-properties': [
      'error',
      { property: 'toSorted', message },
      { property: 'formatToParts', message },
      { object: 'Array', property: 'fromAsync', message },
      { object: 'RegExp', property: 'escape', message },
      ...missingIntl.map((property) => ({ object: 'Intl', property, message })),
    ],
    'no-restricted-syntax': [
      'error',
      { selector: 'Literal[regex.flags=/v/]', message },
      { selector: 'Property[key.name="notation"][value.value="compact"]', message },
    ],
  },
};
