import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { require as load } from 'tsx/cjs/api';
import type { Language } from '@shared/language';
import type * as AppTexts from '../mobile/src/i18n/texts';

export type Texts = AppTexts.Texts;

const APP = '../mobile/src/';

// The app is a CommonJS package, whose TypeScript Playwright cannot import from an ES module.
const { gatherTexts }: typeof AppTexts = load(`${APP}i18n/texts.ts`, import.meta.url);

const ALL: AppTexts.NamedTexts[] = readdirSync(new URL(`${APP}screens`, import.meta.url), {
  recursive: true,
  encoding: 'utf8',
})
  .filter((file) => basename(file) === 'texts.ts')
  .map((file) => `screens/${file}`)
  .concat('i18n/common.ts')
  .map((file) => load(APP + file, import.meta.url).texts);

/** The app's words, read without its screens, which only load in a bundle. */
export function textsIn(language: Language): Texts {
  return gatherTexts(ALL, language);
}
