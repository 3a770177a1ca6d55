import { expect, test } from 'vitest';
import { newColleague } from '../../../../dev/fixtures/desk';
import { addDocument } from '../../../../dev/fixtures/files';
import { serverForSuite } from '../../../../test/support/suite';

const server = await serverForSuite({ clock: () => new Date('2027-01-11T09:00:00Z') });
const recruiter = await newColleague(server, 'recruiter');
const payroll = await newColleague(server, 'payroll');

const KINDS = ['documents', 'pay-documents', 'bank-details'];

/** The addresses at which a colleague gets a document, its card or a link to it. */
async function waysTo({ id, userId }, colleague) {
  const items = KINDS.map((kind) => `/desk/queue/${kind}/${id}`);
  const files = [`/desk/files/documents/${id}`, ...items.map((item) => `${item}/file`)];
  const ways = [];
  for (const path of [...items, ...files])
    if ((await colleague.get(path)).status === 200) ways.push(path);
  for (const path of ['/desk', `/desk/accounts/${userId}`])
    if ((await colleague.get(path)).html.includes(id)) ways.push(path);
  return ways;
}

test.each([['identity'], ['residencePermit'], ['drivingLicence'], ['certificate', 'CACES 3']])(
  'a recruiter opens a document of type %s',
  async (type, label?) => {
    const document = await addDocument(await server.signUp(), { type, label });
    expect(await waysTo(document, recruiter)).toHaveLength(5);
  },
);

test.each(['healthCard', 'medicalCheck', 'address', 'bank'])(
  'only payroll opens a document of type %s, or decides on it',
  async (type) => {
    for (const owner of [await server.signUp(), await server.signUpWorker()]) {
      const document = await addDocument(owner, { type });
      for (const kind of KINDS) {
        await recruiter.post(
          `/desk/queue/${kind}/${document.id}/validate?shown=${document.updatedAt}`,
        );
      }
      expect(await waysTo(document, recruiter)).toEqual([]);
      expect(await waysTo(document, payroll)).toHaveLength(5);
    }
  },
);

test('a recruiter knows whose medical check is valid, and until when', async () => {
  const worker = await server.signUpWorker({ firstName: 'Zoé', lastName: 'Apte' });
  const document = await addDocument(worker, { type: 'medicalCheck', expiresOn: '2027-06-30' });
  await payroll.submit(await payroll.get(`/desk/queue/pay-documents/${document.id}`), '/validate');

  const shown = async (path) => (await recruiter.get(path)).text();
  expect(await shown(`/desk/workers/${worker.workerRef}`)).toMatch(
    /Medical check.*30 June 2027 Validated/,
  );
  expect(await shown('/desk/workers?day=2027-06-30&certificate=medical')).toContain('Zoé Apte');
  expect(await shown('/desk/workers?day=2027-07-01&certificate=medical')).not.toContain('Zoé Apte');
  expect(await waysTo(document, recruiter)).toEqual([]);
});
