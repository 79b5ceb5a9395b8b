.form {
  max-width: 50rem;
}

.row,
.tallRow {
  padding-block: var(--mantine-spacing-lg);
  border-bottom: 1px solid var(--border);
}

.row:first-child {
  padding-top: 0;
}

/* A fixed value must still be easy to read. */
.control :disabled {
  color: var(--text-muted);
  opacity: 1;
}

.unit {
  font-size: var(--mantine-font-size-sm);
  pointer-events: none;
}

/* The words on one side, and the control on the other. */
@media (width >= 62em) {
  .row {
    display: grid;
    grid-template-columns: minmax(0, 1fr) 17rem;
    column-gap: 3rem;
  }

  .control {
    grid-area: 1 / 2 / 3;
    align-self: start;
    margin: 0;
  }

  .error {
    grid-column: 2;
  }
}
