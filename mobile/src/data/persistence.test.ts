import { dehydrate, QueryClient } from '@tanstack/react-query';
import { alertRoutes } from '@shared/hiring/alerts/routes';
import { serializeWithinBudget } from './persistence';

/** Stores answers given from the oldest read to the latest, and reads them back. */
function roundTrip(answers: [access: string, name: string, data: unknown][], meta?: object) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity, meta } } });
  answers.forEach(([access, name, data], at) =>
    client.setQueryData([access, name], data, { updatedAt: at + 1 }),
  );
  const text = serializeWithinBudget({ timestamp: 0, buster: '', clientState: dehydrate(client) });
  const { queries } = JSON.parse(text).clientState;
  return {
    queries,
    names: queries.map(({ queryKey }) => queryKey[1]),
    bytes: Buffer.byteLength(text),
  };
}

test.each(['e', 'é', '’', '👷'])('the cache stays under 2 MB when it is full of "%s"', (letter) => {
  const answers = Array.from({ length: 60 }, (_, at) => [
    'public',
    `${at}`,
    { text: letter.repeat(50_000) },
  ]);
  const { bytes } = roundTrip(answers);
  expect(bytes).toBeLessThan(2_000_000);
  expect(bytes).toBeGreaterThan(1_000_000);
});

test('the user’s own records are kept first, then the offers read last', () => {
  const large = { text: 'x'.repeat(500_000) };
  const { names } = roundTrip([
    ['worker', 'payslips', large],
    ['public', 'old offers', large],
    ['public', 'new offers', large],
  ]);
  expect(names).toEqual(['payslips', 'new offers']);
});

test('an answer that is too large costs only itself', () => {
  const { names } = roundTrip([
    ['public', 'offer', { text: 'Cariste' }],
    ['worker', 'history', { text: 'x'.repeat(3_000_000) }],
  ]);
  expect(names).toEqual(['offer']);
});

test('a list of offers keeps three pages, and the user’s own lists keep all of theirs', () => {
  const list = { pages: [1, 2, 3, 4, 5], pageParams: [null, 'b', 'c', 'd', 'e'] };
  const { queries } = roundTrip(
    [
      ['worker', 'hours', list],
      ['public', 'offers', list],
      ['account', alertRoutes.offers.path, list],
    ],
    { paged: true },
  );
  const cut = { pages: [1, 2, 3], pageParams: [null, 'b', 'c'] };
  expect(queries.map(({ state }) => state.data)).toEqual([list, cut, cut]);
});
