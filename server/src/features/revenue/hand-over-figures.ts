import { MOST_REVENUE_CENTS } from '@tracking/domain/schemas/account';
import type { Write } from '../../db/write.ts';
import { readFigures, type StoredFigure } from './read-figures.ts';
import { refreshRevenue } from './refresh-revenue.ts';
import { removeFigures, storeFigures } from './store-figures.ts';

/** Adds a merged account's months to the survivor's. */
export async function handOverFigures(write: Write, id: string, survivorId: string): Promise<void> {
  const joining = await readFigures(write, [id]);
  if (joining.length === 0) return;

  const staying = await readFigures(write, [survivorId]);
  const sums = joining.map((figure) => {
    const other = staying.find(({ month }) => month === figure.month);
    return { ...(other ? addUp(figure, other) : figure), accountId: survivorId };
  });
  await removeFigures(write, joining);
  await storeFigures(write, sums);
  await refreshRevenue(write, [survivorId]);
}

export function addUp(figure: StoredFigure, other: StoredFigure): StoredFigure {
  const sum = figure.cents + other.cents;
  return {
    ...figure,
    cents: Math.max(-MOST_REVENUE_CENTS, Math.min(sum, MOST_REVENUE_CENTS)),
    isTyped: figure.isTyped || other.isTyped,
    enteredAt: figure.enteredAt < other.enteredAt ? figure.enteredAt : other.enteredAt,
  };
}
