/* Mantine's styles sit in a layer, so ours win whatever order the files load in. */

body {
  overflow-wrap: break-word;
}

a:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

/*
 * The browser would count a control under a sticky bar as in view. This must not hold while the
 * focus is in one of those bars, or the page would scroll to get it out from under itself.
 */
:root:has(main :focus-visible:not(th *, [data-sticky] *)) {
  scroll-padding-block: 6.5rem var(--bottom-bars-height, 4rem);
}

h1 {
  letter-spacing: -0.01em;
}

.mantine-Input-wrapper[data-variant='default']:not([data-error]) {
  --input-bd: var(--border-strong);
}

.mantine-Radio-radio:not(:checked),
.mantine-Checkbox-input:not(:checked, [data-indeterminate], [data-error]) {
  border-color: var(--border-strong);
}

:enabled + .mantine-Checkbox-icon {
  color: var(--on-accent);
}

.mantine-InputWrapper-description,
.mantine-InputWrapper-error {
  font-size: var(--mantine-font-size-xs);
}

/* Safari on a phone zooms the page in on a field with smaller text. */
@media (pointer: coarse) {
  input,
  textarea {
    font-size: 16px;
  }
}
