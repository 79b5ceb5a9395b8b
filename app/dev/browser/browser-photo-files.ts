import { createStore, del, entries, get, set } from 'idb-keyval';
import type { PhotoFiles } from '../../src/phone/device/device.ts';

/** In IndexedDB, so that they outlive a reload. */
export async function openBrowserPhotoFiles(): Promise<PhotoFiles> {
  const store = createStore('photos', 'files');
  const saved = await entries<string, ArrayBuffer>(store);
  const uris = new Map(saved.map(([id, jpeg]) => [id, uriFor(jpeg)]));

  return {
    async save(id, jpeg) {
      await set(id, jpeg, store);
      uris.set(id, uriFor(jpeg));
    },
    read: async (id) => (await get<ArrayBuffer>(id, store)) ?? null,
    async delete(id) {
      await del(id, store);
      uris.delete(id);
    },
    listIds: () => Promise.resolve([...uris.keys()]),
    uriOf: (id) => uris.get(id) ?? '',
  };
}

function uriFor(jpeg: ArrayBuffer): string {
  return URL.createObjectURL(new Blob([jpeg], { type: 'image/jpeg' }));
}
