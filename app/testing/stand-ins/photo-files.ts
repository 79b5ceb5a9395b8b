import type { PhotoFiles } from '../../src/phone/device/device.ts';

export class MemoryPhotoFiles implements PhotoFiles {
  readonly files = new Map<string, ArrayBuffer>();
  /** While true, a save leaves an empty file and fails, as on a phone with no space left. */
  isFull = false;

  save(id: string, jpeg: ArrayBuffer): Promise<void> {
    this.files.set(id, this.isFull ? new ArrayBuffer(0) : jpeg);
    return this.isFull ? Promise.reject(new Error('No space left on device')) : Promise.resolve();
  }

  read(id: string): Promise<ArrayBuffer | null> {
    return Promise.resolve(this.files.get(id) ?? null);
  }

  delete(id: string): Promise<void> {
    this.files.delete(id);
    return Promise.resolve();
  }

  listIds(): Promise<string[]> {
    return Promise.resolve([...this.files.keys()]);
  }

  uriOf(id: string): string {
    return `file:///photos/${id}.jpg`;
  }
}
