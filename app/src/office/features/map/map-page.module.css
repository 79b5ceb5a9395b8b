.page,
.body {
  display: flex;
  flex-direction: column;
}

/* The map takes what the window has left. */
.page {
  min-height: calc(100dvh - var(--top-bar-height) - 1.25rem);
  padding-bottom: var(--mantine-spacing-md);
}

.body {
  flex: 1;
  gap: var(--mantine-spacing-md);
}

.lights {
  display: flex;
  flex-wrap: wrap;
  border: 1px solid var(--border);
  border-radius: var(--mantine-radius-sm);
}

.lights a {
  display: flex;
  flex: auto;
  align-items: center;
  justify-content: center;
  gap: var(--mantine-spacing-xs);
  height: 1.75rem;
  padding-inline: 10px;
  border-radius: 5px;
  color: var(--text-muted);
  font-size: var(--mantine-font-size-sm);
  text-decoration: none;
}

.lights b {
  color: var(--text);
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}

.lights a:hover {
  background: var(--background);
}

.lights a[aria-current='true'] {
  background: var(--accent-soft);
  color: var(--accent);
}

.places {
  margin: 0;
  padding: 0;
  list-style: none;
}

.places a {
  position: relative;
  display: grid;
  grid-template-columns: 1.25rem 1fr;
  padding: 6px var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-sm);
  color: inherit;
  font-size: var(--mantine-font-size-sm);
  text-decoration: none;
  outline-offset: -2px;
}

.places svg {
  vertical-align: -2px;
}

.places a:hover {
  background: var(--background);
}

.places a[aria-current='true'] {
  background: var(--accent-soft);
}

.card {
  position: absolute;
  inset: var(--mantine-spacing-md) var(--mantine-spacing-md) auto;
  max-width: 21rem;
  padding: var(--mantine-spacing-md);
  border: 1px solid var(--border);
  border-radius: var(--mantine-radius-md);
  background: var(--surface);
  box-shadow: var(--mantine-shadow-md);
}

@media (width < 48em) {
  .lights {
    flex-basis: 100%;
  }

  .lights a {
    height: 2.5rem;
    padding-inline: var(--mantine-spacing-xs);
  }
}
