/* It floats, so that the rows stay under the pointer when the first is selected. */
.bar {
  position: fixed;
  inset: auto var(--mantine-spacing-lg) 3.75rem;
  z-index: 2;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: var(--mantine-spacing-sm);
  width: fit-content;
  margin-inline: auto;
  padding: var(--mantine-spacing-sm);
  border: 1px solid var(--border-strong);
  border-radius: var(--mantine-radius-md);
  background: var(--surface);
  box-shadow: var(--mantine-shadow-lg);
}

.bar button {
  flex: none;
}

/* The count goes above the buttons, where one line cannot hold them all. */
@media (max-width: 28em) {
  .bar > p {
    flex-basis: 100%;
    text-align: center;
  }
}

:root:has(.bar) {
  --bottom-bars-height: 8rem;
}

@media (width < 62em) {
  :root:has(.bar) {
    --bottom-bars-height: 14rem;
  }
}

/* Room to scroll the last rows out from under it. */
main:has(.bar) {
  padding-bottom: var(--bottom-bars-height);
}

.hint {
  display: none;
  position: absolute;
  bottom: calc(100% + 4px);
  padding: 2px var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-sm);
  background: var(--text);
  color: var(--surface);
  font-size: var(--mantine-font-size-xs);
}

:root:has(table [type='checkbox']:focus-visible) .hint {
  display: block;
}
