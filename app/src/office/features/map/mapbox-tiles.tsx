import { useComputedColorScheme } from '@mantine/core';
import { tileLayer } from 'leaflet';
import { useEffect, useState, type ReactNode } from 'react';
import { Problem } from '../../ui/problem.tsx';
import { MAX_ZOOM, useMap } from './leaflet/leaflet-map.tsx';
import classes from './mapbox-tiles.module.css';

/** Grey styles, which leave green, yellow and red to the lights. */
const STYLES = { light: 'light-v11', dark: 'dark-v11' };

/** Mapbox's terms ask for these three links and for its logo, unaltered. */
const CREDITS = {
  '© Mapbox': 'https://www.mapbox.com/about/maps/',
  '© OpenStreetMap': 'https://www.openstreetmap.org/copyright',
  'Improve this map': 'https://www.mapbox.com/map-feedback/',
};

/** Streets from Mapbox's Static Tiles API. */
export function MapboxTiles({ token }: { token: string }): ReactNode {
  const map = useMap();
  const style = STYLES[useComputedColorScheme('light', { getInitialValueInEffect: false })];
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const address = `https://api.mapbox.com/styles/v1/mapbox/${style}/tiles/512/{z}/{x}/{y}{r}`;
    const tiles = tileLayer(`${address}?access_token=${encodeURIComponent(token)}`, {
      // A tile of 512 px covers four of Leaflet's own, so it comes from one zoom further out.
      tileSize: 512,
      zoomOffset: -1,
      maxZoom: MAX_ZOOM,
      // Our pages send no referrer, and without one Mapbox refuses a URL-restricted token.
      referrerPolicy: 'strict-origin',
    });
    tiles.on({ loading: () => setHasFailed(false), tileerror: () => setHasFailed(true) });
    tiles.addTo(map);
    return () => void tiles.remove();
  }, [map, style, token]);

  return (
    <>
      {hasFailed && (
        <div className={classes.failure}>
          <Problem message="The streets did not load. Check the connection, and that MAPBOX_TOKEN is valid for this address." />
        </div>
      )}
      <a
        aria-label="Mapbox"
        className={classes.logo}
        href="https://www.mapbox.com/"
        target="_blank"
        rel="noreferrer"
      />
      <div className={classes.credits}>
        {Object.entries(CREDITS).map(([words, href]) => (
          <a key={href} href={href} target="_blank" rel="noreferrer">
            {words}
          </a>
        ))}
      </div>
    </>
  );
}
