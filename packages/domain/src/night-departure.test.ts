import { expect, test } from 'vitest';
import { eveningBefore } from './night-departure.ts';

test.each([
  ['2027-01-09T00:30:00+01:00', '2027-01-08'],
  ['2027-01-01T00:00:00+13:00', '2026-12-31'],
  ['2027-01-09T02:59:00-10:00', '2027-01-08'],
  ['2027-01-09T06:00:00+07:00', null],
  ['2027-01-09T23:55:00-01:00', null],
])("case 9: by the airport's clock, the evening before %s is %s", (departure, evening) => {
  expect(eveningBefore(departure)).toBe(evening);
});
