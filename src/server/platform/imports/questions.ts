import type { Translated } from '@shared/language';
import { unaccented } from '@shared/plainWords';

/** What the file does not settle. Nothing is imported until it has an answer. */
export interface Question<Text = Translated> {
  /** For a question about one column, its header. */
  id: string;
  text: Text;
  choices: { value: string; text: Text }[];
}

/** A choice's value under its question's id, or a column's name under any header. */
export type Answers = Record<string, string>;

/** An answer as a clerk reads it. */
export interface Followed {
  about: Translated;
  answer: Translated;
}

export const IGNORE = 'ignore';

export function questionOf(
  id: string,
  text: Translated,
  choices: Record<string, Translated>,
): Question {
  return { id, text, choices: Object.entries(choices).map(([value, text]) => ({ value, text })) };
}

/** An id is typed, so its case, accents and spacing do not count. */
export function plainId(id: string): string {
  return unaccented(id).replace(/\s+/g, ' ').replaceAll('’', "'").trim();
}

/** The answers known so far, and the questions that they leave open. */
export interface Interview {
  answerTo(id: string): string | undefined;
  /** Gives the answer, if there is one, to a question that the file can do without. */
  recall(question: Question): string | undefined;
  /** Gives the answer, or else keeps the question for the operator. */
  ask(question: Question): string | undefined;
  open(): Question[];
  /** What `recall` and `ask` have given, by plain id. */
  followed(): ReadonlyMap<string, Followed>;
}

export function interviewWith(answers: Answers): Interview {
  const known = new Map(Object.entries(answers).map(([id, value]) => [plainId(id), value]));
  const open = new Map<string, Question>();
  const followed = new Map<string, Followed>();

  function recall(question: Question): string | undefined {
    const id = plainId(question.id);
    const chosen = question.choices.find(({ value }) => value === known.get(id));
    if (chosen) followed.set(id, { about: question.text, answer: chosen.text });
    return chosen?.value;
  }

  return {
    answerTo: (id) => known.get(plainId(id)),
    recall,
    ask(question) {
      const [id, answer] = [plainId(question.id), recall(question)];
      if (answer === undefined && !open.has(id)) open.set(id, question);
      return answer;
    },
    open: () => [...open.values()],
    followed: () => followed,
  };
}
