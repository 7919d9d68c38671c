export const LANGUAGES = ['en', 'fr', 'es', 'ty'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first of `languageCodes` that the app supports, or English. */
export function selectLanguage(languageCodes: readonly string[]): Language {
  return (
    languageCodes.find((code): code is Language =>
      LANGUAGES.some(language => language === code),
    ) ?? 'en'
  );
}
