import { defineStrings } from '@/i18n';

export const { useStrings } = defineStrings('archive', {
  en: {
    archive: 'Archive',
    year: 'Year',
    empty: 'No past flights yet',
    emptyMessage: 'A trip moves here a day after its last flight has landed.',
    notLoaded: 'The archive has not been loaded yet',
    flights_one: 'Flight',
    flights_other: 'Flights',
    kilometres: 'Km',
    hours_one: 'Hour',
    hours_other: 'Hours',
    airports: 'Airports',
    map: 'Map of your routes: {{cities}}',
    route: '{{from}} to {{to}}',
  },
  nb: {
    archive: 'Arkiv',
    year: 'År',
    empty: 'Ingen tidligere flyreiser ennå',
    emptyMessage: 'En reise flyttes hit et døgn etter at det siste flyet har landet.',
    notLoaded: 'Arkivet er ikke hentet ennå',
    flights_one: 'Flytur',
    flights_other: 'Flyturer',
    kilometres: 'Km',
    hours_one: 'Time',
    hours_other: 'Timer',
    airports: 'Flyplasser',
    map: 'Kart over rutene dine: {{cities}}',
    route: '{{from}} til {{to}}',
  },
});
