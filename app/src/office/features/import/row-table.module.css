.rows {
  scroll-margin-top: var(--top-bar-height);
}

.scroller {
  position: relative;
  overflow-x: auto;
  /* A shadow at the edge says that there is more. The first layer covers it once there is not. */
  background:
    linear-gradient(var(--surface) 0 0) right / 1rem 100% no-repeat local,
    linear-gradient(to left, var(--border), transparent) right / 1rem 100% no-repeat;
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

.warning {
  min-width: 9rem;
  margin: 0;
  color: var(--yellow);
  font-size: var(--mantine-font-size-xs);
  line-height: 1rem;
  white-space: normal;
}

/* A file can have more columns than fit, so each takes its own width and the table scrolls. */
@media (width >= 75em) {
  .scroller table {
    table-layout: auto;
  }

  .value[data-field='code'],
  .value[data-field='serial'],
  .value[data-field='phone'],
  .value[data-field$='On'],
  .value[data-field='customerNumber'],
  .value[data-field='purchaseDate'] {
    white-space: nowrap;
  }

  .value[data-field='name'],
  .value[data-field='accountName'],
  .value[data-field='locationName'],
  .value[data-field='model'],
  .value[data-field='contactName'],
  .value[data-field='notes'],
  .value[data-field^='extra.'],
  .value[data-field='address'] {
    width: max-content;
    max-width: 12rem;
  }

  .error {
    min-width: 9rem;
  }
}
