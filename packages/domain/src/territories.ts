function countries(codes: string): string[] {
  return codes.split(' ');
}

const EU = countries('AT BE BG HR CY CZ DK EE FI FR DE GR HU IE IT LV LT LU MT NL PL PT RO SK SI ES SE');

/** The EU, the rest of the EEA and Switzerland, whose citizens move freely between them. */
export const FREE_MOVEMENT_COUNTRIES: readonly string[] = [...EU, ...countries('IS LI NO CH')];

/** Parts of the EU that have country codes of their own: Åland and France's outermost regions. */
export const EU_OUTLYING_REGIONS: readonly string[] = countries('AX GF GP MF MQ RE YT');

const SCHENGEN = FREE_MOVEMENT_COUNTRIES.filter((country) => country !== 'IE' && country !== 'CY');

/** Svalbard is Norwegian, and outside Schengen. */
export function isInSchengen(airport: { code: string; country: string }): boolean {
  return SCHENGEN.includes(airport.country) && airport.code !== 'LYR';
}
