import type { Traveller } from '@airline/domain/ages';
import { inSlot, type ExtraChoice } from '@airline/domain/extras';
import { seatChangePrice, totalOf } from '@airline/domain/pricing';
import { childrenApart, seatParty } from '@airline/domain/seat-party';
import { seatPlaces, type SeatPlace } from '@airline/domain/seat-places';
import { safetyRefusal, seatRefusal, type Seating, type SeatRefusal } from '@airline/domain/seat-rules';
import { fullName } from '@airline/domain/trip';
import { useState } from 'react';
import { useAirline } from '@/data';
import { announce } from '@/ui';
import type { SeatView } from './seat-button';
import { personIn, seatsIn, type Shop } from './shop';
import { useStrings } from './strings';

export interface SeatChoice {
  current: Traveller;
  select: (passengerId: string) => void;
  press: (code: string) => void;
  /** Null when everyone has a seat on the booking already. */
  suggest: (() => void) | null;
  viewOf: (place: SeatPlace) => SeatView;
  spotlight: { code: string | undefined };
  /** Why the last tap was refused. */
  refusal: string | null;
  /** The first names of children who now sit with no adult beside them. */
  alone: string[];
  /** The same once check-in has seated the rest of the party as well as it can. */
  aloneInTheEnd: () => string[];
}

export function useSeatChoice(shop: Shop, flightId: string, seating: Seating, first: Traveller): SeatChoice {
  const t = useStrings();
  const { exitRowFrom } = useAirline().policy.ages;
  const { map, travellers, seats } = seating;
  const sitters = travellers.filter(({ type }) => type !== 'infant');
  const owned = seatsIn(shop.owned, flightId);
  const [currentId, setCurrentId] = useState(
    (sitters.find(({ passengerId }) => !seats[passengerId]) ?? first).passengerId,
  );
  const [spotlight, setSpotlight] = useState({ code: seats[currentId] });
  const [refusal, setRefusal] = useState<string | null>(null);
  const current = travellers.find(({ passengerId }) => passengerId === currentId) ?? first;
  const sitterOf = new Map(Object.entries(seats).map(([passengerId, code]) => [code, passengerId]));
  const nameOf = (passengerId: string): string => personIn(shop, passengerId).firstName;
  const paidMinor = totalOf(inSlot(shop.owned, { kind: 'seat', passengerId: currentId, flightId }));

  /** Going back to the seat on the booking is no purchase. */
  const seat = (passengerId: string, seatCode: string | undefined): ExtraChoice => {
    const quantity = seatCode && seatCode !== owned[passengerId] ? 1 : 0;
    return { kind: 'seat', passengerId, flightId, seatCode: seatCode ?? null, quantity };
  };
  const refusalOf = (place: SeatPlace): SeatRefusal | null =>
    place.seat.code === owned[currentId]
      ? safetyRefusal(seating, current, place)
      : seatRefusal(seating, current, place.seat.code);

  function select(passengerId: string): void {
    setCurrentId(passengerId);
    setRefusal(null);
    if (seats[passengerId]) setSpotlight({ code: seats[passengerId] });
  }

  function press(code: string): void {
    const place = seatPlaces(map).get(code);
    const sitter = sitterOf.get(code);
    setRefusal(null);
    if (sitter === currentId) return shop.choose([seat(currentId, undefined)]);
    if (sitter) return setCurrentId(sitter);
    const refused = place ? refusalOf(place) : 'no_such_seat';
    const values = { code, name: nameOf(currentId), age: exitRowFrom };
    if (refused) return setRefusal(t(`refused_${refused}`, values));
    shop.choose([seat(currentId, code)]);
    announce(t('seated', values));
    const next = sitters.find(({ passengerId }) => passengerId !== currentId && !seats[passengerId]);
    if (next) setCurrentId(next.passengerId);
  }

  /** Fills in around the seats picked so far, or starts afresh when those leave someone out or a child alone. */
  function suggest(): void {
    const around = seatParty({ map, travellers, fixed: seats });
    const plan =
      around.apart.length + around.unseated.length > 0
        ? seatParty({ map, travellers, fixed: owned })
        : around;
    shop.choose(sitters.map(({ passengerId }) => seat(passengerId, plan.seats[passengerId])));
    setRefusal(plan.unseated[0] ? t('noSeatFor', { names: plan.unseated.map(nameOf).join(', ') }) : null);
    setSpotlight({ code: plan.seats[currentId] });
    announce(
      Object.entries(plan.seats)
        .map(([id, code]) => t('seated', { name: nameOf(id), code }))
        .join(' '),
    );
  }

  function viewOf(place: SeatPlace): SeatView {
    const { code, extraLegroom } = place.seat;
    const priceMinor = code === owned[currentId] ? 0 : seatChangePrice(place.seat.priceMinor, paidMinor);
    const sitterId = sitterOf.get(code);
    if (sitterId) {
      const person = personIn(shop, sitterId);
      const initials = [person.firstName, person.lastName]
        .map((name) => [...name][0])
        .join('')
        .toUpperCase();
      return {
        look: sitterId === currentId ? 'own' : 'companion',
        priceMinor,
        sitter: fullName(person),
        initials,
      };
    }
    const refused = refusalOf(place);
    const free = extraLegroom ? 'legroom' : 'free';
    const look = refused === 'taken' || refused === 'blocked' ? refused : refused ? 'barred' : free;
    return { look, priceMinor };
  }

  const everyoneSeated = sitters.every(({ passengerId }) => seats[passengerId]);
  const chosenHere = Object.keys(seatsIn(shop.choices, flightId)).length > 0;
  return {
    current,
    select,
    press,
    suggest: sitters.every(({ passengerId }) => owned[passengerId]) ? null : suggest,
    viewOf,
    spotlight,
    refusal,
    alone: everyoneSeated ? childrenApart(seating).map(nameOf) : [],
    aloneInTheEnd: () => (chosenHere ? seatParty({ map, travellers, fixed: seats }).apart.map(nameOf) : []),
  };
}
