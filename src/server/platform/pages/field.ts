import type { Translated } from '@shared/language';

/** Our own words in both languages, or a text that is shown as it is. */
export type Words = Translated | string;

/** One input of a form. Its name is the one that a refusal gives. */
export interface Field {
  name: string;
  label: Words;
  /** An `<input>`'s type, or `lines` for a longer text. */
  type?:
    | 'lines'
    | 'email'
    | 'tel'
    | 'number'
    | 'date'
    | 'time'
    | 'datetime-local'
    | 'month'
    | 'checkbox'
    | 'file';
  /** Makes it a list to choose from. */
  options?: [value: string, label: Words][];
  /** Offered as one types. */
  suggestions?: string[];
  value?: string | null;
  required?: boolean;
  hint?: Words;
  autocomplete?: string;
  /** For files. */
  multiple?: boolean;
}

/** What was typed in a form, trimmed. A field that was left empty is missing. */
export type Typed = Partial<Record<string, string>>;
