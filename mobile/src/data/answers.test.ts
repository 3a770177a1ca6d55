import { commonRefusals } from '@shared/api/refusals';
import { alertRoutes } from '@shared/hiring/alerts/routes';
import { savedOfferRoutes } from '@shared/hiring/offers/routes';
import { searchRoutes } from '@shared/hiring/search/routes';
import { homeRoutes } from '@shared/home/routes';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import { contractRoutes } from '@shared/work/contracts/routes';
import { seenRecord } from '../hooks/useRead';
import { adoptAnswer, readAnswer } from './answers';
import { call } from './api';
import { keyOf, queryClient } from './cache';
import { completeList } from './listing';

jest.mock('./api', () => ({ ...jest.requireActual('./api'), call: jest.fn() }));
afterEach(() => queryClient.clear());

const one = { params: { id: 'a' } };
const pageWith = (...items) => ({ items, nextCursor: null });
const hold = (route, data, input = {}) => queryClient.setQueryData(keyOf(route, input), data);
const held = (route, input = {}) => queryClient.getQueryData(keyOf(route, input));

function read(route, answer, input = {}) {
  jest.mocked(call).mockReturnValueOnce(Promise.resolve(answer));
  return readAnswer(route, input, new AbortController().signal);
}

test('a record reads the same in its list and alone, whichever was read last', async () => {
  hold(contractRoutes.read, { id: 'a', status: 'toSign', differences: [] }, one);
  await read(contractRoutes.list, pageWith({ id: 'a', status: 'withdrawn' }));
  expect(held(contractRoutes.read, one)).toEqual({ id: 'a', status: 'withdrawn', differences: [] });

  hold(contractRoutes.list, { pages: [pageWith({ id: 'a', status: 'toSign' })] });
  await read(contractRoutes.read, { id: 'a', status: 'signed', differences: [] }, one);
  expect(held(contractRoutes.list).pages).toEqual([pageWith({ id: 'a', status: 'signed' })]);
});

test('an offer changes in every list, each of which keeps its own distance', async () => {
  hold(searchRoutes.offers, pageWith({ id: 'a', title: 'Cariste', distanceKm: 3 }));
  hold(savedOfferRoutes.list, pageWith({ id: 'a', title: 'Cariste' }));
  await read(searchRoutes.offers, pageWith({ id: 'a', title: 'Magasinier', distanceKm: 40 }));
  expect(held(savedOfferRoutes.list).items).toEqual([{ id: 'a', title: 'Magasinier' }]);

  adoptAnswer({ method: 'DELETE', path: '/v1/saved-offers/:id' }, one, undefined);
  expect(held(savedOfferRoutes.list).items).toEqual([]);
  expect(held(searchRoutes.offers).items).toEqual([
    { id: 'a', title: 'Magasinier', distanceKm: 3 },
  ]);
});

test('a screen opens on a record that only the home or a notice has brought', () => {
  hold(homeRoutes.read, { assignment: { id: 'a', address: 'Corbas' } });
  hold(alertRoutes.notice, pageWith({ id: 'o', title: 'Cariste' }));
  expect(seenRecord(assignmentRoutes.list, 'a')()).toEqual({ id: 'a', address: 'Corbas' });
  expect(seenRecord(searchRoutes.offers, 'o')()).toEqual({ id: 'o', title: 'Cariste' });
  expect(seenRecord(alertRoutes.list, 'o')()).toBeUndefined();
});

test('a record that the server no longer has leaves the phone', async () => {
  hold(contractRoutes.list, pageWith({ id: 'a' }, { id: 'b' }));
  hold(contractRoutes.read, { id: 'a' }, one);
  const gone = Promise.reject(commonRefusals.not_found());
  await expect(read(contractRoutes.read, gone, one)).rejects.toMatchObject({ status: 404 });
  expect(held(contractRoutes.list).items).toEqual([{ id: 'b' }]);
  expect(held(contractRoutes.read, one)).toBeUndefined();
});

test('a list gains what is newer than it, but not what it had dropped or has yet to reach', () => {
  const list = { items: [{ id: 'listed', createdAt: '2027-02' }], readAt: 5, hasMore: true };
  const records = [
    { record: { id: 'new', createdAt: '2027-03' }, readAt: 9 },
    { record: { id: 'dropped', createdAt: '2027-03' }, readAt: 1 },
    { record: { id: 'on a later page', createdAt: '2026-01' }, readAt: 9 },
  ];
  expect(completeList(list, records, {}).map(({ id }) => id)).toEqual(['new', 'listed']);
  expect(completeList(undefined, records, { matches: () => false })).toBeUndefined();
});
