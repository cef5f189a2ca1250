import { expect, test } from 'vitest';
import { searchAirports } from './airport-search.ts';

const airports = [
  ['BGO', 'Bergen', 'Bergen Flesland'],
  ['BER', 'Berlin', 'Berlin Brandenburg'],
  ['TOS', 'Tromsø', 'Tromsø Langnes'],
  ['AES', 'Ålesund', 'Ålesund Vigra'],
  ['EVE', 'Harstad', 'Harstad/Narvik Evenes'],
  ['EWR', 'New York', 'Newark Liberty'],
  ['AGP', 'Málaga', 'Málaga Costa del Sol'],
].map(([code = '', city = '', name = '']) => ({
  code,
  city,
  name,
  country: 'NO',
  timeZone: 'Europe/Oslo',
  latitude: 0,
  longitude: 0,
}));

test.each([
  [' tos ', ['TOS']],
  ['ber', ['BER', 'BGO']],
  ['Tromsø', ['TOS']],
  ['tromso', ['TOS']],
  ['TROMSOE', ['TOS']],
  ['aalesund', ['AES']],
  ['alesund', ['AES']],
  ['malaga', ['AGP']],
  ['narvik', ['EVE']],
  ['newyork', ['EWR']],
  ['liberty newark', ['EWR']],
  ['Bergen (BGO)', ['BGO']],
  ['paris', []],
  ['123', []],
  ['', ['AES', 'BGO', 'BER', 'EVE', 'AGP', 'EWR', 'TOS']],
])('"%s" finds %j', (typed, codes) => {
  expect(searchAirports(airports, typed).map(({ code }) => code)).toEqual(codes);
});
