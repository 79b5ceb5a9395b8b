const SCROLLER_WITHOUT_PROP =
  'JSXOpeningElement[name.name=/^(ScrollView|FlatList|SectionList)$/]' +
  ':not(:has(> JSXAttribute[name.name="keyboardShouldPersistTaps"]))';

const message =
  'Add keyboardShouldPersistTaps="handled", or the first tap here, or in a sheet opened from here, only closes the keyboard.';

const rule = {
  create: (context) => ({ [SCROLLER_WITHOUT_PROP]: (node) => context.report({ node, message }) }),
};

/** Neither Jest nor the preview has a keyboard, so neither would notice a swallowed tap. */
export const keyboardTaps = {
  files: ['app/src/phone/**/*.tsx'],
  plugins: { phone: { rules: { 'keyboard-taps': rule } } },
  rules: { 'phone/keyboard-taps': 'error' },
};
