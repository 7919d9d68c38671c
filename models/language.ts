export const LANGUAGES = ['en', 'fr', 'es', 'ty'] as const;

export type Language = (typeof LANGUAGES)[number];
