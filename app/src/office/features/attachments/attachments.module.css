.frame {
  display: grid;
  flex: none;
  place-items: center;
  overflow: hidden;
  border-radius: var(--mantine-radius-sm);
  background: var(--surface-muted);
  color: var(--text-muted);
}

.frame img {
  width: 100%;
  height: 100%;
  min-height: 0;
  object-fit: cover;
}

.tiles {
  display: flex;
  flex-wrap: wrap;
  gap: var(--mantine-spacing-md);
  margin: 0;
  padding: 0;
  list-style: none;
}

.tile {
  width: 7.25rem;
}

.tile .frame {
  width: 100%;
  height: 6rem;
  margin-bottom: var(--mantine-spacing-xs);
}

.viewer img {
  display: block;
  max-width: 100%;
  max-height: 70vh;
  margin-inline: auto;
  border-radius: var(--mantine-radius-sm);
}

.dropArea[data-over='true'] {
  border-radius: var(--mantine-radius-md);
  outline: 2px dashed var(--accent);
  background: var(--accent-soft);
}
