import { childrenSeatedApart, segmentsCheckedInWith } from '@airline/domain/check-in';
import { formatDate } from '@airline/domain/format';
import type { Language } from '@airline/domain/language';
import { localClock } from '@airline/domain/time';
import type { DocumentProblem } from '@airline/domain/travel-documents';
import { fullName, type Itinerary, type Passenger, type Segment } from '@airline/domain/trip';

export type Outcome =
  | { kind: 'checked_in' | 'with_partner' | 'refused' | 'no_answer' }
  | { kind: 'documents'; blocked: { passenger: Passenger; problem: DocumentProblem }[] };

interface Words extends Record<
  DocumentProblem | 'apart' | 'done' | 'failed' | 'by' | 'with_partner',
  (value: string) => string
> {
  ready: string;
  refused: string;
  no_answer: string;
}

const WORDS: Record<Language, Words> = {
  en: {
    done: (flight) => `You are checked in for ${flight}`,
    failed: (flight) => `Not checked in for ${flight}`,
    ready: 'Your boarding passes are waiting in Documents.',
    apart: (name) => `${name} could not be seated beside an adult. Ask at the gate.`,
    missing: (name) => `${name} has given no travel document.`,
    passport_needed: (name) => `${name} needs a passport for this flight.`,
    expired: (name) => `The travel document of ${name} expires too soon.`,
    with_partner: (partner) => `${partner} flies it, so check in with them.`,
    refused: 'The airline could not check you in automatically.',
    no_answer: 'The airline’s systems did not answer.',
    by: (time) => `Check in by ${time}.`,
  },
  nb: {
    done: (flight) => `Du er sjekket inn på ${flight}`,
    failed: (flight) => `Ikke sjekket inn på ${flight}`,
    ready: 'Boardingkortene ligger klare under Dokumenter.',
    apart: (name) => `${name} fikk ikke sete ved siden av en voksen. Spør ved gaten.`,
    missing: (name) => `${name} har ikke oppgitt reisedokument.`,
    passport_needed: (name) => `${name} trenger pass på denne flyvningen.`,
    expired: (name) => `Reisedokumentet til ${name} går ut for tidlig.`,
    with_partner: (partner) => `${partner} flyr strekningen, så sjekk inn hos dem.`,
    refused: 'Flyselskapet kunne ikke sjekke deg inn automatisk.',
    no_answer: 'Flyselskapets systemer svarte ikke.',
    by: (time) => `Sjekk inn innen ${time}.`,
  },
};

/** A lock screen shows little, and the check-in screen names everyone. */
const NAMES_SHOWN = 3;

function sentences(outcome: Outcome, itinerary: Itinerary, segment: Segment, language: Language): string[] {
  const words = WORDS[language];
  const deadline = words.by(
    `${formatDate(segment.checkInClosesAt, language)} ${localClock(segment.checkInClosesAt)}`,
  );
  switch (outcome.kind) {
    case 'checked_in': {
      const apart = childrenSeatedApart(itinerary, segmentsCheckedInWith(itinerary, segment));
      return [words.ready, ...apart.slice(0, NAMES_SHOWN).map((child) => words.apart(child.firstName))];
    }
    case 'documents':
      return [
        ...outcome.blocked
          .slice(0, NAMES_SHOWN)
          .map(({ passenger, problem }) => words[problem](fullName(passenger))),
        deadline,
      ];
    case 'with_partner':
      return [words.with_partner(segment.operatedBy?.name ?? '')];
    default:
      return [words[outcome.kind], deadline];
  }
}

export function autoCheckInWords(
  outcome: Outcome,
  itinerary: Itinerary,
  segment: Segment,
): Record<Language, { title: string; body: string }> {
  const wordsIn = (language: Language): { title: string; body: string } => ({
    title: WORDS[language][outcome.kind === 'checked_in' ? 'done' : 'failed'](segment.flightNumber),
    body: sentences(outcome, itinerary, segment, language).join(' '),
  });
  return { en: wordsIn('en'), nb: wordsIn('nb') };
}
