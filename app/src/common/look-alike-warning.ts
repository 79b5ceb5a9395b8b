import type { LookAlike } from '@tracking/domain/schemas/look-alike';
import type { AxiosInstance } from 'axios';

interface Named {
  id: string;
  name: string;
  accountId?: string | null;
}

/** A warning about the name that is being saved, if it is new and looks like another record's. */
export async function lookAlikeWarning(
  api: AxiosInstance,
  noun: 'account' | 'location',
  { name, accountId }: Partial<Named>,
  opened: Named | null,
): Promise<string | null> {
  if (name === opened?.name) return null;
  const { data } = await api.get<{ items: LookAlike[] }>(`/${noun}s/look-alikes`, {
    params: { name, accountId: accountId ?? undefined },
  });
  const other = data.items.find(({ id }) => id !== opened?.id);
  if (other === undefined) return null;

  const existing = other.active ? `“${other.name}”` : `“${other.name}”, which is deactivated`;
  return `Not saved yet. There is already ${existing}. If this is a different ${noun}, save again.`;
}
