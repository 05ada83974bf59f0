import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { distanceKm } from '.';
import { minorUnitsOf } from '../money';
import { parsePhone } from '../phone';

function rowsOf(file) {
  const rows = readFileSync(`../shared/outside/${file}`, 'utf8').trim().split(/\r?\n/).slice(1);
  expect(rows.length).toBeGreaterThan(0);
  return rows.map((row) => row.split(','));
}
const at = (lat, lng) => ({ lat: Number(lat), lng: Number(lng) });

it("reads every region's example numbers", () => {
  const wrong = rowsOf('phone/examples-by-region.csv').filter(
    ([region, , , , national, e164]) => parsePhone(national, region) !== e164,
  );
  expect(wrong).toEqual([]);
});

it('is within 0.5% of distances on the ellipsoid', () => {
  for (const [lat, lng, toLat, toLng, metres] of rowsOf('distance/geographiclib-wgs84.csv')) {
    expect(Math.abs((distanceKm(at(lat, lng), at(toLat, toLng)) * 1000) / metres - 1)).toBeLessThan(0.005);
  }
});

it('agrees with published haversine distances', () => {
  for (const [, lat, lng, , toLat, toLng, km] of rowsOf('distance/haversine-cities.csv')) {
    expect(distanceKm(at(lat, lng), at(toLat, toLng))).toBeCloseTo(Number(km), 4);
  }
});

it("has ISO 4217's minor units", () => {
  const current = rowsOf('currency/codes-all.csv')
    .map((row) => row.slice(-4))
    .filter(([, , units, withdrawn]) => /^\d$/.test(units) && !withdrawn);
  expect(current.length).toBeGreaterThan(200);
  expect(current.filter(([code, , units]) => minorUnitsOf(code) !== Number(units))).toEqual([]);
});
