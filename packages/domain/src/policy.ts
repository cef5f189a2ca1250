export interface CheckInPolicy {
  opensMinutesBefore: number;
  closesMinutesBefore: number;
}

export interface AgePolicy {
  infantUnder: number;
  childUnder: number;
  exitRowFrom: number;
}

export const DOCUMENT_RULES = ['none', 'passport_or_identity_card', 'passport'] as const;
export type DocumentRule = (typeof DOCUMENT_RULES)[number];

/** Applies in both directions. Each end is an airport code or a country code. */
export interface RouteDocumentRule {
  between: string[];
  and: string[];
  document: DocumentRule;
}

/** The airline's own numbers, from its configuration file. */
export interface Policy {
  checkIn: CheckInPolicy;
  bagDropClosesMinutesBefore: number;
  boardingMinutesBefore: number;
  minConnectionMinutes: number;
  holdMinutes: number;
  ages: AgePolicy;
  maxAdults: number;
  maxChildren: number;
  maxExtraBags: number;
  /** The first match wins. With none, a flight between two countries needs a passport. */
  travelDocuments: RouteDocumentRule[];
}

export const DEFAULT_POLICY: Policy = {
  checkIn: { opensMinutesBefore: 24 * 60, closesMinutesBefore: 45 },
  bagDropClosesMinutesBefore: 45,
  boardingMinutesBefore: 30,
  minConnectionMinutes: 35,
  holdMinutes: 15,
  ages: { infantUnder: 2, childUnder: 12, exitRowFrom: 16 },
  maxAdults: 9,
  maxChildren: 8,
  maxExtraBags: 3,
  travelDocuments: [],
};

/** Whether a route asks for a document is a setting, because borders are not countries: Svalbard is Norwegian and outside Schengen. */
export function documentRuleFor(
  origin: { code: string; country: string },
  destination: { code: string; country: string },
  policy: Policy,
): DocumentRule {
  const at = (places: string[], airport: typeof origin): boolean =>
    places.includes(airport.code) || places.includes(airport.country);
  const rule = policy.travelDocuments.find(
    ({ between, and }) =>
      (at(between, origin) && at(and, destination)) || (at(between, destination) && at(and, origin)),
  );
  return rule?.document ?? (origin.country === destination.country ? 'none' : 'passport');
}
