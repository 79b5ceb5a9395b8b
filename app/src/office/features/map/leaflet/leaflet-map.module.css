.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-md);
}

@media (width >= 62em) {
  .layout {
    flex: 1;
    grid-template-columns: minmax(0, 1fr) 17rem;
  }

  /* As tall as the map, however much it holds. */
  .beside {
    contain: size;
    overflow-y: auto;
  }
}

.frame {
  position: relative;
  min-height: 22rem;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--mantine-radius-md);
}

.frame:has(.ground:focus-visible) {
  outline: 2px solid var(--accent);
}

/* The z-index keeps Leaflet's own, which go up to 1000, under the page's menus. */
.frame .ground {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: var(--background);
  font: inherit;
  outline: none;
}

.marker > div {
  display: flex;
  width: max-content;
  transform: translate(-50%, -50%);
}

.ground :global(.leaflet-popup-content-wrapper),
.ground :global(.leaflet-popup-tip) {
  background: var(--surface);
  box-shadow:
    0 0 0 1px var(--border),
    var(--mantine-shadow-md);
  color: var(--text);
}

.ground :global(.leaflet-popup-content) {
  margin: var(--mantine-spacing-md);
  font-size: var(--mantine-font-size-sm);
  line-height: 1.45;
}

.ground :global(.leaflet-popup-content) p {
  margin: 0;
}

.ground :global(.leaflet-popup-content) a {
  color: var(--accent);
}

.ground [role='dialog'] {
  outline: none;
}

.frame .ground :global(.leaflet-bar) {
  margin-bottom: 1.75rem;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: var(--mantine-radius-sm);
  box-shadow: none;
}

.frame .ground :global(.leaflet-bar) a {
  border-color: var(--border);
  background: var(--surface);
  color: var(--text);
  font-family: inherit;
  font-size: var(--mantine-font-size-lg);
  font-weight: 400;
  outline-offset: -2px;
}

.frame .ground :global(.leaflet-bar) a[aria-disabled='true'] {
  color: var(--border-strong);
}

.ground :global(.leaflet-control-scale-line) {
  border-width: 1px;
  border-color: var(--border-strong);
  background: var(--surface);
  color: var(--text-muted);
  font-size: 0.6875rem;
  text-shadow: none;
}
