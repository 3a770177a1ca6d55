/**
 * What an entry's keys must hold: one key, all of several tests, or any of them. A search hands it
 * to PostgreSQL and an alert runs it here, so the two cannot disagree.
 */
export type KeyTest = string | { operator: '&' | '|'; parts: KeyTest[]; tsquery: string };

function joined(operator: '&' | '|', tests: (KeyTest | null)[]): KeyTest | null {
  const parts = [...new Set(tests)].filter((test) => test !== null);
  if (parts.length < 2) return parts[0] ?? null;
  return { operator, parts, tsquery: `(${parts.map(tsqueryOf).join(operator)})` };
}

/** Null is no test at all, among the parts as in the result. */
export function allOf(tests: (KeyTest | null)[]): KeyTest | null {
  return joined('&', tests);
}

export function anyOf(tests: (KeyTest | null)[]): KeyTest | null {
  return joined('|', tests);
}

/** No key holds a character that a tsquery would need quoted. */
export function tsqueryOf(test: KeyTest): string {
  return typeof test === 'string' ? test : test.tsquery;
}

export function passes(test: KeyTest, keys: Set<string>): boolean {
  if (typeof test === 'string') return keys.has(test);
  const isPassed = (part: KeyTest): boolean => passes(part, keys);
  return test.operator === '&' ? test.parts.every(isPassed) : test.parts.some(isPassed);
}
