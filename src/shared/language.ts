export const LANGUAGES = ['fr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One thing said in every language, so that a missing translation does not compile. */
export type Translated<T = string> = Record<Language, T>;

/** The first of someone's preferred tags ("en-GB", "fr;q=0.8") that Jalon speaks, else French. */
export function preferredLanguage(tags: readonly string[]): Language {
  const spoken = tags.flatMap((tag) =>
    LANGUAGES.filter((language) => tag.trim().toLowerCase().split(/\W/)[0] === language),
  );
  return spoken[0] ?? 'fr';
}
