import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { urgencyOf } from './alert.ts';
import { flightNews, worsenedConnections, type FlightAlert, type FlightState } from './flight-alerts.ts';
import { HOUR, instantOf, MINUTE, withOffset, type Instant } from './time.ts';

const departure = instantOf('2027-06-01T10:00:00+02:00');
const at = (minutes: number) => withOffset(departure + minutes * MINUTE, 120);
const onTime: FlightState = {
  schedDep: at(0),
  schedArr: at(55),
  estDep: null,
  estArr: null,
  flightStatus: 'on_time',
  gate: 'A4',
  terminal: null,
  divertedTo: null,
};
const late = (minutes: number): Partial<FlightState> => ({ flightStatus: 'delayed', estDep: at(minutes) });

/** The alerts of each step, each of which is given as its difference from the flight on time. */
function alertsAlong(steps: Partial<FlightState>[], first = onTime): FlightAlert[][] {
  let [flight, announced]: [FlightState, Instant | null] = [first, null];
  return steps.map((step) => {
    const news = flightNews(flight, { ...onTime, ...step }, announced);
    [flight, announced] = [{ ...onTime, ...step }, news.announcedDeparture];
    return news.alerts;
  });
}
const typesAlong = (steps: Partial<FlightState>[], first = onTime) =>
  alertsAlong(steps, first).map((alerts) => alerts.map(({ type }) => type).join());

test('case 21: a delay of 120 minutes that shrinks to 10 is an urgent "leaving earlier"', () => {
  expect(alertsAlong([late(120), late(10)])).toEqual([
    [{ type: 'delay' }],
    [{ type: 'leaving_earlier', was: departure + 2 * HOUR }],
  ]);
  expect(urgencyOf('leaving_earlier', '2027-06-01T03:00:00+02:00', departure)).toBe('urgent');
});

test('case 22: five slips of two minutes give one alert, once they add up', () => {
  expect(typesAlong([2, 4, 6, 8, 10].map(late))).toEqual(['', '', '', '', 'delay']);
});

test('case 22: "check-in is open" at 03:00 is silent, and a cancellation is not', () => {
  const night = '2027-05-31T03:00:00+02:00';
  expect(urgencyOf('checkin_open', night, departure)).toBe('silent');
  expect(urgencyOf('checkin_open', '2027-05-31T10:00:00+02:00', departure)).toBe('normal');
  expect(urgencyOf('cancellation', night, departure)).toBe('urgent');
});

test('a gate change at night wakes only someone who is about to leave', () => {
  expect(urgencyOf('gate_change', '2027-05-31T23:00:00+02:00', departure)).toBe('silent');
  expect(urgencyOf('gate_change', '2027-06-01T06:30:00+02:00', departure)).toBe('urgent');
});

test.each<[string, Partial<FlightState>[], string[]]>([
  ['a new gate', [{ gate: 'C12' }], ['gate_change']],
  ['a gate that is withdrawn', [{ gate: null }], ['']],
  ['a delay with a new gate', [{ ...late(30), gate: 'C12' }], ['delay,gate_change']],
  ['a delay with no time, then its time', [{ flightStatus: 'delayed' }, late(5)], ['delay', 'delay']],
  ['an estimate that is withdrawn', [late(60), { flightStatus: 'delayed' }], ['delay', 'delay']],
  ['a new timetable', [{ schedDep: at(-90), schedArr: at(-35) }], ['schedule_change']],
  ['a timetable moved by three minutes', [{ schedDep: at(3), schedArr: at(58) }], ['']],
  [
    'a cancellation, said twice',
    [{ flightStatus: 'cancelled' }, { flightStatus: 'cancelled', gate: 'B1' }],
    ['cancellation', ''],
  ],
  ['a flight that is put back', [{ flightStatus: 'cancelled' }, {}], ['cancellation', 'schedule_change']],
  ['a diversion', [{ flightStatus: 'departed' }, { flightStatus: 'diverted' }], ['', 'diversion']],
  [
    'boarding, then leaving late',
    [{ flightStatus: 'boarding' }, { flightStatus: 'departed', estDep: at(25) }],
    ['boarding', ''],
  ],
])('%s', (_, steps, types) => {
  expect(typesAlong(steps)).toEqual(types);
});

test('a first gate is an alert only when it is all the news', () => {
  const noGate = { ...onTime, gate: null };
  expect([typesAlong([{}], noGate), typesAlong([late(30)], noGate)]).toEqual([['gate_change'], ['delay']]);
});

test('whatever the estimates, what was last announced is never far from the truth, and a repeat says nothing', async () => {
  await fc.assert(
    fc.property(fc.array(fc.integer({ min: -20, max: 60 }), { minLength: 1 }), (delays) => {
      let [flight, announced] = [onTime, departure];
      for (const delay of delays) {
        const next = { ...onTime, ...late(delay) };
        [flight, announced] = [next, flightNews(flight, next, announced).announcedDeparture];
        const surprise = delay - (announced - departure) / MINUTE;
        expect(surprise > -5 && surprise < 10).toBe(true);
        expect(flightNews(flight, flight, announced).alerts).toEqual([]);
      }
    }),
  );
});

test('a connection is told of once as it becomes tight and once as it breaks', () => {
  const onward = { ...onTime, schedDep: at(125), schedArr: at(200) };
  const worsened = (from: Partial<FlightState>, to: Partial<FlightState>) =>
    worsenedConnections([{ ...onTime, ...from }, onward], [{ ...onTime, ...to }, onward], {
      minConnectionMinutes: 35,
    }).map(({ state }) => state);
  expect([
    worsened({}, late(10)),
    worsened(late(10), late(25)),
    worsened(late(25), late(30)),
    worsened(late(30), late(50)),
    worsened({}, { flightStatus: 'cancelled' }),
  ]).toEqual([[], ['at_risk'], [], ['broken'], []]);
});
