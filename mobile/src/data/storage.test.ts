import { entryOf } from '@shared/pay/diary/entry';

/** Loads modules afresh on a phone that holds these values. A string is stored as it is. */
async function startWith(stored: Record<string, unknown>, ...modules: string[]) {
  jest.resetModules();
  const disk = require('@react-native-async-storage/async-storage');
  const storage = disk.default ?? disk;
  await storage.clear();
  for (const [name, state] of Object.entries(stored)) {
    const text = typeof state === 'string' ? state : JSON.stringify({ state, version: 0 });
    await storage.setItem(`jalon.${name}`, text);
  }
  const app = Object.assign(
    {},
    ...[...modules, './storage', './wipes'].map((path) => jest.requireActual(path)),
  );
  await app.readStores();
  return { ...app, storage };
}

async function survivorsOfSweep(app, keptIds: string[]) {
  const kept = new Set(keptIds);
  await app.forgetStrayFiles({ keptIds: () => keptIds, forget: (id) => kept.delete(id) });
  return [...kept];
}

const shift = { start: '06:00', end: '14:00', breakMinutes: 30, timeZone: 'Europe/Paris' };
const monday = entryOf('2027-01-04', shift);

test('a preference that does not fit costs no other', async () => {
  const preferences = { welcomed: true, appearance: 'sepia' };
  const app = await startWith({ preferences }, './preferences');
  expect(app.usePreferences.getState()).toEqual({
    welcomed: true,
    appearance: 'system',
    language: null,
  });
});

test.each(['{"state":', 'null', '[]', '{"state":7}'])(
  'a store that holds %s opens',
  async (text) => {
    const app = await startWith(
      { searches: text, diaryDrafts: text },
      './searches',
      './diaryDrafts',
    );
    expect(app.usePastSearches.getState().recent).toEqual([]);
    expect(app.useDrafts.getState()).toEqual({});
  },
);

test('a search keeps its words when one of its filters no longer exists', async () => {
  const searches = { answered: { keywords: 'cariste', contractTypes: ['GONE'] } };
  const app = await startWith({ searches }, './searches');
  expect(app.usePastSearches.getState().answered).toMatchObject({
    keywords: 'cariste',
    contractTypes: [],
    sectors: [],
  });
});

test('a draft that cannot be read stays stored and counted, and spares its neighbours', async () => {
  const diaryDrafts = { '2027-01-04': monday, '2027-01-05': { start: 6 }, '2027-01-06': null };
  const app = await startWith({ diaryDrafts }, './diaryDrafts');
  expect(app.useDrafts.getState()).toEqual({ '2027-01-04': monday, '2027-01-06': null });
  expect(app.useDrafts.count()).toBe(3);

  await app.useDrafts.remove('2027-01-04');
  const { state } = JSON.parse(await app.storage.getItem('jalon.diaryDrafts'));
  expect(state).toEqual({ '2027-01-05': { start: 6 }, '2027-01-06': null });
});

test('only bytes that no upload names are swept, whether or not the upload can be read', async () => {
  const good = {
    id: 'kept-good',
    purpose: 'cv',
    profileId: 'me',
    fileName: 'cv.pdf',
    mime: 'application/pdf',
    idempotencyKey: 'once',
    storageKey: null,
    refusal: null,
  };
  const uploads = { uploads: [{ id: 'kept-odd', purpose: 'video' }, good] };
  const ids = ['kept-odd', 'kept-good'];

  const app = await startWith({ uploads }, './uploads');
  expect(app.useQueue.count()).toBe(2);
  expect(await survivorsOfSweep(app, [...ids, 'stray'])).toEqual(ids);

  const cutShort = await startWith({ uploads: JSON.stringify(uploads).slice(0, -9) }, './uploads');
  expect(await survivorsOfSweep(cutShort, [...ids, 'stray'])).toEqual(ids);
});

test('a store that first runs after the start is whole at once', async () => {
  await startWith({ diaryDrafts: { '2027-01-04': monday } });
  expect(require('./diaryDrafts').useDrafts.getState()).toEqual({ '2027-01-04': monday });
});

test('bytes are not swept while a store that has not run names them', async () => {
  const app = await startWith({ scans: { cv: [{ id: 'page', aspectRatio: 1 }] } }, './uploads');
  expect(await survivorsOfSweep(app, ['page', 'stray'])).toEqual(['page']);
});

test('a value that the phone cannot read back costs no other, and no bytes', async () => {
  const app = await startWith({ scans: {} }, './uploads', './preferences');
  await app.storage.setItem('jalon.preferences', JSON.stringify({ state: { welcomed: true } }));
  app.storage.getItem.mockRejectedValueOnce(new Error('Row too big'));
  await app.readStores();
  expect(app.usePreferences.getState().welcomed).toBe(true);
  expect(await survivorsOfSweep(app, ['page'])).toEqual(['page']);
});

test('a wipe erases every store but the phone’s own, whether or not it has run', async () => {
  const app = await startWith(
    {
      preferences: { language: 'en' },
      searches: { answered: { keywords: 'cariste' } },
      diaryDrafts: { '2027-01-04': monday },
    },
    './searches',
  );
  await app.runWipes({ clearCopies: jest.fn(), discardAll: jest.fn(), keptIds: () => [] });

  const left = (await app.storage.multiGet(await app.storage.getAllKeys())).join();
  expect(left).toContain('"language":"en"');
  expect(left).not.toMatch(/cariste|2027-01-04/);
  expect(app.usePastSearches.getState().answered.keywords).toBe('');
  expect(require('./diaryDrafts').useDrafts.getState()).toEqual({});
});
