import type { Instant } from '@shared/time';
import { sha256 } from '../../platform/secrets/hash';
import type { ContractRow, Signer } from '../contracts/tables';

/** What a signature rests on. */
export interface Evidence extends Pick<
  ContractRow,
  'workerRef' | 'ref' | 'pdfSha256' | 'createdAt' | 'openedInAnotherApp'
> {
  signer: Signer;
  openedAt: Instant;
  codeSentAt: Instant;
  signedAt: Instant;
}

/** It takes no key, so that whoever holds the certificate can work it out again. */
export function signatureHashOf({ pdfSha256, workerRef, signer, signedAt }: Evidence): string {
  return sha256([pdfSha256, workerRef, signer.name, signer.email, signedAt].join('\n'));
}
