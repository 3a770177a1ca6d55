import type { Browser, Page } from '@playwright/test';
import { agencyDocumentRoutes } from '@shared/hiring/documents/agencyRoutes';
import { advanceRoutes } from '@shared/pay/advances/routes';
import { proposalRoutes } from '@shared/work/proposals/routes';
import { enrol } from './agency/branch';
import {
  dropFiles,
  newColleague,
  sendCall,
  workerWhoAsksEverything,
  type Colleague,
} from './fixtures/desk';
import { addDocument } from './fixtures/files';
import type { TestWorker } from './fixtures/people';
import { putAssignment } from './fixtures/workers';
import { STAFF_LOGINS } from './logins';
import type { TestServer } from './testServer';

export interface DeskScene {
  name: string;
  show(page: Page): Promise<void>;
}

/** A laptop's window, in which that colleague is signed in. */
export async function deskWindow(
  browser: Browser,
  { url }: TestServer,
  colleague?: Colleague,
): Promise<Page> {
  const context = await browser.newContext({
    baseURL: url,
    viewport: { width: 1280, height: 800 },
  });
  const cookies = [...(colleague?.cookies ?? [])];
  await context.addCookies(
    cookies.map(([name, value]) => ({ name, value, domain: new URL(url).hostname, path: '/desk' })),
  );
  return context.newPage();
}

/** Fills a server with a Monday morning's work, and gives every page of the desk, as an admin sees it. */
export async function deskTour(
  server: TestServer,
): Promise<{ admin: Colleague; scenes: DeskScene[] }> {
  server.clock.set('2027-01-11T06:40:00Z');
  const admin = await newColleague(server, 'admin', STAFF_LOGINS.admin);
  // A file's report is in the language in which it was dropped.
  await admin.get('/desk?lang=fr');
  const [karim, fatou] = [
    await driver(server, 'Karim', 'Benali'),
    await driver(server, 'Fatou', 'Diallo'),
  ];
  await karim.call(advanceRoutes.request, { body: { amountCents: 150_00 } });
  const call = await sendCall(admin, [karim, fatou], { ref: 'M-2041' });
  server.clock.set('2027-01-11T07:15:00Z');
  const {
    items: [proposal],
  } = await fatou.call(proposalRoutes.list);
  await fatou.call(proposalRoutes.accept, { params: proposal!, body: {} });
  await putAssignment(server, karim.workerRef, { endAt: '2027-01-15' });

  server.clock.set('2027-01-11T08:05:00Z');
  const { worker, offerId, ids } = await workerWhoAsksEverything(server);
  await addDocument(worker, { type: 'bank' });
  await enrol(server.agency, 'LY-0412', { firstName: 'Hugo', lastName: 'Lemaire' });
  const candidate = await server.signUp({ firstName: 'Inès', lastName: 'Roux' });
  const list = 'Matricule;Prénom;Nom;Plafond\nLY-0413;Léa;Garnier;300\nLY-0414;;Blanc;300';
  const tried = await dropFiles(server, admin, [new File([list], 'intérimaires.csv')]);
  const unclear = await dropFiles(server, admin, [
    new File([list.replace('Matricule', 'Code')], 'export.csv'),
  ]);

  const record = `/desk/workers/${worker.workerRef}`;
  const paths = {
    queue: '/desk',
    'queue.empty': '/desk?kind=interviews',
    workers: '/desk/workers',
    'workers.free': '/desk/workers?day=2027-01-18&certificate=caces+3',
    worker: record,
    'worker.unlinked': '/desk/workers/LY-0412',
    'worker.link': `/desk/workers/LY-0412/link?email=${candidate.email}`,
    'worker.new': '/desk/new-worker',
    retraction: `${record}/vault/V/retraction`,
    accounts: '/desk/accounts',
    candidate: `/desk/accounts/${candidate.profile.id}`,
    offers: '/desk/offers',
    offer: `/desk/offers/${offerId}`,
    proposals: '/desk/proposals',
    proposal: call.path,
    'proposal.new': `/desk/new-proposal?worker=${karim.workerRef}&worker=${fatou.workerRef}`,
    unsigned: '/desk/signatures',
    'unsigned.assignments': '/desk/signatures?kind=assignments',
    files: '/desk/imports',
    'file.tried': tried.path,
    'file.unclear': unclear.path,
    staff: '/desk/staff',
    log: '/desk/log',
    missing: '/desk/workers/nobody',
  };
  const confirmation = `/desk/queue/proposals/${ids.proposals}`;
  const openForm = (page: Page): Promise<void> => page.locator('[popovertarget]').first().click();
  const scenes = [
    ...Object.entries(paths).map(([name, path]) => sceneAt(name, path)),
    sceneAt('item.form', confirmation, openForm),
    sceneAt('item.refused', confirmation, async (page) => {
      await openForm(page);
      await enter(page, 'postcode', '69');
    }),
    sceneAt('signIn', '/desk', async (page) => {
      await page.context().clearCookies({ name: 'jalon_desk' });
      await page.reload();
    }),
    sceneAt('signIn.code', '/desk', (page) => enter(page, 'email', admin.email)),
  ];
  return { admin, scenes };
}

async function driver(
  server: TestServer,
  firstName: string,
  lastName: string,
): Promise<TestWorker> {
  const worker = await server.signUpWorker({
    firstName,
    lastName,
    email: `${firstName}@exemple.test`.toLowerCase(),
  });
  await enrol(server.agency, worker.workerRef, worker.profile);
  const params = await addDocument(worker, {
    type: 'certificate',
    label: 'CACES R489 cat. 3',
    expiresOn: '2029-05-31',
  });
  await server.agency.call(agencyDocumentRoutes.decide, { params, body: { status: 'validated' } });
  return worker;
}

function sceneAt(name: string, path: string, then?: (page: Page) => Promise<void>): DeskScene {
  return {
    name,
    async show(page) {
      await page.goto(path);
      await then?.(page);
    },
  };
}

async function enter(page: Page, name: string, value: string): Promise<void> {
  const field = page.locator(`[name=${name}]`);
  await field.fill(value);
  await Promise.all([page.waitForEvent('load'), field.press('Enter')]);
}
