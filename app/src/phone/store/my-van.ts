import type { NamedLocation } from '@tracking/domain/schemas/location';
import { findLocation } from './cache/read-locations.ts';
import { readSurvivors } from './cache/removed-records.ts';
import { readValue } from './cache/saved-values.ts';
import { readChoice, saveChoice } from './member-choices.ts';
import type { Session } from './session.ts';

/** Where this member takes broken assets. Null until chosen, and once it is no longer in use. */
export async function readMyVan(session: Session): Promise<NamedLocation | null> {
  const { cacheDb } = session.device;
  const chosenId = (await readChoice(session, 'vanId')) ?? (await readValue(cacheDb, 'vanId'));
  if (chosenId === null) return null;

  const survivors = await readSurvivors(cacheDb);
  const van = await findLocation(session, survivors.get(chosenId) ?? chosenId);
  return van?.active && van.accountId === null ? van : null;
}

export async function saveMyVan(session: Session, id: string): Promise<void> {
  await saveChoice(session, 'vanId', id);
  await session.showChanges();
}
