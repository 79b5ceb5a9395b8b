interface BatchLimits {
  rows: number;
  /** Bounds the memory, since a file can also be large by having long rows. */
  characters: number;
}

export function* inBatches<Row extends { cells: string[] }>(
  rows: Iterable<Row>,
  limits: BatchLimits,
): Generator<Row[]> {
  let batch: Row[] = [];
  let characters = 0;
  for (const row of rows) {
    batch.push(row);
    for (const cell of row.cells) characters += cell.length;
    if (batch.length < limits.rows && characters < limits.characters) continue;
    yield batch;
    batch = [];
    characters = 0;
  }
  if (batch.length > 0) yield batch;
}
