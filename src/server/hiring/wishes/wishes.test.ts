import { expect, test } from 'vitest';
import { wishRoutes } from '@shared/hiring/wishes/routes';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite();

test('wishes are kept with their place looked up, replaced whole, and forgotten', async () => {
  const user = await server.signUp();
  expect(await user.call(wishRoutes.read)).toEqual({ wishes: null });

  await user.call(wishRoutes.put, { body: { trades: ['Cariste'], transport: 'transit' } });
  await user.call(wishRoutes.put, { body: { location: 'gironde', start: 'now' } });
  expect((await user.call(wishRoutes.read)).wishes).toMatchObject({
    trades: [],
    transport: null,
    location: 'Gironde (33)',
    area: '33',
    start: 'now',
  });

  await user.call(wishRoutes.remove);
  expect(await user.call(wishRoutes.read)).toEqual({ wishes: null });
});

test.each([
  [{ start: 'now' }, 'wishes_too_broad', 'trades'],
  [{ trades: ['Zzzz'] }, 'invalid', 'trades'],
  [{ location: 'Saint-Denis' }, 'place_ambiguous', 'location'],
])('%o is refused', async (body, code, field) => {
  const user = await server.signUp();
  await expect(user.call(wishRoutes.put, { body })).rejects.toMatchObject({ code, field });
});
