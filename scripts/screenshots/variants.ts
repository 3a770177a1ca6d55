import { LANGUAGES, type Language } from '@shared/language';

export interface Variant {
  /** `dark-fr-320-large`. */
  name: string;
  colorScheme: 'light' | 'dark';
  language: Language;
  viewport: { width: number; height: number };
  fontScale: number;
}

const PHONES = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const LARGE_TEXT = 1.5;

export const VARIANTS: Variant[] = (['light', 'dark'] as const).flatMap((colorScheme) =>
  LANGUAGES.flatMap((language) =>
    PHONES.flatMap((viewport) => {
      const name = `${colorScheme}-${language}-${viewport.width}`;
      const usual = { name, colorScheme, language, viewport, fontScale: 1 };
      return [usual, { ...usual, name: `${name}-large`, fontScale: LARGE_TEXT }];
    }),
  ),
);
