.kind {
  position: relative;
  padding: var(--mantine-spacing-md);
  border: 1px solid var(--border);
  border-radius: var(--mantine-radius-sm);
}

.kind:hover {
  border-color: var(--border-strong);
}

.kind:has(:checked) {
  border-color: var(--accent);
  box-shadow: inset 0 0 0 1px var(--accent);
}

.kind label {
  font-weight: 600;
}

/* The whole card chooses. */
.kind label::after {
  position: absolute;
  inset: 0;
  content: '';
}

.dropZone {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--mantine-spacing-sm);
  min-height: 14rem;
  padding: var(--mantine-spacing-xl);
  border: 1px dashed var(--border-strong);
  border-radius: var(--mantine-radius-md);
  background: var(--background);
  overflow-wrap: anywhere;
  text-align: center;
}

.dropZone[data-over='true'] {
  border-color: var(--accent);
  background: var(--accent-soft);
}
