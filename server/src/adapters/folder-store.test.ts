import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { expect, onTestFinished, test } from 'vitest';
import { createFolderStore } from './folder-store.ts';

async function newFolder(): Promise<string> {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'folder-store-'));
  onTestFinished(() => fs.rm(folder, { recursive: true }));
  return folder;
}

async function filesIn(folder: string): Promise<string[]> {
  const entries = await fs.readdir(folder, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

test('a stored file is never changed', async () => {
  const folder = await newFolder();
  const store = createFolderStore(folder);
  await store.add('a/b.pdf', Buffer.from('first'));

  await store.add('a/b.pdf', Buffer.from('second'));

  expect(await fs.readFile(path.join(folder, 'a/b.pdf'), 'utf8')).toBe('first');
});

test('a write that fails half-way leaves nothing', async () => {
  const folder = await newFolder();
  function* failingChunks(): Generator<string> {
    yield 'half';
    throw new Error('Cut');
  }

  const adding = createFolderStore(folder).add('a/b.pdf', Readable.from(failingChunks()));

  await expect(adding).rejects.toThrow('Cut');
  expect(await filesIn(folder)).toEqual([]);
});

test('what a killed process left is cleared, but not what another is writing', async () => {
  const folder = await newFolder();
  await fs.mkdir(path.join(folder, '.unfinished'));
  await fs.writeFile(path.join(folder, '.unfinished/old'), '');
  await fs.writeFile(path.join(folder, '.unfinished/new'), '');
  await fs.utimes(path.join(folder, '.unfinished/old'), 0, 0);

  await createFolderStore(folder).add('a/b.pdf', Buffer.from('next'));

  expect(await filesIn(path.join(folder, '.unfinished'))).toEqual(['new']);
});
