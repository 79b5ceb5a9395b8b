import type { FastifyHelmetOptions } from '@fastify/helmet';
import type { Config } from '../startup/config.ts';

export function securityHeaders(config: Config): FastifyHelmetOptions {
  const isHttps = config.publicUrl.startsWith('https:');
  return {
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'"],
        // Mantine writes its theme into a style element.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Over plain http, this would send the browser to a port that nothing answers on.
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  };
}
