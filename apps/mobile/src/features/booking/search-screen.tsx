import { countsProblem, type PartyCounts } from '@airline/domain/party';
import type { CalendarDate } from '@airline/domain/time';
import { router } from 'expo-router';
import SearchIcon from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useAirline, useOnline, useStored, useTrips } from '@/data';
import { AirportSheet, NeedsConnection } from '@/features/itinerary';
import { PendingPaymentNotice } from '@/features/payment';
import { Button, Calendar, Card, FieldError, Screen, Segmented, Sheet, Stepper } from '@/ui';
import { changeSearch, draft, type Search } from './draft';
import { RouteCard, type SearchField } from './route-card';
import { useSaleWindow } from './sale-window';
import { useStrings } from './strings';

function PartyCard({ counts }: { counts: PartyCounts }): ReactNode {
  const t = useStrings();
  const { policy } = useAirline();
  const { infantUnder, childUnder } = policy.ages;
  const problem = countsProblem(counts, policy);
  const stepper = (kind: keyof PartyCounts) => ({
    label: t(kind),
    value: counts[kind],
    onChange: (count: number) => changeSearch({ counts: { ...counts, [kind]: count } }),
  });
  return (
    <Card>
      <Stepper
        {...stepper('adults')}
        description={t('adultAges', { from: childUnder })}
        min={1}
        max={policy.maxAdults}
      />
      <Stepper
        {...stepper('children')}
        description={t('childAges', { from: infantUnder, to: childUnder - 1 })}
        max={policy.maxChildren}
      />
      <Stepper
        {...stepper('infants')}
        description={t('infantAges', { under: infantUnder })}
        max={policy.maxAdults}
      />
      <FieldError
        message={problem ? t(problem, { adults: policy.maxAdults, children: policy.maxChildren }) : undefined}
      />
    </Card>
  );
}

/** The next thing that a search lacks, so that one sheet leads on to the next. */
function firstGap(search: Search): SearchField | null {
  const fields = ['origin', 'destination', 'departure', 'homecoming'] as const;
  return fields.slice(0, search.returning ? 4 : 3).find((field) => !search[field]) ?? null;
}

export function SearchScreen(): ReactNode {
  const t = useStrings();
  const online = useOnline();
  const { policy } = useAirline();
  const { first, last } = useSaleWindow();
  const saved = useStored(draft.search);
  const usualOrigin = useTrips()?.[0]?.segments[0]?.origin ?? null;
  const [open, setOpen] = useState<SearchField | null>(null);
  const [tried, setTried] = useState(false);

  const unlessPast = (date: CalendarDate | null): CalendarDate | null =>
    date && date >= first ? date : null;
  const search: Search = {
    ...saved,
    origin: saved.origin ?? (usualOrigin === saved.destination ? null : usualOrigin),
    departure: unlessPast(saved.departure),
    homecoming: unlessPast(saved.homecoming),
  };
  const gap = firstGap(search);
  const sameAirport = search.origin !== null && search.origin === search.destination;
  const missing = (...fields: SearchField[]): string | undefined =>
    tried && gap && fields.includes(gap) ? t(`${gap}Missing`) : undefined;

  function choose(value: string): void {
    if (!open) return;
    changeSearch({ ...search, [open]: value });
    setOpen(firstGap(draft.search.get()));
  }

  function submit(): void {
    setTried(true);
    if (gap || sameAirport || countsProblem(search.counts, policy)) return;
    changeSearch(search);
    setTried(false);
    router.push('/book/flights');
  }

  const tripKinds = [
    { value: true, label: t('return') },
    { value: false, label: t('oneWay') },
  ];
  const close = (): void => setOpen(null);
  return (
    <Screen
      tab
      title={t('title')}
      footer={<Button icon={SearchIcon} label={t('search')} disabled={!online} onPress={submit} />}
    >
      <NeedsConnection />
      <PendingPaymentNotice />
      <Segmented
        label={t('tripKind')}
        options={tripKinds}
        value={search.returning}
        onChange={(returning) => changeSearch({ returning })}
      />
      <RouteCard
        search={search}
        routeError={sameAirport ? t('sameAirport') : missing('origin', 'destination')}
        dateError={missing('departure', 'homecoming')}
        onOpen={setOpen}
      />
      <PartyCard counts={search.counts} />
      <AirportSheet
        visible={open === 'origin' || open === 'destination'}
        title={t(open === 'origin' ? 'originEmpty' : 'destinationEmpty')}
        onSelect={choose}
        onClose={close}
      />
      <Sheet
        visible={open === 'departure' || open === 'homecoming'}
        title={t(open === 'homecoming' ? 'homecomingTitle' : 'departureTitle')}
        onClose={close}
      >
        <Calendar
          value={search.departure}
          rangeEnd={search.returning ? search.homecoming : null}
          min={open === 'homecoming' ? (search.departure ?? first) : first}
          max={last}
          onSelect={choose}
        />
      </Sheet>
    </Screen>
  );
}
