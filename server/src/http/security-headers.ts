import type { FastifyHelmetOptions } from '@fastify/helmet';
import type { Config } from '../startup/config.ts';

export function securityHeaders({
  publicUrl,
  mapboxToken,
}: Pick<Config, 'publicUrl' | 'mapboxToken'>): FastifyHelmetOptions {
  const tileHosts = mapboxToken === null ? [] : ['https://api.mapbox.com'];
  return {
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        connectSrc: ["'self'"],
        // The tab's icon is a data address, and so is the blank that Leaflet cancels a tile with.
        // Photos are fetched with the token, and shown from blobs.
        imgSrc: ["'self'", 'data:', 'blob:', ...tileHosts],
        // Mantine writes its theme into a style element.
        styleSrc: ["'self'", "'unsafe-inline'"],
        styleSrcAttr: ["'none'"],
        baseUri: ["'none'"],
        // Every form is sent by script.
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
        // Over plain http, this would send the browser to a port that nothing answers on.
        upgradeInsecureRequests: publicUrl.startsWith('https:') ? [] : null,
      },
    },
  };
}
