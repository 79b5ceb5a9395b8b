.sheet {
  position: relative;
  width: 13.5rem;
  margin-block: var(--mantine-spacing-sm);
  border: 1px solid var(--border-strong);
  border-radius: 4px;
  background: var(--surface);
}

.label {
  position: absolute;
  display: grid;
  padding-block: 1px;
  cursor: pointer;
}

.label input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: inherit;
}

.label span {
  display: grid;
  place-items: center;
  border: 1px solid var(--border);
  border-radius: 3px;
  background: var(--surface-muted);
  color: var(--text-muted);
  font-size: 0.6875rem;
  font-variant-numeric: tabular-nums;
  line-height: 1;
}

.label[data-state='used'] span {
  border-style: dashed;
  background: none;
  text-decoration: line-through;
}

.label[data-state='printed'] span {
  border-color: color-mix(in srgb, var(--accent) 45%, transparent);
  background: var(--accent-soft);
  color: var(--accent);
}

.label:hover span {
  border-color: var(--accent);
}

.label input:checked + span {
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
}

.label input:focus-visible + span {
  z-index: 1;
  outline: 2px solid var(--accent);
  outline-offset: 2px;
  pointer-events: none;
}
