/** Makes `count` calls at once, and counts how they ended: `{ ok: 1, already_applied: 19 }`. */
export async function race(count: number, call: (index: number) => Promise<unknown>) {
  const results = await Promise.allSettled(
    Array.from({ length: count }, (_, index) => call(index)),
  );
  const tally: Record<string, number> = {};
  for (const result of results) {
    const outcome =
      result.status === 'fulfilled' ? 'ok' : (result.reason.code ?? String(result.reason));
    tally[outcome] = (tally[outcome] ?? 0) + 1;
  }
  return tally;
}
