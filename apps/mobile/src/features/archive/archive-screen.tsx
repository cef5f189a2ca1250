import { archiveByYear } from '@airline/domain/archive';
import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactNode } from 'react';
import { archive, useErrorMessage, useResource } from '@/data';
import { OfflineBanner, SignedIn } from '@/features/itinerary';
import { Chips, EmptyState, ErrorState, ListScreen, SkeletonCards } from '@/ui';
import { PastFlightRow } from './past-flight-row';
import { useStrings } from './strings';
import { YearSummary } from './year-summary';

export function ArchiveScreen(): ReactNode {
  const t = useStrings();
  return (
    <SignedIn title={t('archive')}>
      <PastFlights />
    </SignedIn>
  );
}

function PastFlights(): ReactNode {
  const t = useStrings();
  const explain = useErrorMessage();
  const { data, error, refresh } = useResource(archive);
  const [chosen, setChosen] = useState<string>();
  const years = archiveByYear(data?.trips ?? []);
  const shown = years.find(({ year }) => year === chosen) ?? years[0];
  const waiting = error ? (
    <ErrorState title={t('notLoaded')} message={explain(error)} onRetry={refresh} />
  ) : (
    <SkeletonCards />
  );
  return (
    <ListScreen
      title={t('archive')}
      back="/trips"
      onRefresh={refresh}
      items={shown?.flights ?? []}
      keyOf={({ tripId, segment }) => tripId + segment.id}
      renderItem={(flight) => <PastFlightRow {...flight} />}
      empty={data ? <EmptyState icon={Archive} title={t('empty')} message={t('emptyMessage')} /> : waiting}
    >
      {shown && (
        <>
          <OfflineBanner />
          <Chips
            hideLabel
            label={t('year')}
            options={years.map(({ year }) => ({ value: year, label: year }))}
            value={shown.year}
            onChange={setChosen}
          />
          <YearSummary flights={shown.flights} />
        </>
      )}
    </ListScreen>
  );
}
