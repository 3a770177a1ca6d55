import type { Language, Translated } from '@shared/language';

/** The shape of all the app's words. Each `texts.ts` adds its own. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Texts {}

export type NamedTexts<Words = unknown> = Translated<Words> & { name: keyof Texts };

/** One feature's words. French must have exactly the keys that English has. */
export function defineTexts<Words>(
  name: keyof Texts,
  words: { en: Words; fr: NoInfer<Words> },
): NamedTexts<Words> {
  return { name, ...words };
}

export function gatherTexts(all: NamedTexts[], language: Language): Texts {
  return Object.fromEntries(all.map((texts) => [texts.name, texts[language]])) as unknown as Texts;
}
