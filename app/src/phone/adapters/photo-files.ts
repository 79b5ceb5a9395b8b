import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '../device/device.ts';

const EXTENSION = '.jpg';
const folder = new Directory(Paths.document, 'photos');

function fileOf(id: string): File {
  return new File(folder, id + EXTENSION);
}

export const photoFiles: PhotoFiles = {
  async save(id, jpeg) {
    folder.create({ idempotent: true });
    await fileOf(id).write(new Uint8Array(jpeg));
  },
  async read(id) {
    const file = fileOf(id);
    return file.exists ? file.arrayBuffer() : null;
  },
  delete(id) {
    const file = fileOf(id);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
  listIds() {
    const files = folder.exists ? folder.list() : [];
    return Promise.resolve(files.map(({ name }) => name.replace(EXTENSION, '')));
  },
  uriOf: (id) => fileOf(id).uri,
};
