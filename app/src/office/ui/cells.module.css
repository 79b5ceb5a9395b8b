/* What tables repeat in every row is plain HTML: Mantine's components take several times as long to draw. */

.muted {
  color: var(--text-muted);
}

.quietLink {
  color: inherit;
  text-decoration: none;
}

.quietLink:hover {
  text-decoration: underline;
}

.name {
  min-width: 0;
  font-weight: 500;
}

.code {
  min-width: 0;
  color: var(--text-muted);
  font-family: var(--mantine-font-family-monospace);
  font-size: var(--mantine-font-size-xs);
}

.spoken {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.checkbox {
  display: block;
  width: 1rem;
  height: 1rem;
  margin: 2px 0 0;
  accent-color: var(--accent);
  cursor: pointer;
}

.withPicture {
  display: flex;
  align-items: flex-start;
  gap: var(--mantine-spacing-sm);
}

/* The picture reaches into the cell's padding, so that the row gets no taller. */
.withPicture > :first-child {
  margin-block: -4px;
}
