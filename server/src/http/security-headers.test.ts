import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { server } from '../../testing/server-of-this-file.ts';
import type { Config } from '../startup/config.ts';
import { securityHeaders } from './security-headers.ts';

async function policyWith(settings: Partial<Config>) {
  const app = Fastify();
  await app.register(helmet, securityHeaders({ ...server.config, ...settings }));
  const { headers } = await app.inject('/');
  return String(headers['content-security-policy']).split(';');
}

test('by default a page may run only its own scripts, and reach no other host', async () => {
  const { headers } = await fetch(`${server.url}/api/health`);

  expect(headers.get('content-security-policy')?.split(';')).toEqual([
    "default-src 'none'",
    "script-src 'self'",
    "connect-src 'self'",
    "img-src 'self' data: blob:",
    "style-src 'self' 'unsafe-inline'",
    "style-src-attr 'none'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ]);
});

test('a Mapbox token allows images from Mapbox, and nothing else from there', async () => {
  const policy = await policyWith({ mapboxToken: 'pk.test' });

  expect(policy.filter((directive) => directive.includes('mapbox'))).toEqual([
    "img-src 'self' data: blob: https://api.mapbox.com",
  ]);
});

test('behind https, plain requests are upgraded', async () => {
  const policy = await policyWith({ publicUrl: 'https://assets.example.com' });

  expect(policy).toContain('upgrade-insecure-requests');
});
