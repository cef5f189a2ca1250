import { LANGUAGES, type Language } from '@airline/domain/language';
import { createInstance } from 'i18next';
import { language, useLanguage } from './language';

const i18next = createInstance();
// React escapes what it draws, and a traveller's own text must not be read as a template.
void i18next.init({
  initAsync: false,
  resources: {},
  fallbackLng: 'en',
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false, skipOnVariables: true },
});

type Texts = Record<string, string>;
type Blanks<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}` ? Name | Blanks<Rest> : never;
type Singular<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;
type Needs<English extends Texts, Key extends string> = Key extends keyof English
  ? Blanks<English[Key]>
  : 'count' | Blanks<English[`${Key}_other`]>;

export type Translate<English extends Texts> = <Key extends Singular<keyof English & string>>(
  key: Key,
  ...values: [Needs<English, Key>] extends [never] ? [] : [Record<Needs<English, Key>, string | number>]
) => string;

interface Strings<English extends Texts> {
  useStrings: () => Translate<English>;
  /** For code outside a component, in the language of the moment. */
  translate: Translate<English>;
}

/**
 * A feature's words. A key that Norwegian lacks, an unknown key and an unfilled `{{blank}}` are type errors.
 * `bags_one` and `bags_other` are asked for as `t('bags', { count })`.
 */
export function defineStrings<const English extends Texts>(
  namespace: string,
  texts: { en: English; nb: NoInfer<Record<keyof English, string>> },
): Strings<English> {
  for (const each of LANGUAGES) i18next.addResourceBundle(each, namespace, texts[each]);
  const translatorFor =
    (lng: () => Language): Translate<English> =>
    (key, ...[values]) =>
      i18next.t(key as string, {
        lng: lng(),
        ns: namespace,
        replace: values,
        count: (values as { count?: number } | undefined)?.count,
      });
  const translators = { en: translatorFor(() => 'en'), nb: translatorFor(() => 'nb') };
  return { useStrings: () => translators[useLanguage()], translate: translatorFor(language.get) };
}
