import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { accountRoutes } from '@shared/identity/accounts/routes';
import { agencyWorkerRoutes } from '@shared/work/workers/agencyRoutes';
import { serverForSuite } from '../../../../test/support/suite';
import { profiles } from '../profiles/tables';

const server = await serverForSuite();
const user = await server.signUp();
const save = (phone) => user.call(accountRoutes.update, { body: { phone } });

test.each(['061234567', '123456', '06123456789', '+33 6 12 34 56', '+32 470', '0000000000', 'six'])(
  '%s is no phone number',
  (phone) => expect(save(phone)).rejects.toMatchObject({ code: 'invalid_phone', field: 'phone' }),
);

test.each([
  '06.12.34.56.78',
  '+33 (0)6 12 34 56 78',
  '0692 12 34 56',
  '0590 12 34 56',
  '+262 692 12 34 56',
  '+687 75 12 34',
  '0032 470 12 34 56',
  '+351 912 345 678',
])('%s is kept as it was typed', async (phone) => {
  expect(await save(phone)).toMatchObject({ phone });
});

test('a number pasted from contacts loses its marks and odd spaces', async () => {
  const { phone } = await save('\u202a+33\u00a06\u202f12 34\u201156 78\u202c\u200e');
  expect(phone).toBe('+33 6 12 34-56 78');
});

test('a number that is already stored, and the agency’s, stay accepted', async () => {
  const phone = '123456';
  await server.db.update(profiles).set({ phone }).where(eq(profiles.id, user.profile.id));
  expect(await save(phone)).toMatchObject({ phone });

  const body = { firstName: 'Awa', lastName: 'Diallo', phone, branchPhone: phone };
  const params = { workerRef: 'W-1' };
  expect(await server.agency.call(agencyWorkerRoutes.put, { params, body })).toMatchObject(body);
});
