import type { Airport } from './airport.ts';
import { ticketSpelling } from './names.ts';

/** "Tromsø", "Tromso" and "Tromsoe" come out the same, as do "Ålesund" and "Aalesund". */
function plain(text: string): string {
  return ticketSpelling(text.replace(/[/,()]/g, ' ')).replace(/AA+|[AOU]E+/g, (pair) => pair.charAt(0));
}

function rankOf(airport: Airport, typed: string, query: string): number {
  const city = plain(airport.city);
  const words = `${city} ${plain(airport.name)} ${airport.code}`.split(' ');
  return [
    airport.code === typed,
    city === query,
    city.startsWith(query),
    airport.code.startsWith(typed),
    query.split(' ').every((part) => words.some((word) => word.startsWith(part))),
    words.join('').startsWith(query.replaceAll(' ', '')),
  ].indexOf(true);
}

/** The airports that match a code, city or name, best first and then by city. Nothing typed gives them all. */
export function searchAirports(airports: readonly Airport[], typed: string): Airport[] {
  const code = typed.trim().toUpperCase();
  const query = plain(typed);
  if (code && !query) return [];
  return airports
    .map((airport) => ({
      airport,
      rank: query ? rankOf(airport, code, query) : 0,
      city: plain(airport.city),
    }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank || Number(a.city > b.city) - Number(a.city < b.city))
    .map(({ airport }) => airport);
}
