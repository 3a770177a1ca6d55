import { enforce } from '@shared/api/refusal';
import { fullName } from '@shared/identity/accounts/profile';
import type { SentCode } from '@shared/identity/codes/code';
import { agencyDay } from '@shared/time';
import { checkUnsigned, type Contract, type Opening } from '@shared/work/contracts/contract';
import { contractRefusals } from '@shared/work/contracts/refusals';
import type { WorkerContext } from '../../identity/access/callers';
import { redeemCode, sendCode } from '../../identity/codes/codes';
import { recordEvent } from '../../identity/events/events';
import { storeAgencyPdf } from '../../identity/files/agencyPdf';
import { attachAgencyFile } from '../../identity/files/attach';
import type { Context } from '../../platform/context';
import { myContract, type FullContract } from '../contracts/reads';
import { codeUse, updateContract } from '../contracts/signingState';
import type { ContractRow } from '../contracts/tables';
import { depositSigned } from '../vault/deposit';
import { lockWorker } from '../workers/records';
import { CERTIFICATE_WORDS, certificateOf } from './certificate';
import { signatureHashOf, type Evidence } from './evidence';

export async function openContract(
  ctx: WorkerContext,
  id: string,
  { inAnotherApp }: Opening,
): Promise<Contract> {
  await lockWorker(ctx, ctx.workerRef);
  const contract = await myContract(ctx, id);
  enforce(checkUnsigned(contract));
  if (contract.openedBy === ctx.profile.id) {
    // The viewer can draw the first page and fail on a later one.
    return inAnotherApp ? updateContract(ctx, contract, { openedInAnotherApp: true }) : contract;
  }
  await tellAgency(ctx, 'opened', contract);
  return updateContract(ctx, contract, {
    openedAt: ctx.now,
    openedBy: ctx.profile.id,
    openedInAnotherApp: inAnotherApp,
    codeSentAt: null,
  });
}

export async function requestSigningCode(ctx: WorkerContext, id: string): Promise<SentCode> {
  await lockWorker(ctx, ctx.workerRef);
  const contract = await openedContract(ctx, id);
  const { client } = contract.assignment;
  await updateContract(ctx, contract, { codeSentAt: ctx.now });
  return sendCode(ctx, codeUse(contract, ctx.profile), {
    language: ctx.profile.language,
    action: {
      fr: `signer votre contrat de mission chez ${client}`,
      en: `sign your contract for ${client}`,
    },
  });
}

export async function signContract(
  ctx: WorkerContext,
  id: string,
  code: string,
): Promise<Contract> {
  const { profile, ip, now: signedAt } = ctx;
  const worker = await lockWorker(ctx, ctx.workerRef);
  const contract = await openedContract(ctx, id);
  const { openedAt, codeSentAt } = contract;
  if (!openedAt || !codeSentAt) throw contractRefusals.contract_code_not_sent();
  await redeemCode(ctx, codeUse(contract, profile), code);

  const { email, timeZone } = profile;
  const signer = {
    name: fullName(worker).normalize(),
    accountName: fullName(profile),
    email,
    ip,
    timeZone,
  };
  const evidence = { ...contract, signer, openedAt, codeSentAt, signedAt };
  await tellAgency(ctx, 'signed', contract);
  return updateContract(ctx, contract, {
    status: 'signed',
    signer,
    signedAt,
    signatureHash: signatureHashOf(evidence),
    certificateKey: await fileInVault(ctx, contract, evidence),
  });
}

async function openedContract(ctx: WorkerContext, id: string): Promise<FullContract> {
  const contract = await myContract(ctx, id);
  enforce(checkUnsigned(contract));
  if (contract.openedBy !== ctx.profile.id) throw contractRefusals.contract_not_opened();
  return contract;
}

/** Puts the contract and a new certificate in the vault, and gives the certificate's key. */
async function fileInVault(
  ctx: WorkerContext,
  contract: FullContract,
  evidence: Evidence,
): Promise<string> {
  const { language } = ctx.profile;
  const { id: contractId, workerRef, assignment } = contract;
  const subject = `${contract.title ?? assignment.title}, ${assignment.client}`;
  const { title } = CERTIFICATE_WORDS[language];
  const { storageKey } = await storeAgencyPdf(
    ctx,
    `${title}.pdf`,
    await ctx.pdf.write(certificateOf(evidence, subject, language)),
  );
  await attachAgencyFile(ctx, { storageKey, field: 'certificateKey' }, workerRef);

  const item = {
    contractId,
    workerRef,
    period: agencyDay(evidence.signedAt).slice(0, 7),
  };
  await depositSigned(ctx, { ...item, kind: 'contract', title: subject, fileKey: contract.pdfKey });
  await depositSigned(ctx, {
    ...item,
    kind: 'certificate',
    title: `${title} · ${subject}`,
    fileKey: storageKey,
  });
  return storageKey;
}

function tellAgency(
  ctx: Context,
  step: 'opened' | 'signed',
  { id, workerRef, ref }: ContractRow,
): Promise<void> {
  return recordEvent(ctx, `contract.${step}`, { contractId: id, workerRef, contractRef: ref });
}
