import { defineStrings } from '@/i18n';

export const { useStrings } = defineStrings('frame', {
  en: {
    trips: 'Trips',
    book: 'Book',
    status: 'Status',
    documents: 'Documents',
    profile: 'Profile',
    notFound: 'Page not found',
    notFoundTitle: 'There is nothing at this address',
    notFoundMessage: 'The link may be old or mistyped.',
    toTrips: 'Go to Trips',
    crashed: 'Your trips and passes are safe on this device.',
  },
  nb: {
    trips: 'Reiser',
    book: 'Bestill',
    status: 'Status',
    documents: 'Dokumenter',
    profile: 'Profil',
    notFound: 'Fant ikke siden',
    notFoundTitle: 'Det finnes ingenting på denne adressen',
    notFoundMessage: 'Lenken kan være gammel eller feilskrevet.',
    toTrips: 'Gå til Reiser',
    crashed: 'Reisene og boardingkortene dine er trygt lagret på denne enheten.',
  },
});
