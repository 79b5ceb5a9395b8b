import { expect, type Page } from '@playwright/test';
import { companyWithOneAsset } from '../server/testing/companies.ts';
import { button, link, openAs } from './support/office.ts';
import { isolatedTest as test } from './support/test.ts';

const MAPBOX = 'https://api.mapbox.com';
const BLANK_TILE = '<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512"/>';

test.use({ answeredOrigin: MAPBOX });

/** The test server has no token, so this adds the two things that a token changes in its replies. */
async function openWithTiles(page: Page, status = 200) {
  await page.route(`${MAPBOX}/**`, (route) =>
    route.fulfill({ status, contentType: 'image/svg+xml', body: status === 200 ? BLANK_TILE : '' }),
  );
  await page.route('/api/map/settings', (route) =>
    route.fulfill({ json: { mapboxToken: 'pk.test' } }),
  );
  await page.route(/\/map\?locationId=/, async (route) => {
    const response = await route.fetch();
    const headers = response.headers();
    const policy = String(headers['content-security-policy']).replace(
      'img-src',
      `img-src ${MAPBOX}`,
    );
    await route.fulfill({ response, headers: { ...headers, 'content-security-policy': policy } });
  });

  const { admin, location } = await companyWithOneAsset();
  await openAs(page, admin, `/map?locationId=${location.id}`);
  await expect(link(page, '1 yellow')).toBeVisible();
}

test('the tile under a pin is asked for with the token, and our origin as referrer', async ({
  page,
  baseURL,
}) => {
  const tile = page.waitForRequest(
    `${MAPBOX}/styles/v1/mapbox/light-v11/tiles/512/15/5249/11443?access_token=pk.test`,
  );

  await openWithTiles(page);

  expect((await tile).headers().referer).toBe(`${baseURL}/`);
});

test(
  'tiles come with the logo and the three credits that Mapbox asks for',
  { tag: '@axe' },
  async ({ page }) => {
    await openWithTiles(page);

    for (const name of ['Mapbox', '© Mapbox', '© OpenStreetMap', 'Improve this map']) {
      await expect(link(page, name)).toBeVisible();
    }
  },
);

test('a refused token is reported, and the pins still show', async ({ page }) => {
  await openWithTiles(page, 401);

  await expect(page.getByRole('alert')).toContainText('The streets did not load');
  await expect(button(page, 'Harbor Café · Front counter: yellow')).toBeVisible();
});
