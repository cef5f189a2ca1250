import type { AirlineProfile, OptionalPart } from '@airline/domain/airline';
import { createAirports } from './airports.ts';
import type { AirlineConfig } from './load-config.ts';

const AVINOR_CREDIT = { text: 'Flydata fra Avinor', url: 'https://www.avinor.no' };

/** The public part of the configuration, joined with what the airline's systems say that they offer. */
export function airlineProfile(
  config: AirlineConfig,
  capabilities: { offers: OptionalPart[]; live: boolean; airports: string[] },
): AirlineProfile {
  const { name, code, homeCountry, colors, logoSvg, contact } = config.brand;
  const airports = createAirports(config.airports);
  const network = new Set([...Object.keys(config.airports), ...capabilities.airports]);
  return {
    brand: { name, code, homeCountry, colors, logoSvg, contact },
    currency: config.currency,
    policy: config.policy,
    payments: config.payments,
    offers: capabilities.offers,
    live: capabilities.live,
    airports: [...network].flatMap((airport) => airports.find(airport) ?? []),
    statusCredit: config.flightStatus.source === 'avinor' ? AVINOR_CREDIT : null,
  };
}
