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
