import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { backupConfigOf, backupSettingsSchema, type BackupConfig } from './backup-settings.ts';
import {
  databaseUrlSchema,
  hostSchema,
  publicUrlSchema,
  senderSchema,
  smtpUrlSchema,
} from './address-settings.ts';
import { SetupError } from './setup-error.ts';

export const PROJECT_ROOT = path.resolve(import.meta.dirname, '../../..');

export interface Config {
  databaseUrl: string;
  host: string;
  port: number;
  /** Where people reach the back office, without a slash at the end. Links start with it. */
  publicUrl: string;
  /** The reverse proxies, besides any on this machine, whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  sessionSecret: string;
  smtpUrl: string | null;
  mailFrom: string;
  mapboxToken: string | null;
  /** Holds the photos and documents. */
  filesFolder: string;
  backup: BackupConfig;
}

const REAL_SECRET = '32 or more random characters, such as the output of `openssl rand -hex 32`';

// A range of /0 would let every client say what its own address is.
const proxySchema = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .refine((range) => !range.endsWith('/0'));

// No shell reads `.env`, so `~` would be a folder of that name in the project.
const folderSchema = z.string().regex(/^[^~]/, 'a path that does not start with ~');

const settingsSchema = z.object({
  SESSION_SECRET: z
    .string(REAL_SECRET)
    .refine((secret) => secret.length >= 32 && new Set(secret).size > 4, REAL_SECRET),
  DATABASE_URL: databaseUrlSchema,
  HOST: hostSchema.default('127.0.0.1'),
  PORT: z.coerce.number('a number from 1 to 65535').int().min(1).max(65535).default(3000),
  PUBLIC_URL: publicUrlSchema.optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((proxy) => proxy.trim()))
    .refine(
      (proxies) => proxies.every((proxy) => proxySchema.safeParse(proxy).success),
      'the addresses or ranges of your proxies, such as 10.0.0.5,172.16.0.0/12',
    )
    .default([]),
  SMTP_URL: smtpUrlSchema.optional(),
  MAIL_FROM: senderSchema.optional(),
  // Every member is sent this token, so it must not be a secret one.
  MAPBOX_TOKEN: z
    .string('a public Mapbox token, which starts with pk')
    .startsWith('pk.')
    .optional(),
  FILES_DIR: folderSchema.default('files'),
  ...backupSettingsSchema.shape,
});

/** The environment, with `.env` filling in what it lacks. A blank setting counts as not set. */
export function readEnvironment(): NodeJS.ProcessEnv {
  const envFile = path.join(PROJECT_ROOT, '.env');
  if (existsSync(envFile)) process.loadEnvFile(envFile);
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const { data: settings, error } = settingsSchema.safeParse(environment);
  if (error) {
    const advice = error.issues.map((issue) => `Set ${issue.path.join()} to ${issue.message}.`);
    throw new SetupError(advice.join('\n'));
  }

  const publicUrl = new URL(settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`);
  return {
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: publicUrl.origin,
    trustedProxies: settings.TRUSTED_PROXIES,
    sessionSecret: settings.SESSION_SECRET,
    mapboxToken: settings.MAPBOX_TOKEN ?? null,
    smtpUrl: settings.SMTP_URL ?? null,
    mailFrom: settings.MAIL_FROM ?? `Equipment Asset Tracking <no-reply@${publicUrl.hostname}>`,
    filesFolder: path.resolve(PROJECT_ROOT, settings.FILES_DIR),
    backup: backupConfigOf(settings, PROJECT_ROOT),
  };
}
