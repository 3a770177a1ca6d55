import { readFile } from 'node:fs/promises';
import type { Command } from 'commander';
import { eq } from 'drizzle-orm';
import type { Context, RunCommand } from '../../platform/context';
import { sha256 } from '../../platform/secrets/hash';
import { contracts, type ContractRow } from '../contracts/tables';
import { signatureHashOf, type Evidence } from './evidence';

export function addContractCommands(program: Command, run: RunCommand): void {
  program
    .command('contracts')
    .description('Check signed contracts')
    .command('verify <file>')
    .description('Say who signed exactly this PDF and when, or fail')
    .action((file: string) =>
      run(async (ctx) => console.log(await verifyContract(ctx, await readFile(file)))),
    );
}

/** Describes each signature of exactly these bytes. Throws if there is none, or if one does not hold. */
export async function verifyContract({ db }: Context, pdf: Uint8Array): Promise<string> {
  const pdfSha256 = sha256(pdf);
  const rows = await db.select().from(contracts).where(eq(contracts.pdfSha256, pdfSha256));
  if (rows.length === 0) {
    throw new Error(
      `No contract has the SHA-256 ${pdfSha256}: the file was altered, or is another document.`,
    );
  }
  const signed = rows.filter((row): row is ContractRow & Evidence => row.status === 'signed');
  if (signed.length === 0) throw new Error('This PDF is a contract that was never signed.');
  return signed.map(describeSignature).join('\n\n');
}

function describeSignature(contract: ContractRow & Evidence): string {
  const { ref, workerRef, signer, signatureHash } = contract;
  if (signatureHashOf(contract) !== signatureHash) {
    throw new Error(
      `The stored evidence of contract ${ref} (worker ${workerRef}) does not match its signature hash.`,
    );
  }
  return [
    `Verified: contract ${ref} of worker ${workerRef}`,
    `Signer:         ${signer.name} <${signer.email}>`,
    `Opened at:      ${contract.openedAt}${contract.openedInAnotherApp ? ' (in another app)' : ''}`,
    `Signed at:      ${contract.signedAt}`,
    `PDF SHA-256:    ${contract.pdfSha256}`,
    `Signature hash: ${signatureHash}`,
  ].join('\n');
}
