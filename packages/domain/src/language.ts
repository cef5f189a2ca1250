export const LANGUAGES = ['en', 'nb'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Norwegian devices say `nb`, `nn` or `no`; all three read Bokmål more easily than English. */
export function languageFor(tag: string | null | undefined): Language {
  return /^(nb|nn|no)\b/i.test(tag ?? '') ? 'nb' : 'en';
}
