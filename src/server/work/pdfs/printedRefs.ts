import type { PageText } from '../../platform/pdf/pageText';

const NUMBER = String.raw`(?:n\s?[°ºo]\.?|num[ée]ro)`;
const EMPLOYEE = String.raw`(?:salari[ée](?:e|\(e\))?|int[ée]rimaire)`;
export const REF_LABEL = new RegExp(
  String.raw`(?<![\p{L}\d])(?:(?:matricule|matr?(?=\s?[.:])\.?)(?: (?:du )?${EMPLOYEE})?(?:\s?${NUMBER})?|${EMPLOYEE}\s?${NUMBER}|(?:${NUMBER}|code) (?:d[eu] )?${EMPLOYEE})(?:(?<=[.°º])|(?!\p{L}))`,
  'giu',
);
const WORD = /^[\p{L}\d](?:[\p{L}\d_./-]*[\p{L}\d])?/u;
const DATE =
  /^(\d\d?[/.]\d\d?[/.]\d\d|\d\d?-\d\d?-\d{4}|\d\d?[/.](19|20)\d\d\b|\d{4}-\d\d-\d\d|\d\d?(er)?\s(janv|f[ée]vr|mars|avr|mai|juin|juil|ao[uû]t|sept|oct|nov|d[ée]c)\p{L}*\.?\s\d{4})/iu;
const AMOUNT = /^(\d+|\d{1,3}([\s.]\d{3})+)(,\d|\.\d\d?\b|\s?(€|%|eur(os?)?\b))/i;
const FIGURE_FOLLOWS = /^[^\p{L}\d\r\n]*\S*\d/u;
/** Longer than any reference. */
const GLIMPSE = 120;

export interface PrintedRef {
  ref: string;
  /** With the next word, since a reference may hold a space. */
  longer: string;
}

/** What a page prints beside "Matricule", "Mat." or "Salarié n°", unless it is a date or an amount. */
export function printedRefs({ text, labels }: PageText): PrintedRef[] {
  function refAt(place: number): PrintedRef | null {
    const [line = ''] = text.slice(place, place + GLIMPSE).split(/[\r\n]/);
    const value = line.replace(/^[\s:.#=–-]+/, '');
    const [ref] = WORD.exec(value) ?? [];
    if (!ref || DATE.test(value) || AMOUNT.test(value)) return null;
    const [next] = value[ref.length] === ' ' ? (WORD.exec(value.slice(ref.length + 1)) ?? []) : [];
    return { ref, longer: next ? `${ref} ${next}` : ref };
  }

  function refOver(place: number): PrintedRef | null {
    if (place < 0) return null;
    const before = text.slice(Math.max(0, place - GLIMPSE), place + 1);
    const startOfWord = place + 1 - /\S*$/.exec(before)![0].length;
    return refAt(startOfWord);
  }

  return labels.flatMap(({ end, right, below }) => {
    const found = [refAt(end)];
    if (!FIGURE_FOLLOWS.test(text.slice(end, end + GLIMPSE))) {
      // In a table, the value is drawn later, to the right of its label or under it.
      found.push([right, below].map(refOver).find((near) => /\d/.test(near?.ref ?? '')) ?? null);
    }
    return found.filter((printed) => printed !== null);
  });
}
