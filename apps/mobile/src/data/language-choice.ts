import type { Language } from '@airline/domain/language';
import { deviceLanguage, language } from '@/i18n';
import { page } from '@/platform/page';
import { alreadyShown } from './store';
import { defineLocal, useStored } from './stored';

const choice = defineLocal<Language | null>('language', null, 'device');

export function applyLanguage(): void {
  language.set(choice.get() ?? deviceLanguage());
  page.setLanguage(language.get());
}

choice.subscribe(applyLanguage);

/** Null follows the device. */
export function chooseLanguage(chosen: Language | null): void {
  void choice.set(chosen).catch(alreadyShown);
}

export function useLanguageChoice(): Language | null {
  return useStored(choice);
}
