import { commonRefusals } from '@shared/api/refusals';
import { formatFor } from '@shared/format';
import { diagnose } from './failures';

const bodyOf = (refusal) => refusal.body(formatFor('fr'));
const asBytes = (body) => Uint8Array.from(Buffer.from(JSON.stringify(body))).buffer;
const limit = bodyOf(commonRefusals.too_many_requests({ minutes: 7 }));

test.each([
  ['a rate limit', 429, limit, /Try again in 7\smin/],
  ['a download’s rate limit', 429, asBytes(limit), /Try again in 7\smin/],
  ['a proxy’s rate limit', 429, '<html>', /Try again in 2\smin/],
  ['a busy server', 503, bodyOf(commonRefusals.server_busy()), /is busy/],
  ['a server that is down', 502, '<html>', /Jalon is not answering/],
  ['a revoked download', 401, asBytes(bodyOf(commonRefusals.token_revoked())), /signed out/],
  ['a proxy’s own 401', 401, '<html>', /on our side/],
])('%s names its cause', (_name, status, data, cause) => {
  const { refusal } = diagnose({ status, data, headers: { 'retry-after': '90' } });
  expect(refusal.message).toMatch(cause);
});
