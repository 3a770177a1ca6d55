import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { defineRoutes } from '@shared/api/route';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import { entryOf } from '@shared/pay/diary/entry';
import { diaryRoutes } from '@shared/pay/diary/routes';
import { answersOfKind } from './answers';
import { answersOf, queryClient } from './cache';
import { serializeWithinBudget } from './persistence';
import { checkOnFirstUse, readStoredAnswers } from './storedAnswers';

afterEach(() => queryClient.clear());

/** Starts on a phone that holds these answers, given from the oldest read to the latest. */
function startWith(answers: [path: string, data: unknown][], meta?: object) {
  const earlier = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity, meta } } });
  answers.forEach(([path, data], at) =>
    earlier.setQueryData(['account', path, at], data, { updatedAt: at + 1 }),
  );
  const text = JSON.stringify({ clientState: dehydrate(earlier) });
  hydrate(queryClient, readStoredAnswers(text).clientState);
  checkOnFirstUse(queryClient.getQueryCache());
}

const saved = () =>
  serializeWithinBudget({ timestamp: 0, buster: '', clientState: dehydrate(queryClient) });

const declare = (path, output) =>
  defineRoutes({ read: { method: 'GET', path, access: 'account', summary: '', output } }).read;

test('a stored answer that no longer fits its route is dropped, alone', () => {
  const { path } = notificationRoutes.unread;
  startWith([
    [path, { count: 2 }],
    [path, { count: 'two' }],
    [path, null],
  ]);
  expect(answersOf(notificationRoutes.unread)).toMatchObject([{ count: 2, byTopic: {} }]);
  expect(saved()).not.toContain('two');
});

test('a stored list is checked page by page', () => {
  const shift = { start: '06:00', end: '14:00', breakMinutes: 30, timeZone: 'Europe/Paris' };
  const monday = entryOf('2027-01-04', shift);
  const pagesWith = (entry) => ({ pages: [{ items: [entry], nextCursor: null }], pageParams: [] });
  const lists = [pagesWith(monday), pagesWith(shift), { pages: null }];
  startWith(
    lists.map((list) => [diaryRoutes.list.path, list]),
    { paged: true },
  );
  expect(answersOf(diaryRoutes.list)).toMatchObject([pagesWith(monday)]);
});

test('an answer stays stored but unused until its route is loaded, then takes the latest records', () => {
  const tool = z.object({ id: z.string(), name: z.string() });
  const [old, latest] = ['Hammer', 'Mallet'].map((name) => ({ id: 'a', name }));
  startWith([
    ['/v1/tools', { items: [old] }],
    ['/v1/tools/:id', latest],
  ]);

  const { path } = declare('/v1/tools/:id', tool);
  expect(answersOfKind(path).map(({ state }) => state.data)).toEqual([latest]);
  expect(saved()).toContain('Hammer');

  const list = declare('/v1/tools', z.object({ items: z.array(tool) }));
  expect(answersOf(list)).toEqual([{ items: [latest] }]);
});
