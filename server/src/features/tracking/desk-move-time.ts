import { checkMoveDate } from '@tracking/domain/asset-figures';
import type { MoveDay } from '@tracking/domain/backdated-move';
import type { Asset } from '@tracking/domain/schemas/asset';
import {
  addCalendarDays,
  dateIn,
  NOT_IN_THE_FUTURE,
  startOfDayIn,
  type CalendarDate,
  type Instant,
} from '@tracking/domain/time';
import { errors } from '../../errors.ts';

export interface DeskMoveTime extends MoveDay {
  at: Instant;
}

interface Today {
  timeZone: string;
  now: Instant;
}

/** Checks the date of a move entered without a scan, and returns its time. Today means now. */
export function deskMoveTime(
  movedOn: CalendarDate,
  assets: Pick<Asset, 'code' | 'name' | 'purchaseDate'>[],
  { timeZone, now }: Today,
): DeskMoveTime {
  const today = dateIn(timeZone, now);
  if (movedOn > today) throw errors.invalid({ movedOn: NOT_IN_THE_FUTURE });
  if (movedOn === today) return { at: now, dayStart: null, dayEnd: null };

  for (const asset of assets) {
    const problem = checkMoveDate(asset, movedOn);
    if (problem !== null) throw errors.invalid({ movedOn: problem });
  }
  const dayStart = startOfDayIn(timeZone, movedOn);
  const nextDay = addCalendarDays(movedOn, 1);
  return { at: dayStart, dayStart, dayEnd: startOfDayIn(timeZone, nextDay) };
}
