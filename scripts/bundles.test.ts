import { execFile } from 'node:child_process';
import { globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { EXPO_CLI } from './expo-cli.ts';

const STAND_INS = /(^|\/)(app|domain|server)\/(dev|testing)\/|node_modules\/sql\.js\//;
const OFFICE_CODE = /src\/office\/|node_modules\/@mantine\//;
const PHONE_CODE = /src\/phone\//;

interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

const output = mkdtempSync(path.join(os.tmpdir(), 'bundles-'));

beforeAll(async () => {
  const args = [EXPO_CLI, 'export', '--platform', 'all', '--source-maps', '--output-dir', output];
  await promisify(execFile)(process.execPath, args, {
    cwd: path.join(import.meta.dirname, '../app'),
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
});
afterAll(() => rmSync(output, { recursive: true }));

function sourcesOf({ sources = [], sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap((section) => sourcesOf(section.map))];
}

function bundledFiles(platform: string, pattern: RegExp) {
  const maps = globSync(path.join(output, `_expo/static/js/${platform}/*.map`));
  const sources = maps.flatMap((file) => {
    return sourcesOf(JSON.parse(readFileSync(file, 'utf8')) as SourceMap);
  });
  return sources.filter((source) => pattern.test(source));
}

test.each(['android', 'ios'])('the %s bundle holds the real device adapters', (platform) => {
  expect(bundledFiles(platform, /app\/src\/phone\/adapters\//)).not.toEqual([]);
});

test.each(['android', 'ios'])('the %s bundle holds no office code', (platform) => {
  expect(bundledFiles(platform, OFFICE_CODE)).toEqual([]);
});

test('the web bundle holds the back office', () => {
  expect(bundledFiles('web', OFFICE_CODE)).not.toEqual([]);
});

test('the web bundle holds no phone code', () => {
  expect(bundledFiles('web', PHONE_CODE)).toEqual([]);
});

test.each(['android', 'ios', 'web'])('the %s bundle holds no stand-in', (platform) => {
  expect(bundledFiles(platform, STAND_INS)).toEqual([]);
});
