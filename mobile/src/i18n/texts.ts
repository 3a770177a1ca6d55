import type { Translated } from '@shared/language';

/** One domain's words. French must have exactly the keys that English has. */
export function defineTexts<Texts>(texts: { en: Texts; fr: NoInfer<Texts> }): Translated<Texts> {
  return texts;
}
