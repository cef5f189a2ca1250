import { defineStrings } from '@/i18n';

export const { useStrings } = defineStrings('ui', {
  en: {
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    refresh: 'Refresh',
    loading: 'Loading',
    tryAgain: 'Try again',
    wentWrong: 'Something went wrong',
    more: 'More: {{label}}',
    fewer: 'Fewer: {{label}}',
    showPassword: 'Show',
    hidePassword: 'Hide',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
  },
  nb: {
    back: 'Tilbake',
    close: 'Lukk',
    cancel: 'Avbryt',
    refresh: 'Oppdater',
    loading: 'Laster',
    tryAgain: 'Prøv igjen',
    wentWrong: 'Noe gikk galt',
    more: 'Flere: {{label}}',
    fewer: 'Færre: {{label}}',
    showPassword: 'Vis',
    hidePassword: 'Skjul',
    previousMonth: 'Forrige måned',
    nextMonth: 'Neste måned',
  },
});
