import { readValue, valueStatement } from './cache/saved-values.ts';
import type { Session } from './session.ts';

export async function readIsSoundOn({ device }: Session): Promise<boolean> {
  return (await readValue(device.cacheDb, 'isSoundOn')) ?? true;
}

export async function saveIsSoundOn(session: Session, isOn: boolean): Promise<void> {
  await session.device.cacheDb.write([valueStatement('isSoundOn', isOn)]);
  await session.showChanges();
}
