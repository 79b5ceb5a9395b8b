.scroller {
  position: relative;
  overflow-x: auto;
}

.scroller table th {
  position: static;
  white-space: nowrap;
}

.value del {
  color: var(--text-muted);
}

.value ins {
  font-weight: 600;
  text-decoration: none;
}

.error {
  margin: -4px;
  padding: 4px 6px;
  border-radius: var(--mantine-radius-sm);
  background: var(--red-soft);
  text-align: start;
}

.error p {
  margin: 0;
  color: var(--red);
  font-size: var(--mantine-font-size-xs);
  line-height: 1rem;
}

/* A file can have more columns than fit, so each takes its own width and the table scrolls. */
@media (width >= 75em) {
  .scroller table {
    table-layout: auto;
  }

  .value {
    display: inline-block;
    width: max-content;
    max-width: 16rem;
    vertical-align: top;
  }

  .error {
    min-width: 11rem;
  }
}
