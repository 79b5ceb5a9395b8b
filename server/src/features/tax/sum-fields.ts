/** Adds up the rows in each field that `zero` has. */
export function sumFields<Field extends string>(
  zero: Record<Field, number>,
  rows: Record<NoInfer<Field>, number>[],
): Record<Field, number> {
  const sum = { ...zero };
  for (const row of rows) {
    for (const field in sum) sum[field] += row[field];
  }
  return sum;
}
