export const SHIPPED_LANGUAGES = ['en', 'es', 'fr', 'de', 'tr'] as const;
export type Language = (typeof SHIPPED_LANGUAGES)[number];
