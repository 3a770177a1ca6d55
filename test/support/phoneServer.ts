import { once } from 'node:events';
import { createAgencyKey } from '@server/identity/keys/keys';
import { agencyDay, shiftDay } from '@shared/time';
import { putContract, putVaultItem } from '../../dev/fixtures/contracts';
import { makeJpeg } from '../../dev/fixtures/files';
import { publishOffer } from '../../dev/fixtures/offers';
import { putAssignment } from '../../dev/fixtures/workers';
import { startTestServer } from '../../dev/testServer';
import createTemplate from './template';

// The real server for the phone's tests. It has a process of its own, which Jest starts and stops.
const dropTemplate = await createTemplate();
const server = await startTestServer();

/** Follows the link of a mail to its page, and gives what that page's button opens. */
async function linkMailed(email, about) {
  await server.settle();
  const { text } = server.mails.find(({ to, text }) => to === email && text.includes(about));
  const page = await fetch(server.url + /\/open\?\S+/.exec(text)[0]);
  return /href="(jalon:.+?)"/.exec(await page.text())[1];
}

function putShiftAhead(workerRef) {
  const date = shiftDay(agencyDay(server.ctx().now), 3);
  const shifts = [{ date, start: '08:00', end: '16:00', breakMinutes: 30 }];
  return putAssignment(server, workerRef, { startAt: `${date}T05:00:00Z`, endAt: date, shifts });
}

async function hire() {
  const { email, token, profile, workerRef } = await server.signUpWorker();
  const contract = await putContract(server, workerRef);
  const toWithdraw = await putContract(server, workerRef);
  const { fileKey: payslipKey } = await putVaultItem(server, workerRef);
  return {
    token,
    profile,
    contractId: contract.id,
    contractKey: contract.pdfKey,
    contractLink: await linkMailed(email, contract.id),
    assignmentId: (await putShiftAhead(workerRef)).id,
    payslipKey,
    toWithdraw,
  };
}

/** One for each test file that signs in, since they run side by side. */
const hireAll = async () => ({ worker: await hire(), files: await hire(), input: await hire() });

try {
  await publishOffer(server, { id: 'welder' });
  process.send!({
    url: server.url,
    agencyKey: await createAgencyKey(server.ctx(), 'phones'),
    jpeg: (await makeJpeg()).toString('base64'),
    workers: { ios: await hireAll(), android: await hireAll() },
  });
  await once(process, 'disconnect');
} finally {
  await server.stop();
  await dropTemplate();
}
