import { defineStrings } from '@/i18n';

/** Keyed by problem code. */
const en = {
  offline: 'No connection. Check your network and try again.',
  timeout: 'This is taking too long. Check your network and try again.',
  session_expired: 'Your sign-in has expired. Sign in again to go on.',
  unauthorized: 'Sign in to go on.',
  not_found: 'We could not find that. It may have been removed.',
  too_many_attempts: 'Too many attempts. Wait a few minutes and try again.',
  airline_unavailable: 'The booking system is not answering. Try again in a moment.',
  invalid_request: 'Some of the details were not accepted. Check them and try again.',
  invalid_field: 'Check this and try again.',
  unexpected: 'Something went wrong on our side. Try again in a moment.',
} as const;

export function hasSentence(code: string): code is keyof typeof en {
  return Object.hasOwn(en, code);
}

export const { useStrings, translate } = defineStrings('problems', {
  en,
  nb: {
    offline: 'Ingen forbindelse. Sjekk nettet og prøv igjen.',
    timeout: 'Dette tar for lang tid. Sjekk nettet og prøv igjen.',
    session_expired: 'Innloggingen er utløpt. Logg inn igjen for å fortsette.',
    unauthorized: 'Logg inn for å fortsette.',
    not_found: 'Vi fant ikke dette. Det kan være fjernet.',
    too_many_attempts: 'For mange forsøk. Vent noen minutter og prøv igjen.',
    airline_unavailable: 'Bestillingssystemet svarer ikke. Prøv igjen om litt.',
    invalid_request: 'Noen av opplysningene ble ikke godtatt. Sjekk dem og prøv igjen.',
    invalid_field: 'Sjekk dette og prøv igjen.',
    unexpected: 'Noe gikk galt hos oss. Prøv igjen om litt.',
  },
});
