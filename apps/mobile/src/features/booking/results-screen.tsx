import { sumOf } from '@airline/domain/money';
import { partyPrice } from '@airline/domain/pricing';
import {
  addDays,
  daysBetween,
  localClock,
  MINUTE,
  minutesBetween,
  type CalendarDate,
} from '@airline/domain/time';
import { useQuery } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { guestApi, unwrap, useAirline, useErrorMessage, useOnline, useStored } from '@/data';
import { NeedsConnection } from '@/features/itinerary';
import { TotalBar } from '@/features/payment';
import { useFormat } from '@/i18n';
import { Button, Card, EmptyState, ErrorState, goBack, ListScreen, Row, SkeletonCards, Text } from '@/ui';
import { DayStrip } from './day-strip';
import { changeSearch, draft, flightsOf, legsOf, type Leg, type Offer } from './draft';
import { fareOf, FareSheet, FareTile } from './fares';
import { Journey } from './journey-parts';
import { useSaleWindow } from './sale-window';
import { Steps } from './steps';
import { useStrings } from './strings';

/** The fares of each itinerary, cheapest first, in the airline's order of itineraries. */
function byItinerary(offers: readonly Offer[]): { key: string; offers: Offer[] }[] {
  const groups = new Map<string, Offer[]>();
  for (const offer of offers) {
    const key = flightsOf(offer)
      .map(({ flightId }) => flightId)
      .join();
    groups.set(key, [...(groups.get(key) ?? []), offer]);
  }
  return [...groups].map(([key, fares]) => ({
    key,
    offers: fares.sort((a, b) => a.prices.adult - b.prices.adult),
  }));
}

function leavesTimeFor(out: Offer | undefined, home: Offer | undefined, minutes: number): boolean {
  const [arrival, departure] = [out && flightsOf(out).at(-1), home && flightsOf(home)[0]];
  return !arrival || !departure || minutesBetween(arrival.schedArr, departure.schedDep) >= minutes;
}

function Results({ legs, leg }: { legs: Leg[]; leg: Leg }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const online = useOnline();
  const describe = useErrorMessage();
  const { airports, policy, currency } = useAirline();
  const { first } = useSaleWindow();
  const { counts } = useStored(draft.search);
  const chosen = useStored(draft.offers);
  const [comparing, setComparing] = useState(false);
  const [out = leg, home] = legs;
  const homeward = leg === home;

  const query = { origin: leg.origin, destination: leg.destination, date: leg.date, ...counts };
  const { data, error, refetch } = useQuery({
    queryKey: ['offers', query],
    queryFn: () => unwrap(guestApi.GET('/v1/offers', { params: { query } })),
    staleTime: MINUTE / 2,
  });
  const offers = (data?.offers ?? []).filter(
    (offer) => !homeward || leavesTimeFor(chosen[out.key], offer, policy.minConnectionMinutes),
  );
  const fares = [
    ...new Map(offers.flatMap((offer) => fareOf(offer) ?? []).map((fare) => [fare.code, fare])).values(),
  ];
  const next = (): void => router.push(home && !homeward ? '/book/return' : '/book/passengers');

  function choose(offer: Offer): void {
    const back = home && chosen[home.key];
    const kept = home && leavesTimeFor(offer, back, policy.minConnectionMinutes) && { [home.key]: back };
    void draft.offers.set(
      homeward ? { [out.key]: chosen[out.key], [leg.key]: offer } : { ...kept, [leg.key]: offer },
    );
    next();
  }

  /** Leaving after the day of the return moves the return too, for a stay of the same length. */
  function moveTo(date: CalendarDate): void {
    if (homeward) return changeSearch({ homecoming: date });
    const later = home && home.date < date && { homecoming: addDays(date, daysBetween(out.date, home.date)) };
    changeSearch({ departure: date, ...later });
  }

  function card({ offers: choices }: { offers: Offer[] }): ReactElement {
    const flights = choices[0] ? flightsOf(choices[0]) : [];
    const name = flights
      .map(({ flightNumber, schedDep }) => `${flightNumber} ${localClock(schedDep)}`)
      .join(', ');
    return (
      <Card role="group" aria-label={name}>
        <Journey
          flights={flights}
          lead={flights.map(({ flightNumber }) => flightNumber).join(' · ')}
          detail={flights.length === 1 ? (flights[0]?.aircraft ?? '') : ''}
        />
        <Row gap="xs" align="stretch" wrap>
          {choices.map((offer) => (
            <FareTile
              key={offer.id}
              offer={offer}
              flight={name}
              chosen={chosen[leg.key]?.id === offer.id}
              disabled={!online}
              onPress={() => choose(offer)}
            />
          ))}
        </Row>
      </Card>
    );
  }

  const none = (
    <EmptyState icon={CalendarX} title={t('noFlightsTitle')} message={t('noFlightsMessage')}>
      <Button
        variant="secondary"
        label={t('changeSearch')}
        onPress={() => (homeward ? router.dismissTo('/book') : goBack('/book'))}
      />
    </EmptyState>
  );
  const waiting = error ? <ErrorState message={describe(error)} onRetry={refetch} /> : <SkeletonCards />;
  const soFar = legs.flatMap(({ key }) => chosen[key] ?? []);
  const footer = soFar[0] && (
    <TotalBar
      label={soFar.length < legs.length ? t('soFar') : undefined}
      totalMinor={sumOf(soFar, ({ prices }) => partyPrice(prices, counts))}
      currency={soFar[0].currency}
    >
      <Button
        label={t(chosen[leg.key] ? 'continue' : 'chooseFare')}
        disabled={!online || !chosen[leg.key]}
        onPress={next}
      />
    </TotalBar>
  );
  const city = (code: string): string => airports.find((airport) => airport.code === code)?.city ?? code;
  const party = t('partySize', { count: counts.adults + counts.children + counts.infants });

  return (
    <ListScreen
      title={t('route', { from: city(leg.origin), to: city(leg.destination) })}
      subtitle={`${t(homeward ? 'homecoming' : home ? 'outbound' : 'oneWay')} · ${format.date(leg.date)} · ${party}`}
      back={homeward ? '/book/flights' : '/book'}
      header={<Steps current="flights" />}
      footer={footer}
      items={byItinerary(offers)}
      keyOf={({ key }) => key}
      renderItem={card}
      empty={data ? none : waiting}
    >
      <NeedsConnection />
      <DayStrip leg={leg} earliest={homeward ? out.date : first} onSelect={moveTo} />
      <Row
        justify="space-between"
        wrap
        gap="none"
        style={{ marginVertical: -12, marginRight: -12, paddingLeft: 4 }}
      >
        <Text variant="caption" tone="muted">
          {t('perAdult', { currency })}
        </Text>
        <Button
          compact
          variant="plain"
          label={t('compareFares')}
          disabled={fares.length === 0}
          onPress={() => setComparing(true)}
        />
      </Row>
      {comparing && <FareSheet fares={fares} currency={currency} onClose={() => setComparing(false)} />}
    </ListScreen>
  );
}

export function OutboundScreen(): ReactNode {
  const legs = legsOf(useStored(draft.search));
  return legs[0] ? <Results legs={legs} leg={legs[0]} /> : <Redirect href="/book" />;
}

export function ReturnScreen(): ReactNode {
  const legs = legsOf(useStored(draft.search));
  const outbound = useStored(draft.offers)[legs[0]?.key ?? ''];
  return legs[1] && outbound ? <Results legs={legs} leg={legs[1]} /> : <Redirect href="/book" />;
}
