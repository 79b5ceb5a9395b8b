/* A sheet on its side is as wide as the tables need. */
@page {
  size: landscape;
  margin: 12mm;

  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages);
    font: 8pt sans-serif;
  }
}

@media screen {
  [data-print-only] {
    display: none;
  }
}

@media print {
  [data-screen-only],
  .mantine-Button-root,
  td .mantine-Checkbox-root,
  th .mantine-Checkbox-root {
    display: none;
  }
}
