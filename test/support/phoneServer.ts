import { once } from 'node:events';
import { createAgencyKey } from '@server/identity/keys/keys';
import { putContract, putVaultItem } from '../../dev/fixtures/contracts';
import { makeJpeg } from '../../dev/fixtures/files';
import { publishOffer } from '../../dev/fixtures/offers';
import { startTestServer } from '../../dev/testServer';
import createTemplate from './template';

// The real server for the phone's tests. It has a process of its own, which Jest starts and stops.
const dropTemplate = await createTemplate();
const server = await startTestServer();

async function hire() {
  const { token, profile, workerRef } = await server.signUpWorker();
  const contract = await putContract(server, workerRef);
  const toWithdraw = await putContract(server, workerRef);
  const { fileKey: payslipKey } = await putVaultItem(server, workerRef);
  return {
    token,
    profile,
    contractId: contract.id,
    contractKey: contract.pdfKey,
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
