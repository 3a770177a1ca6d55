import { expect, test } from 'vitest';
import type { Language } from '@shared/language';
import { textsIn } from '../dev/texts';

const flat = (texts: unknown, path: string): [key: string, text: string][] =>
  typeof texts === 'string'
    ? [[path, texts]]
    : Object.entries(texts as object).flatMap(([key, inner]) => flat(inner, `${path}.${key}`));

const flatTextsIn = (language: Language) => flat(textsIn(language), '');

test.each([
  ['fr', 'a no-break space before ? ! : ; % and inside « »', /[^\u00a0][?!:;%»](?!\d)|«[^\u00a0]/],
  ['fr', 'typographic apostrophes, quotes and ellipses', /['"]|\.\.\./],
  ['en', 'typographic apostrophes, quotes and ellipses', /['"]|\.\.\./],
  ['en', 'no space before punctuation', /\s[?!:;%]/],
] as const)('%s has %s', (language, _rule, fault) => {
  expect(flatTextsIn(language).filter(([, text]) => fault.test(text))).toEqual([]);
});

test('both languages fill in the same placeholders', () => {
  const placeholdersIn = (language: Language) =>
    Object.fromEntries(
      flatTextsIn(language).map(([key, text]) => [key, text.match(/\{\{.*?\}\}/g)?.sort()]),
    );
  expect(placeholdersIn('fr')).toEqual(placeholdersIn('en'));
});
