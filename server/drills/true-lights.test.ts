import { metersBetween } from '@tracking/domain/distance';
import { lightSchema } from '@tracking/domain/schemas/tracking';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer } from '../testing/start-server.ts';
import { WORST_HONEST_ERROR_M } from './true-lights/driver.ts';
import { playMonths, type Evening, type SeenLight } from './true-lights/play-months.ts';

const SEEDS = [1, 2];
const RADIUS_M = 300;
const RIGHT_PIN_WITHIN_M = 100;

const server = await startServer();
process.env.TEST_SERVER_URL = server.url;
afterAll(() => server.stop());

const evenings: Evening[] = [];
beforeAll(async () => {
  for (const seed of SEEDS) evenings.push(...(await playMonths(server, seed)));
});

/** In the office, and on every phone with or without a signal. */
function everyLight() {
  return evenings.flatMap(({ office, phones }) => [
    ...office,
    ...phones.flatMap(({ lights }) => lights),
  ]);
}

function deservesGreen({ asset, pin, lastScan }: SeenLight) {
  if (lastScan === undefined) return false;
  if (lastScan.placedAtId === asset.locationId) return true;
  if (lastScan.wasOnVisit && lastScan.site.id !== asset.locationId) return false;
  return pin !== null && metersBetween(lastScan.site.point, pin) <= RADIUS_M + WORST_HONEST_ERROR_M;
}

function wasScannedAtItsRightPin({ asset, pin, lastScan }: SeenLight) {
  if (lastScan?.site.id !== asset.locationId || pin === null) return false;
  return metersBetween(lastScan.site.point, pin) <= RIGHT_PIN_WITHIN_M;
}

function inWords({ day, asset }: SeenLight) {
  return `Day ${day}: ${asset.code} is ${asset.status}, ${asset.reason}`;
}

test('no machine is green unless its last scan really was within reach of its pin', () => {
  const green = everyLight().filter(({ asset }) => asset.status === 'green');

  expect(green.filter((light) => !deservesGreen(light)).map(inWords)).toEqual([]);
});

test('no machine that was scanned in place at a rightly pinned site is red for its place', () => {
  const misplaced = everyLight().filter(({ asset }) => asset.reason === 'wrongPlace');

  expect(misplaced.filter(wasScannedAtItsRightPin).map(inWords)).toEqual([]);
});

test('a phone with a signal agrees with the server on every light', () => {
  for (const { office, phones } of evenings) {
    for (const { lights } of phones.filter(({ hasSignal }) => hasSignal)) {
      expect(lights.map(inWords)).toEqual(office.map(inWords));
    }
  }
});

test('the months bring about every kind of light', () => {
  const reasons = new Set(everyLight().map(({ asset }) => asset.reason));

  expect(reasons).toEqual(new Set(lightSchema.shape.reason.options));
});
