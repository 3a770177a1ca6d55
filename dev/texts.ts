import { readdirSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { require as load } from 'tsx/cjs/api';
import type { Language } from '@shared/language';
import type * as AppTexts from '../mobile/src/i18n/texts';

export type Texts = AppTexts.Texts;

const APP = '../mobile/src/';

// The app is a CommonJS package, whose TypeScript Playwright cannot import from an ES module.
const { gatherTexts }: typeof AppTexts = load(`${APP}i18n/texts.ts`, import.meta.url);

function sourceAt(file: string): object {
  const { texts } = load(APP + file, import.meta.url);
  return { texts: () => texts };
}

const ALL = Object.fromEntries([
  ['common', sourceAt('i18n/common.ts')],
  ...readdirSync(new URL(`${APP}screens`, import.meta.url), { recursive: true, encoding: 'utf8' })
    .filter((file) => basename(file) === 'texts.ts')
    .map((file) => [basename(dirname(file)), sourceAt(`screens/${file}`)]),
]) as AppTexts.TextSources;

/** The app's words, read without its screens, which only load in a bundle. */
export function textsIn(language: Language): Texts {
  return gatherTexts(ALL, language);
}
