import { lightLimits } from '@tracking/domain/light';
import type { Identity } from '@tracking/domain/schemas/auth';
import { addDays, dateIn, type Instant } from '@tracking/domain/time';
import type { NotNull } from 'kysely';
import type { Database } from '../../db/database.ts';
import { readSnapshot } from '../../db/snapshot.ts';
import { matchesFilter } from '../assets/filter-assets.ts';
import { countUnknownTags, listUnknownTags } from '../attention/list-unknown-tags.ts';
import { DAYS_AHEAD, MOST_ROWS, QUIET_DAYS, type Digest } from './digest.ts';
import { readDue } from './read-due.ts';
import { readReds } from './read-reds.ts';
import { readReview } from './read-review.ts';
import { readStuckTasks } from './read-stuck-tasks.ts';
import { readWaitingList } from './read-waiting.ts';

/** Null for a company with no assets. One snapshot makes the figures agree, and locks nothing. */
export function readDigest(
  database: Database,
  { member, company }: Identity,
  now: Instant,
): Promise<Digest | null> {
  return readSnapshot(database, async (db) => {
    if (!(await hasAssets(db, company.id))) return null;

    const context = { db, member, limits: lightLimits(company, now) };
    const reds = await readReds(context);
    const due = await readDue(context, lightLimits(company, addDays(now, DAYS_AHEAD)));
    const service = { ...context, company, today: dateIn(company.timeZone, now) };
    const broken = await readWaitingList(service, 'broken');
    const maintenance = await readWaitingList(service, 'due');
    const tasks = await readStuckTasks(context, company, now);
    const review = await readReview(context, service.today);
    const tags = await listUnknownTags(context, { limit: MOST_ROWS });
    const unknownTags = { rows: tags.items, count: await countUnknownTags(db, company.id) };
    const quietMembers = await readQuietMembers(db, company.id, now);
    return {
      company,
      now,
      ...reds,
      ...tasks,
      ...review,
      due,
      broken,
      maintenance,
      unknownTags,
      quietMembers,
    };
  });
}

async function hasAssets(db: Database, companyId: string): Promise<boolean> {
  const assets = db.selectFrom('assets').select('id').where(matchesFilter(companyId, {}));
  return (await assets.limit(1).executeTakeFirst()) !== undefined;
}

/** Those who stopped last come first. Someone who never scanned has not stopped. */
async function readQuietMembers(
  db: Database,
  companyId: string,
  now: Instant,
): Promise<Digest['quietMembers']> {
  const members = await db
    .selectFrom('members')
    .select(['name', 'lastScannedAt'])
    .where('companyId', '=', companyId)
    .where('active', '=', true)
    .where('lastScannedAt', '<', addDays(now, -QUIET_DAYS))
    .$narrowType<{ lastScannedAt: NotNull }>()
    .orderBy('lastScannedAt', 'desc')
    .execute();
  return { rows: members.slice(0, MOST_ROWS), count: members.length };
}
