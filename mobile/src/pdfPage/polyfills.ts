// Even the legacy build of pdf.js counts on functions that iOS only has from 17.4.
import 'core-js/stable';

AbortSignal.any ??= (signals) => {
  const either = new AbortController();
  for (const signal of signals) {
    if (signal.aborted) either.abort();
    signal.addEventListener('abort', () => either.abort(), { signal: either.signal });
  }
  return either.signal;
};
