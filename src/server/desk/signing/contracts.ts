import { line } from '@shared/api/fields';
import { enforce } from '@shared/api/refusal';
import { commonRefusals, parseOrRefuse } from '@shared/api/refusals';
import { MIMES } from '@shared/platform/files/file';
import { fileNameFor } from '@shared/platform/files/names';
import { checkFileSize, maxBytesFor, MEGABYTE } from '@shared/platform/files/rules';
import { workerRecordParams, type WorkerRecordKey } from '@shared/work/workers/record';
import { transact } from '../../platform/context';
import type { SafeHtml } from '../../platform/pages/page';
import { putContract, withdrawContract } from '../../work/contracts/agency';
import { importedPdf } from '../../work/pdfs/agencyPdf';
import { checkedPdf } from '../../work/pdfs/folder';
import { action } from '../kit/forms';
import { logAct } from '../kit/log';
import { path, workerPath, type DeskContext, type Redirect } from '../kit/route';
import { newReference, valueIn } from '../kit/typed';
import { WORDS } from '../kit/words';

export const CONTRACT_FILE = { count: 1, megabytes: maxBytesFor('agency') / MEGABYTE };

export function attachContractAction(
  ctx: DeskContext,
  { workerRef, ref }: WorkerRecordKey,
): SafeHtml {
  return action(ctx, {
    to: path`/desk/workers/${workerRef}/assignments/${ref}/contract`,
    label: { fr: 'Joindre un contrat', en: 'Attach a contract' },
    explain: {
      fr: `Pour la mission ${ref}. La personne est prévenue, et le signe dans l’application.`,
      en: `For assignment ${ref}. The worker is told, and signs it in the app.`,
    },
    hidden: { ref: newReference('C') },
    fields: [
      {
        name: 'file',
        type: 'file',
        label: { fr: 'Le contrat, en PDF', en: 'The contract, as a PDF' },
        required: true,
      },
      {
        name: 'title',
        label: { fr: 'Titre', en: 'Title' },
        hint: { fr: 'Par exemple : Avenant n° 1.', en: 'For example: Amendment 1.' },
      },
    ],
  });
}

export async function attachContract(ctx: DeskContext): Promise<Redirect> {
  const { workerRef, ref: assignmentRef } = parseOrRefuse(workerRecordParams, ctx.params);
  const key = parseOrRefuse(workerRecordParams, { workerRef, ref: ctx.typed.ref });
  const title = valueIn(ctx.typed, 'title', line().optional()) ?? null;
  const [file] = ctx.dropped;
  if (!file) throw commonRefusals.required().at('file');
  enforce(checkFileSize('agency', file.content.length));
  const content = await checkedPdf(file.content, ctx);

  await transact(ctx, async (tx) => {
    await putContract(
      tx,
      key,
      { assignmentRef, title },
      importedPdf(tx, fileNameFor(file.name, MIMES.pdf), content),
    );
    await logAct(tx, { fr: `A envoyé le contrat ${key.ref}`, en: `Sent contract ${key.ref}` }, key);
  });
  return {
    to: workerPath(key),
    notice: {
      fr: 'Le contrat est envoyé pour signature.',
      en: 'The contract has been sent for signing.',
    },
  };
}

export function withdrawContractAction(
  ctx: DeskContext,
  { workerRef, ref }: WorkerRecordKey,
): SafeHtml {
  return action(ctx, {
    to: path`/desk/workers/${workerRef}/contracts/${ref}/withdrawal`,
    label: { fr: 'Retirer', en: 'Withdraw' },
    explain: {
      fr: `Le contrat ${ref} ne pourra plus être signé. La personne est prévenue.`,
      en: `Contract ${ref} can then no longer be signed. The worker is told.`,
    },
  });
}

export async function takeContractBack(ctx: DeskContext): Promise<Redirect> {
  const key = parseOrRefuse(workerRecordParams, ctx.params);
  await withdrawContract(ctx, key);
  await logAct(
    ctx,
    { fr: `A retiré le contrat ${key.ref}`, en: `Withdrew contract ${key.ref}` },
    key,
  );
  return { to: workerPath(key), notice: WORDS.saved };
}
