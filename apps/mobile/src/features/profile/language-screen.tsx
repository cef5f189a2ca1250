import { LANGUAGES, type Language } from '@airline/domain/language';
import type { ReactNode } from 'react';
import { chooseLanguage, useLanguageChoice } from '@/data';
import { Lead } from '@/features/account';
import { deviceLanguage } from '@/i18n';
import { RadioList, Screen } from '@/ui';
import './account-language';
import { useStrings } from './strings';

/** Each in itself, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', nb: 'Norsk bokmål' };

export function LanguageScreen(): ReactNode {
  const t = useStrings();
  const choice = useLanguageChoice();
  const options = [
    { value: null, label: t('followDevice'), description: LANGUAGE_NAMES[deviceLanguage()] },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];
  return (
    <Screen title={t('language')} back="/profile">
      <Lead text={t('languageLead')} />
      <RadioList<Language | null>
        label={t('language')}
        options={options}
        value={choice}
        onChange={chooseLanguage}
      />
    </Screen>
  );
}
