import { checkInWindow } from '@airline/domain/check-in-window';
import type { Flight } from '@airline/domain/flight';
import { formatDate } from '@airline/domain/format';
import type { Language } from '@airline/domain/language';
import { eveningBefore } from '@airline/domain/night-departure';
import { atSameAirport, instantOf, localClock, localDate, type AirportTime } from '@airline/domain/time';
import type { Context } from '../../infra/context.ts';
import { PHRASES, type Phrases } from './phrases.ts';
import type { AlertWords } from './tables.ts';

/** What every alert is put together from, in one language. */
export interface Wording {
  say: Phrases;
  language: Language;
  /** "XY2 to Bergen". */
  name(flight: Flight): string;
  /** On the airport's clock, with the date unless it is today there. */
  when(time: AirportTime): string;
  checkInDeadline(flight: Flight): string;
  eveningBefore(flight: Flight): string | null;
  /** The flight's gate, named if it is known. */
  gate(flight: Flight): string;
}

/** A title, then the sentences of the body. Those that do not apply are left out. */
export type Lines = [title: string, ...body: (string | null | false | undefined)[]];

function wordingIn(ctx: Context, language: Language): Wording {
  const say = PHRASES[language];
  function when(time: AirportTime): string {
    const today = localDate(atSameAirport(ctx.clock.now(), time)) === localDate(time);
    return today
      ? say.clock(localClock(time))
      : say.dateAndClock(formatDate(time, language), localClock(time));
  }
  return {
    say,
    language,
    when,
    name: (flight) => say.flight(flight.flightNumber, flight.destinationAirport.city),
    gate: ({ gate }) => (gate ? say.gate(gate) : say.theGate),
    checkInDeadline: ({ origin, schedDep }) =>
      when(
        ctx.airports.timeAt(origin, checkInWindow(instantOf(schedDep), ctx.config.policy.checkIn).closesAt),
      ),
    eveningBefore({ schedDep }) {
      const evening = eveningBefore(schedDep);
      return evening && say.goTheEveningBefore(formatDate(evening, language, 'weekday'));
    },
  };
}

export function inEveryLanguage(ctx: Context, write: (wording: Wording) => Lines): AlertWords {
  function inLanguage(language: Language): AlertWords[Language] {
    const [title, ...body] = write(wordingIn(ctx, language));
    return { title, body: body.filter(Boolean).join(' ') };
  }
  return { en: inLanguage('en'), nb: inLanguage('nb') };
}

/** The way out of a disruption: the app's own screen where the airline offers it, and otherwise its telephone. */
export function rebooking(ctx: Context): { link: string; advice(say: Phrases, inApp: string): string } {
  const offered = ctx.capabilities().offers.includes('rebooking');
  return {
    link: offered ? '/trips/:id/rebook' : '/trips/:id',
    advice: (say, inApp) => (offered ? inApp : say.contactUs(ctx.config.brand.contact.phone)),
  };
}
