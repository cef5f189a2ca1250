import type { Language } from '@airline/domain/language';
import type { Mail } from '../../adapters/mail/index.ts';
import type { Context } from '../../infra/context.ts';
import type { User } from './tables.ts';

type Kind = 'verify' | 'reset' | 'passwordChanged' | 'emailChanged' | 'deleted';

/** None repeats the account's name: anyone can sign up with another's address, and could write to them that way. */
const WORDS: Record<
  Language,
  Record<Kind, { heading: string; body: string; button?: string; note: string }>
> = {
  en: {
    verify: {
      heading: 'Confirm your email',
      body: 'Enter this code in the app, or use the button. It works for 24 hours.',
      button: 'Confirm email',
      note: 'If you did not ask for this, ignore it, and do not give the code to anyone.',
    },
    reset: {
      heading: 'Choose a new password',
      body: 'Use the button to choose a new password. It works once, within an hour.',
      button: 'Choose a new password',
      note: 'If you did not ask for this, ignore it. Your password stays as it is.',
    },
    passwordChanged: {
      heading: 'Your password was changed',
      body: 'Your other devices have been signed out.',
      note: 'If this was not you, choose “Forgot password?” in the app now, and contact us.',
    },
    emailChanged: {
      heading: 'Your email was changed',
      body: 'Your account no longer uses this address.',
      note: 'If this was not you, contact us now.',
    },
    deleted: {
      heading: 'Your account was deleted',
      body: 'Your profile and trips are gone from the app. Your bookings still stand, and you can fly on them.',
      note: 'We keep records of payments as the law requires. They are no longer tied to an account.',
    },
  },
  nb: {
    verify: {
      heading: 'Bekreft e-postadressen din',
      body: 'Skriv inn denne koden i appen, eller bruk knappen. Den gjelder i 24 timer.',
      button: 'Bekreft e-post',
      note: 'Har du ikke bedt om dette, kan du se bort fra det. Ikke gi koden til noen.',
    },
    reset: {
      heading: 'Velg et nytt passord',
      body: 'Bruk knappen for å velge et nytt passord. Den virker én gang, innen en time.',
      button: 'Velg et nytt passord',
      note: 'Har du ikke bedt om dette, kan du se bort fra det. Passordet ditt er uendret.',
    },
    passwordChanged: {
      heading: 'Passordet ditt er endret',
      body: 'De andre enhetene dine er logget ut.',
      note: 'Var ikke dette deg, velg «Glemt passord?» i appen nå, og kontakt oss.',
    },
    emailChanged: {
      heading: 'E-postadressen din er endret',
      body: 'Kontoen din bruker ikke lenger denne adressen.',
      note: 'Var ikke dette deg, kontakt oss nå.',
    },
    deleted: {
      heading: 'Kontoen din er slettet',
      body: 'Profilen og reisene dine er borte fra appen. Bestillingene dine gjelder fortsatt, og du kan reise på dem.',
      note: 'Vi beholder opplysninger om betalinger slik loven krever. De er ikke lenger knyttet til en konto.',
    },
  },
};

export function accountMail(
  { config, settings }: Context,
  kind: Kind,
  { email, language }: Pick<User, 'email' | 'language'>,
  path?: string,
): Mail {
  const { heading, body, button, note } = WORDS[language][kind];
  return {
    to: email,
    language,
    subject: `${heading} – ${config.brand.name}`,
    heading,
    paragraphs: [body],
    ...(button && path && { button: { label: button, url: settings.PUBLIC_URL + path } }),
    note,
  };
}
