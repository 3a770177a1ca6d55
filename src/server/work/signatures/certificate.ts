import { formatFor } from '@shared/format';
import type { Language } from '@shared/language';
import type { Instant } from '@shared/time';
import type { PdfContent } from '../../platform/pdf/writePdf';
import { signatureHashOf, type Evidence } from './evidence';

export const CERTIFICATE_WORDS = {
  fr: {
    title: 'Preuve de signature',
    document: 'Document',
    ref: 'Référence du contrat',
    pdfSha256: 'SHA-256 du PDF',
    signer: 'Signataire',
    name: 'Nom',
    workerRef: 'Matricule',
    accountName: 'Nom sur le compte',
    email: 'E-mail',
    ip: 'Adresse IP',
    steps: 'Déroulement',
    createdAt: 'Envoyé par l’agence',
    openedAt: 'Ouvert',
    codeSentAt: 'Code envoyé par e-mail',
    signedAt: 'Signé avec ce code',
    inAnotherApp:
      'Ouverture dans une autre application : Jalon n’a pas pu afficher le PDF sur le téléphone du signataire, et l’a proposé à une autre application. Jalon ne sait pas ce qu’elle a affiché.',
    hash: 'Empreinte de la signature',
    hashNote:
      'C’est le SHA-256 de cinq lignes en UTF-8 : le SHA-256 du PDF, le matricule, le nom, l’e-mail et l’heure UTC de la signature.',
    scope: 'Portée',
    scopeNote:
      'Ce contrat a été signé dans Jalon par signature électronique simple, au moyen d’un code à usage unique. Il ne s’agit pas d’une signature avancée ou qualifiée. Le PDF du contrat n’a pas été modifié.',
  },
  en: {
    title: 'Signature certificate',
    document: 'Document',
    ref: 'Contract reference',
    pdfSha256: 'SHA-256 of the PDF',
    signer: 'Signer',
    name: 'Name',
    workerRef: 'Worker reference',
    accountName: 'Name on the account',
    email: 'E-mail',
    ip: 'IP address',
    steps: 'Steps',
    createdAt: 'Sent by the agency',
    openedAt: 'Opened',
    codeSentAt: 'Code sent by e-mail',
    signedAt: 'Signed with that code',
    inAnotherApp:
      'Opened in another app: Jalon could not show the PDF on the signer’s phone, and offered it to another app. Jalon does not know what that app showed.',
    hash: 'Signature hash',
    hashNote:
      'It is the SHA-256 of five lines of UTF-8: the PDF’s SHA-256, the worker reference, the name, the e-mail address and the UTC time of signing.',
    scope: 'Scope',
    scopeNote:
      'This contract was signed in Jalon with a simple electronic signature, by means of a single-use code. It is not an advanced or qualified signature. The contract’s PDF was not altered.',
  },
};

export function certificateOf(evidence: Evidence, subject: string, language: Language): PdfContent {
  const { signer } = evidence;
  const words = CERTIFICATE_WORDS[language];
  const format = formatFor(language, signer.timeZone);

  function inBothZones(instant: Instant): string {
    const local = `${format.weekdayDate(instant)} ${format.pattern(instant, 'y, HH:mm:ss')}`;
    return `${local} (${signer.timeZone})\n${instant} (UTC)`;
  }

  return {
    title: words.title,
    language,
    createdAt: evidence.signedAt,
    blocks: [
      { style: 'title', text: words.title },
      { style: 'subtitle', text: subject },
      { style: 'heading', text: words.document },
      { label: words.ref, value: evidence.ref },
      { style: 'label', text: words.pdfSha256 },
      { style: 'body', text: evidence.pdfSha256 },
      { style: 'heading', text: words.signer },
      { label: words.name, value: signer.name },
      { label: words.workerRef, value: evidence.workerRef },
      ...(['accountName', 'email', 'ip'] as const)
        .map((fact) => ({ label: words[fact], value: signer[fact] }))
        .filter(({ value }) => value && value !== signer.name),
      { style: 'heading', text: words.steps },
      ...(['createdAt', 'openedAt', 'codeSentAt', 'signedAt'] as const).map((step) => ({
        label: words[step],
        value: inBothZones(evidence[step]),
      })),
      ...(evidence.openedInAnotherApp
        ? [{ style: 'body', text: words.inAnotherApp } as const]
        : []),
      { style: 'heading', text: words.hash },
      { style: 'body', text: signatureHashOf(evidence) },
      { style: 'note', text: words.hashNote },
      { style: 'heading', text: words.scope },
      { style: 'body', text: words.scopeNote },
    ],
  };
}
