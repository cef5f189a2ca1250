import { disruptionOf } from '@airline/domain/disruption';
import { departureDelayMinutes, type Flight } from '@airline/domain/flight';
import { flightNews, type FlightAlert } from '@airline/domain/flight-alerts';
import { formatDuration } from '@airline/domain/format';
import { eq } from 'drizzle-orm';
import type { Context } from '../../infra/context.ts';
import type { FlightChange } from '../../infra/hooks.ts';
import { notify, notifyFollowers, travellersOn } from './audiences.ts';
import type { Alert } from './raise-alert.ts';
import { flightAnnouncements } from './tables.ts';
import { inEveryLanguage, rebooking, type Lines, type Wording } from './wording.ts';

interface Occasion {
  alert: FlightAlert;
  before: Flight;
  flight: Flight;
  /** Whether the reader is on the flight, and does not only follow it. */
  travelling: boolean;
}

function gateLines({ say, ...wording }: Wording, before: Flight, flight: Flight): Lines {
  const boarding =
    flight.flightStatus !== 'boarding' && say.boardingStarts(wording.when(flight.boardingTime));
  if (before.terminal && flight.terminal && before.terminal !== flight.terminal) {
    const place = [say.terminal(flight.terminal), flight.gate && say.gate(flight.gate)]
      .filter(Boolean)
      .join(', ');
    return [
      say.newTerminal(wording.name(flight)),
      say.goInstead(place, say.terminal(before.terminal)),
      boarding,
    ];
  }
  return before.gate
    ? [say.newGate(wording.name(flight)), say.goInstead(wording.gate(flight), before.gate), boarding]
    : [say.gateKnown(wording.name(flight)), say.goTo(wording.gate(flight)), boarding];
}

function mayRebook(ctx: Context, { alert, flight, travelling }: Occasion): boolean {
  const fitting = alert.type === 'cancellation' || alert.type === 'delay';
  return travelling && fitting && disruptionOf([flight], ctx.config.policy) !== null;
}

function linesOf(ctx: Context, occasion: Occasion, wording: Wording): Lines {
  const { alert, before, flight, travelling } = occasion;
  const { say, when, language } = wording;
  const name = wording.name(flight);
  const departs = when(flight.estDep ?? flight.schedDep);
  const deadline = wording.checkInDeadline(flight);
  switch (alert.type) {
    case 'delay':
      return [
        say.delayed(name),
        flight.estDep
          ? say.leavesLate(departs, formatDuration(departureDelayMinutes(flight), language))
          : say.noNewTime,
        say.deadlineStays(deadline),
        mayRebook(ctx, occasion) && rebooking(ctx).advice(say, say.mayRebook),
      ];
    case 'leaving_earlier':
      return [
        say.leavingEarlier(name),
        say.leavesInstead(departs, when(ctx.airports.timeAt(flight.origin, alert.was))),
        say.beAtGate(when(flight.boardingTime)),
        say.deadlineStays(deadline),
      ];
    case 'schedule_change':
      return [
        alert.reinstated ? say.reinstated(name) : say.retimed(name),
        say.newTimes(departs, when(flight.estArr ?? flight.schedArr)),
        say.checkInCloses(deadline),
        wording.eveningBefore(flight),
      ];
    case 'gate_change':
      return gateLines(wording, before, flight);
    case 'boarding':
      return [say.boarding(name), say.goNow(wording.gate(flight)), say.leaves(departs)];
    case 'cancellation':
      return [
        say.cancelled(name),
        say.willNotFly(flight.originAirport.city, when(flight.schedDep)),
        travelling ? rebooking(ctx).advice(say, say.rebookOrRefund) : say.passengersMayRebook,
      ];
    case 'diversion':
      return [
        say.diverted(name),
        flight.divertedTo ? say.landsIn(flight.divertedTo.city) : say.landsElsewhere,
        travelling ? say.followTheCrew : say.waitBeforeMeeting,
      ];
  }
}

function alertFor(ctx: Context, occasion: Occasion): Alert {
  const { alert, flight, travelling } = occasion;
  const tripLink = mayRebook(ctx, occasion) ? rebooking(ctx).link : '/trips/:id';
  return {
    type: alert.type,
    flight,
    words: inEveryLanguage(ctx, (wording) => linesOf(ctx, occasion, wording)),
    link: travelling ? tripLink : `/status/${flight.flightId}`,
    // Where to go and when it leaves are two things to know, and neither may hide the other.
    subject: `${flight.flightId} ${alert.type === 'gate_change' || alert.type === 'boarding' ? 'place' : 'time'}`,
  };
}

/** Runs in the transaction that stores the news, which holds the flight's lock. */
export async function alertOfFlight(ctx: Context, { before, after: flight }: FlightChange): Promise<void> {
  if (!before) return;
  const { flightId } = flight;
  const [told] = await ctx.db
    .select()
    .from(flightAnnouncements)
    .where(eq(flightAnnouncements.flightId, flightId));
  const { alerts, announcedDeparture: departure } = flightNews(before, flight, told?.departure ?? null);
  if (departure !== told?.departure) {
    await ctx.db
      .insert(flightAnnouncements)
      .values({ flightId, departure })
      .onConflictDoUpdate({ target: flightAnnouncements.flightId, set: { departure } });
  }
  if (alerts.length === 0) return;
  const travellers = await travellersOn(ctx, flightId);
  for (const alert of alerts) {
    await notify(ctx, travellers, alertFor(ctx, { alert, before, flight, travelling: true }));
    await notifyFollowers(
      ctx,
      flightId,
      travellers,
      alertFor(ctx, { alert, before, flight, travelling: false }),
    );
  }
}
