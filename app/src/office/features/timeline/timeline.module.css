.story {
  display: flex;
  gap: var(--mantine-spacing-md);
}

.words {
  min-width: 0;
}

.icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 24px;
  height: 24px;
  margin-block: -2px;
  border-radius: 50%;
  background: var(--surface-muted);
  color: var(--text-muted);
}

/* Routine scans are most of a timeline, so all else stands out from them. */
.icon[data-look='scan'] {
  background: none;
}

.icon[data-look='service'] {
  background: var(--accent-soft);
  color: var(--accent);
}

.icon[data-look='fault'] {
  background: var(--red-soft);
  color: var(--red);
}
