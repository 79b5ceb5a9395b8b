/** What each kind of change to a use-tax rate does. A form and an import both ask. */
export const RATE_CHANGE_EFFECTS: Record<string, string> = {
  new: 'Assets that were bought before that day keep the earlier rate.',
  correction: 'The rate in force was wrong. This changes every year that used it and is not filed.',
};
