import type { FastifyServerOptions } from 'fastify';
import { describeError } from './describe-error.ts';
import { secretHider, type SecretSettings } from './hide-secrets.ts';

export interface LogStream {
  write(line: string): void;
}

/** Secrets are hidden as each line is written, so no caller of the log has to remember to. */
export function loggerOptions(
  settings: SecretSettings,
  level: string,
  stream?: LogStream,
): FastifyServerOptions['logger'] {
  const hideSecrets = secretHider(settings);

  // Only inside strings: hiding a password such as 1234 inside a number would break the JSON.
  function streamWrite(line: string): string {
    const entry: unknown = JSON.parse(line, (_key, value: unknown) =>
      typeof value === 'string' ? hideSecrets(value) : value,
    );
    return `${JSON.stringify(entry)}\n`;
  }

  return {
    level,
    stream,
    timestamp: () => `,"time":"${new Date().toISOString()}"`,
    formatters: { level: (label) => ({ level: label }) },
    serializers: { err: describeError },
    hooks: { streamWrite },
  };
}
