import type { Translated } from '@shared/language';
import type { Settings } from '../platform/config/settings';

export interface Section {
  heading: string;
  paragraphs?: string[];
  facts?: [label: string, value: string | null][];
  button?: { label: string; href: string };
}

export interface Publisher {
  settings: Settings;
  /** Where a person writes about their data. */
  email: string;
}

export interface LegalText {
  title: Translated;
  sections: Translated<(publisher: Publisher) => Section[]>;
}
