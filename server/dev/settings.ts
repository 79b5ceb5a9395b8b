import os from 'node:os';
import { z } from 'zod';
import { parseConfig, type Config } from '../src/startup/config.ts';
import { SetupError } from '../src/startup/setup-error.ts';

/** Too short for `npm start`, so it can never sign a real session. */
const DEVELOPMENT_SECRET = 'development-only';

const portSchema = z.coerce.number().int().min(1).max(65535);

export interface Address {
  /** The setting that chooses the port. */
  setting: string;
  port: number;
  origin: string;
}

export interface DevSettings {
  servesLan: boolean;
  api: Address;
  office: Address;
  preview: Address;
  config: Config;
}

export function parseDevSettings(args: string[], environment: NodeJS.ProcessEnv): DevSettings {
  if (args.some((arg) => arg !== '--lan')) {
    throw new SetupError('Run `npm run dev`, or `npm run dev -- --lan` to serve a phone.');
  }
  const servesLan = args.includes('--lan');
  const hostname = servesLan ? lanAddress() : 'localhost';

  function addressOf(setting: string, defaultPort: number): Address {
    const { data: port } = portSchema.safeParse(environment[setting] ?? defaultPort);
    if (port === undefined) throw new SetupError(`Set ${setting} to a number from 1 to 65535.`);
    return { setting, port, origin: `http://${hostname}:${port}` };
  }
  const api = addressOf('PORT', 3000);
  const office = addressOf('OFFICE_PORT', 8081);
  const preview = addressOf('PREVIEW_PORT', 8082);
  if (new Set([api.port, office.port, preview.port]).size < 3) {
    throw new SetupError('Set PORT, OFFICE_PORT and PREVIEW_PORT to three different ports.');
  }

  const checked = parseConfig({
    ...environment,
    HOST: servesLan ? '0.0.0.0' : '127.0.0.1',
    PORT: String(api.port),
    PUBLIC_URL: office.origin,
    SESSION_SECRET: 'long enough to pass the check, and replaced below',
  });
  const config = { ...checked, sessionSecret: DEVELOPMENT_SECRET };
  return { servesLan, api, office, preview, config };
}

function lanAddress(): string {
  const addresses = Object.values(os.networkInterfaces()).flatMap((list) => list ?? []);
  const lan = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (lan === undefined) {
    throw new SetupError("This machine is on no network: join the phone's, or leave out --lan.");
  }
  return lan.address;
}
