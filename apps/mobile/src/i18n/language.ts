import { languageFor, type Language } from '@airline/domain/language';
import { getLocales } from 'expo-localization';
import { createSignal, useSignal } from '@/signal';

export function deviceLanguage(): Language {
  return languageFor(getLocales()[0]?.languageTag);
}

export const language = createSignal(deviceLanguage());

export function useLanguage(): Language {
  return useSignal(language);
}
