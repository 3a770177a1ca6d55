import { writePdf, type Block } from '@server/platform/pdf/writePdf';
import { capitalised, formatFor } from '@shared/format';
import { fullName } from '@shared/identity/accounts/profile';
import { agencyFileRoutes } from '@shared/identity/files/agencyRoutes';
import type { Day, Instant } from '@shared/time';
import type { Assignment } from '@shared/work/assignments/assignment';
import { agencyContractRoutes } from '@shared/work/contracts/agencyRoutes';
import type { Contract } from '@shared/work/contracts/contract';
import { agencyVaultRoutes } from '@shared/work/vault/agencyRoutes';
import type { HoursLine } from '@shared/work/wages/calculation';
import type { Worker } from '@shared/work/workers/worker';
import type { Client } from '../client';
import { BRANCH } from './branch';
import type { Pay } from './payroll';
import { siteOf } from './sites';

const { date, duration, exactMoney, month, range, time } = formatFor('fr');

const SPECIMEN: Block = { style: 'label', text: 'Spécimen de démonstration, sans valeur légale.' };

/** A PDF to upload. The same content gives the same bytes, so sending it again changes nothing. */
export async function paper(
  title: string,
  createdAt: Day | Instant,
  blocks: Block[],
): Promise<{ name: string; content: Uint8Array }> {
  const content = await writePdf({
    title,
    createdAt,
    language: 'fr',
    blocks: [{ style: 'title', text: title }, ...blocks, SPECIMEN],
  });
  return { name: `${title}.pdf`, content };
}

export async function sendContract(
  agency: Client,
  worker: Worker,
  assignment: Assignment,
  { ref, title = null }: { ref: string; title?: string | null },
): Promise<Contract> {
  const blocks = contractBlocks(worker, assignment);
  const file = await paper(title ?? 'Contrat de mission', assignment.createdAt, blocks);
  const { storageKey } = await agency.call(agencyFileRoutes.upload, { file });
  return agency.call(agencyContractRoutes.put, {
    params: { workerRef: worker.workerRef, ref },
    body: { assignmentRef: assignment.ref, pdfKey: storageKey, title },
  });
}

export async function sendPayslip(
  agency: Client,
  worker: Worker,
  pay: Pay,
  ref: string,
): Promise<void> {
  const { period, paidOn } = pay.salary;
  const file = await paper('Bulletin de paie', paidOn, payslipBlocks(worker, pay));
  const { storageKey } = await agency.call(agencyFileRoutes.upload, { file });
  await agency.call(agencyVaultRoutes.put, {
    params: { workerRef: worker.workerRef, ref },
    body: { kind: 'payslip', period, fileKey: storageKey },
  });
}

function parties(worker: Worker): Block[] {
  return [
    { label: 'Employeur', value: `${BRANCH.branchName}, entreprise de travail temporaire` },
    { label: 'Intérimaire', value: `${fullName(worker)}, matricule ${worker.workerRef}` },
  ];
}

function contractBlocks(worker: Worker, assignment: Assignment): Block[] {
  const { title, client, address, startAt, endAt, hourlyRateCents, equipment } = assignment;
  const { description } = siteOf(assignment);
  return [
    { style: 'subtitle', text: `${title} · ${client}` },
    { style: 'heading', text: 'Parties' },
    ...parties(worker),
    { label: 'Entreprise utilisatrice', value: client },
    { style: 'heading', text: 'Mission' },
    { label: 'Motif du recours', value: 'Accroissement temporaire d’activité' },
    { label: 'Poste', value: `${title}. ${description}` },
    { label: 'Lieu', value: address },
    { label: 'Début', value: `${date(startAt)} à ${time(startAt)}` },
    { label: 'Fin', value: `${date(endAt)} inclus` },
    { label: 'Durée du travail', value: '35 heures par semaine' },
    { label: 'Période d’essai', value: '2 jours travaillés' },
    { label: 'Équipements', value: equipment.join(', ') },
    { style: 'heading', text: 'Rémunération' },
    { label: 'Taux horaire brut', value: exactMoney(hourlyRateCents) },
    ...assignment.premiums.map(({ label, cents, percent, per }) => ({
      label,
      value: cents
        ? `${exactMoney(cents)} par ${per === 'day' ? 'jour travaillé' : 'heure'}`
        : `+${percent} %`,
    })),
    { label: 'Heures supplémentaires', value: '+25 % de la 36e à la 43e heure, puis +50 %' },
    { label: 'Fin de mission (IFM)', value: '10 % de la rémunération brute' },
    { label: 'Congés payés (ICCP)', value: '10 % de la rémunération brute, IFM comprise' },
    { label: 'Paiement', value: 'Par virement, le 12 du mois suivant' },
    { style: 'heading', text: 'À l’issue de la mission' },
    { style: 'body', text: 'L’embauche par l’entreprise utilisatrice n’est pas interdite.' },
  ];
}

function payslipBlocks(worker: Worker, pay: Pay): Block[] {
  const { salary, wages, totalGrossCents, contributionsCents } = pay;
  return [
    { style: 'subtitle', text: capitalised(month(salary.period)) },
    ...parties(worker),
    { label: 'Période', value: range({ from: salary.periodFrom, to: salary.periodTo }) },
    ...wages.flatMap(({ assignment, lines }): Block[] => [
      { style: 'heading', text: `${assignment.title} · ${assignment.client}` },
      ...lines.flatMap((line) => amount(hoursLabel(line), line.cents)),
    ]),
    { style: 'heading', text: 'Salaire brut' },
    ...amount(`Heures payées (${duration(salary.minutes)})`, salary.grossCents),
    ...amount('Primes', salary.premiumsCents),
    ...amount('Indemnité de fin de mission (IFM)', salary.ifmCents),
    ...amount('Indemnité de congés payés (ICCP)', salary.iccpCents),
    ...amount('Placé sur le compte épargne-temps', -salary.savingsCents),
    { style: 'strong', text: 'Total brut', aside: exactMoney(totalGrossCents) },
    { style: 'heading', text: 'Salaire net' },
    ...amount('Cotisations et contributions salariales', -contributionsCents),
    ...amount('Repas et trajets', salary.expensesCents),
    ...amount('Acomptes déjà versés', -salary.advancesCents),
    {
      style: 'strong',
      text: `Net payé par virement le ${date(salary.paidOn)}`,
      aside: exactMoney(salary.netCents),
    },
  ];
}

function amount(text: string, cents: number): Block[] {
  return cents === 0 ? [] : [{ style: 'body', text, aside: exactMoney(cents) }];
}

function hoursLabel({ minutes, hourlyRateCents, overtimePercent, holiday }: HoursLine): string {
  const kind = overtimePercent ? `supplémentaires à +${overtimePercent} %` : 'normales';
  return `Heures ${holiday ? 'de jour férié' : kind} (${duration(minutes)} × ${exactMoney(hourlyRateCents)})`;
}
