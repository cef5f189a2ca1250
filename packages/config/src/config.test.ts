import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DEFAULT_POLICY } from '@airline/domain/policy';
import { utcTime } from '@airline/domain/time';
import { afterAll, expect, test } from 'vitest';
import { createAirports } from './airports.ts';
import { loadConfig } from './load-config.ts';
import { projectRoot } from './project-root.ts';

const folder = mkdtempSync(join(tmpdir(), 'airline-config-'));
afterAll(() => rmSync(folder, { recursive: true }));

function edited(edit: (config: ReturnType<typeof JSON.parse>) => unknown, asSaved = (text: string) => text) {
  const config = JSON.parse(readFileSync(join(projectRoot, 'airline.config.json'), 'utf8'));
  config.brand.logo = join(projectRoot, config.brand.logo);
  edit(config);
  writeFileSync(join(folder, 'config.json'), asSaved(JSON.stringify(config, null, 2)));
  return () => loadConfig(join(folder, 'config.json'));
}

test("the airline's numbers default to the specification's", () => {
  expect(edited((config) => delete config.policy)().policy).toEqual(DEFAULT_POLICY);
});

test('a file saved on Windows, with codes in lower case, reads the same', () => {
  const load = edited(
    (config) => Object.assign(config, { currency: 'nok ', brand: { ...config.brand, code: 'xy' } }),
    (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`,
  );
  expect(load()).toMatchObject({ currency: 'NOK', brand: { code: 'XY' } });
});

test.each<[string, Parameters<typeof edited>[0]]>([
  ['brand.colors.primary: must be a colour', (config) => (config.brand.colors.primary = 'navy')],
  ['brand.colour: is not a known key', (config) => (config.brand.colour = '#000000')],
  ['brand.logo: ENOENT', (config) => (config.brand.logo = 'missing.svg')],
  ['currency: must be an ISO 4217 code', (config) => (config.currency = 'KRONER')],
  ['airports.QQQ: is not an IATA airport', (config) => (config.airports.QQQ = {})],
  [
    'policy.checkIn.opensMinutesBefore: must be greater',
    (config) => (config.policy.checkIn.opensMinutesBefore = 24),
  ],
])('a mistake is reported by its key: %s', (message, edit) => expect(edited(edit)).toThrow(message));

test('broken JSON is reported with its line', () => {
  expect(
    edited(
      () => undefined,
      (text) => text.replace('"currency"', 'currency'),
    ),
  ).toThrow(/Cannot read .*line \d+/);
});

test.each([
  ['OSL', '2027-03-28', '01:30', '2027-03-28T00:30:00.000Z', '+01:00'],
  ['OSL', '2027-03-28', '10:00', '2027-03-28T08:00:00.000Z', '+02:00'],
  ['KTM', '2027-01-01', '00:30', '2026-12-31T18:45:00.000Z', '+05:45'],
  ['YYT', '2027-01-01', '23:00', '2027-01-02T02:30:00.000Z', '-03:30'],
])("%s's clock on %s at %s is %s", (code, date, clock, utc, offset) => {
  const airports = createAirports({});
  const instant = airports.instantAt(code, date, clock);
  expect([utcTime(instant), airports.timeAt(code, instant)]).toEqual([utc, `${date}T${clock}:00${offset}`]);
});
