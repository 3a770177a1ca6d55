import type { Language, Translated } from '@shared/language';

/** The shape of all the app's words. Each `texts.ts` adds its own. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Texts {}

interface TextSource {
  texts(): Translated<unknown>;
}

/** By the name that their keys start with, which is their feature's. */
export type TextSources = Record<keyof Texts, TextSource>;

/** One feature's words. French must have exactly the keys that English has. */
export function defineTexts<Words>(words: { en: Words; fr: NoInfer<Words> }): Translated<Words> {
  return words;
}

/** A feature's words are loaded when one of them is first read. */
export function gatherTexts(sources: TextSources, language: Language): Texts {
  const gathered = {} as Texts;
  for (const [name, { texts }] of Object.entries<TextSource>(sources)) {
    Object.defineProperty(gathered, name, { enumerable: true, get: () => texts()[language] });
  }
  return gathered;
}
