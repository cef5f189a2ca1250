import type { DocumentRule } from './policy.ts';
import { FREE_MOVEMENT_COUNTRIES, isInSchengen } from './territories.ts';
import { DAY, instantOf, localDate, utcTime, type CalendarDate, type Instant } from './time.ts';
import type { Passenger, Segment, TravelDocumentKind } from './trip.ts';

/** What the rules read of a passport or identity card. The number is never needed. */
export interface DocumentDetails {
  kind: TravelDocumentKind;
  expiry: CalendarDate;
  issuedOn: CalendarDate | null;
  nationality: string | null;
}

export type DocumentFlight = Pick<
  Segment,
  'documentRule' | 'schedDep' | 'schedArr' | 'originAirport' | 'destinationAirport'
>;

/** People type a number in lower case and in groups: "cc 12-3456" is CC123456. */
export function parseDocumentNumber(typed: string): string | null {
  const number = typed.toUpperCase().replace(/[\s.-]/g, '');
  return /^[A-Z\d]{5,20}$/.test(number) ? number : null;
}

/** A day's grace lets in a passport issued today in a zone that is ahead. */
export function issueDateIsPossible(issuedOn: CalendarDate, expiry: CalendarDate, now: Instant): boolean {
  return issuedOn < expiry && instantOf(issuedOn) <= now + DAY;
}

/** Null when none has been given, and when the trip is not verified and so hides the details. */
export function documentOf(passenger: Passenger): DocumentDetails | null {
  const { documentKind: kind, passportExpiry: expiry, passportIssuedOn: issuedOn, nationality } = passenger;
  return kind && expiry ? { kind, expiry, issuedOn, nationality } : null;
}

/** The strictest of the flights' rules. */
export function documentRuleOf(flights: readonly { documentRule: DocumentRule }[]): DocumentRule {
  const rules = flights.map((flight) => flight.documentRule);
  if (rules.includes('passport')) return 'passport';
  return rules.includes('passport_or_identity_card') ? 'passport_or_identity_card' : 'none';
}

export type DocumentProblem = 'missing' | 'passport_needed' | 'expired';

/** The rule that blocks check-in: a document of a kind that the route accepts, expiring later than the day of arrival. */
export function documentProblem(
  document: Pick<DocumentDetails, 'kind' | 'expiry'> | null,
  rule: DocumentRule,
  arrival: CalendarDate,
): DocumentProblem | null {
  if (rule === 'none') return null;
  if (!document) return 'missing';
  if (rule === 'passport' && document.kind !== 'passport') return 'passport_needed';
  return document.expiry > arrival ? null : 'expired';
}

/** The first of the flights that the document does not get its holder onto. */
export function blockedFlight<Leg extends DocumentFlight>(
  document: Pick<DocumentDetails, 'kind' | 'expiry'> | null,
  flights: readonly Leg[],
): { problem: DocumentProblem; flight: Leg } | null {
  for (const flight of flights) {
    const problem = documentProblem(document, flight.documentRule, localDate(flight.schedArr));
    if (problem) return { problem, flight };
  }
  return null;
}

export interface DocumentWarning {
  /** The first two block check-in. The rest are the destination's rules, which have exceptions that only the traveller knows. */
  kind: 'expired' | 'passport_needed' | 'schengen_validity' | 'schengen_age' | 'card_not_european';
  /** The day of the first flight abroad: a document cannot be renewed on the way. */
  renewBy: CalendarDate;
  /** The date that the rule turns on: the day of arrival, the expiry needed, or the oldest day of issue that fails. */
  date: CalendarDate;
  city: string;
}

const SCHENGEN_MONTHS_AFTER_LEAVING = 3;
const SCHENGEN_MAX_AGE_MONTHS = 10 * 12;

/** 30 November and three months is the last day of February. */
function addMonths(date: CalendarDate, months: number): CalendarDate {
  const [year, month, day] = [Number(date.slice(0, 4)), Number(date.slice(5, 7)), Number(date.slice(8))];
  const sameDay = Date.UTC(year, month - 1 + months, day);
  return utcTime(Math.min(sameDay, Date.UTC(year, month + months, 0))).slice(0, 10);
}

type Finding = Omit<DocumentWarning, 'renewBy'>;

/** The tests of a visitor's passport are independent: one counts from entering, the other from leaving. */
function schengenFindings(document: DocumentDetails, abroad: readonly DocumentFlight[]): Finding[] {
  const entry = abroad.find((flight) => isInSchengen(flight.destinationAirport));
  if (!entry || FREE_MOVEMENT_COUNTRIES.includes(document.nationality ?? '')) return [];
  const { city } = entry.destinationAirport;
  const entered = localDate(entry.schedArr);
  if (document.kind === 'identity_card') {
    return document.nationality ? [{ kind: 'card_not_european', date: entered, city }] : [];
  }

  const left = abroad
    .filter((flight) => isInSchengen(flight.originAirport))
    .map((flight) => localDate(flight.schedDep))
    .reduce((latest, date) => (date > latest ? date : latest), entered);
  const validUntil = addMonths(left, SCHENGEN_MONTHS_AFTER_LEAVING);
  const tooOld = addMonths(entered, -SCHENGEN_MAX_AGE_MONTHS);
  const findings: Finding[] = [];
  if (document.expiry < validUntil) findings.push({ kind: 'schengen_validity', date: validUntil, city });
  if (document.issuedOn && document.issuedOn <= tooOld)
    findings.push({ kind: 'schengen_age', date: tooOld, city });
  return findings;
}

/** What stands between a document and a whole trip, the way home included. */
export function documentWarnings(
  document: DocumentDetails,
  flights: readonly DocumentFlight[],
): DocumentWarning[] {
  const abroad = flights.filter((flight) => flight.documentRule !== 'none');
  const [first] = abroad;
  if (!first) return [];
  const renewBy = localDate(first.schedDep);
  const blocked = blockedFlight(document, abroad);
  if (blocked && blocked.problem !== 'missing') {
    const { schedArr, destinationAirport } = blocked.flight;
    return [{ kind: blocked.problem, renewBy, date: localDate(schedArr), city: destinationAirport.city }];
  }
  return schengenFindings(document, abroad).map((finding) => ({ ...finding, renewBy }));
}
