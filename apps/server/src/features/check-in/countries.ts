import type { Language } from '@airline/domain/language';

/** Regions that the runtime can name but that issue no passports: unions, test codes and parts of other countries. */
const NOT_COUNTRIES = new Set('AC AQ BV CP CQ DG EA EU EZ HM IC QO TA UN XA XB ZZ'.split(' '));

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

interface Country {
  code: string;
  name: string;
}

const lists = new Map<Language, Country[]>();

/** The names come from Node, because the JavaScript engine on phones has none. */
export function countriesIn(language: Language): Country[] {
  const known = lists.get(language);
  if (known) return known;
  const names = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });
  const list = LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
    // A retired code, such as DD, resolves to its successor.
    .filter((code) => !NOT_COUNTRIES.has(code) && new Intl.Locale(`und-${code}`).region === code)
    .flatMap((code) => {
      const name = names.of(code);
      return name ? [{ code, name }] : [];
    })
    .sort((a, b) => a.name.localeCompare(b.name, language));
  lists.set(language, list);
  return list;
}

export function isCountry(code: string): boolean {
  return countriesIn('en').some((country) => country.code === code);
}
