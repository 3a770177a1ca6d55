import { require as load } from 'tsx/cjs/api';
import { alertRoutes } from '@shared/alerts/routes';
import { applicationRoutes } from '@shared/applications/routes';
import { cvRoutes } from '@shared/cvs/routes';
import { slotName } from '@shared/documents/document';
import { documentRoutes } from '@shared/documents/routes';
import type { Language } from '@shared/language';
import { leaveRoutes } from '@shared/leave/routes';
import { notificationRoutes } from '@shared/notifications/routes';
import { salaryRoutes } from '@shared/salaries/routes';
import { searchRoutes } from '@shared/search/routes';
import { vaultRoutes } from '@shared/vault/routes';
import { VAULT_KIND_NAMES } from '@shared/vault/vaultItem';
import { workerRoutes } from '@shared/workers/routes';
import type * as Domains from '../mobile/src/i18n/domains';
import type { Client } from './client';
import type { LOGINS } from './logins';

// The app is a CommonJS package, whose TypeScript Playwright cannot import from an ES module.
const domains: typeof Domains = load('../mobile/src/i18n/domains.ts', import.meta.url);

export type Login = keyof typeof LOGINS;

export interface DemoScreen {
  name: string;
  /** Who is signed in. */
  login: Login | null;
  /** As the app declares it: `contracts/:id`. */
  path: string;
  /** The deep link, with the ids of the demo. */
  link: string;
  /** Part of a text or of a label that is there only once the content has painted. */
  shows: string;
  /** The kind of file that it shows. The phone's copy of a vault file goes when the vault locks. */
  file: 'lasting' | 'vault' | null;
  /** The screen that leads here, which comes earlier in the list. Null for a login's first screen. */
  from: string | null;
  /** What to tap on that screen, each as part of a control's name. */
  taps: string[];
}

type Row = [
  link: string | [path: string, value: string],
  shows: string,
  from?: string,
  ...taps: string[],
];
export type Texts = { [Domain in keyof typeof domains]: (typeof domains)[Domain]['en'] };

export function textsIn(language: Language): Texts {
  const translated = Object.entries(domains).map(([domain, texts]) => [domain, texts[language]]);
  return Object.fromEntries(translated) as Texts;
}

/** Every screen of the app, as the test logins meet it on a server that `seedDemo` has filled. */
export async function demoScreens(
  { candidate, worker }: Record<Login, Client>,
  language: Language,
): Promise<DemoScreen[]> {
  const t = textsIn(language);
  function fileOf({ name, shows }: Omit<DemoScreen, 'file'>): DemoScreen['file'] {
    if (shows !== t.files.zoomIn) return null;
    return ['Payslips', 'VaultItem'].includes(name) ? 'vault' : 'lasting';
  }
  return [
    ...screensOf(null, guestRows(t)),
    ...screensOf('candidate', await candidateRows(candidate, t, language)),
    ...screensOf('worker', await workerRows(worker, t, language)),
  ].map((screen) => ({ ...screen, file: fileOf(screen) }));
}

function screensOf(login: Login | null, rows: Record<string, Row>): Omit<DemoScreen, 'file'>[] {
  return Object.entries(rows).map(([name, [target, shows, from = null, ...taps]]) => {
    const [path, value] = typeof target === 'string' ? [target, ''] : target;
    return { name, login, path, link: path.replace(/:\w+/, value), shows, from, taps };
  });
}

/** The words of a text that come before its first figure or date. */
export function start(text: string): string {
  return text.split('{{')[0]!.trim();
}

function guestRows({ accounts: { welcome, signIn } }: Texts): Record<string, Row> {
  return {
    Welcome: ['welcome', welcome.tagline],
    SignIn: ['sign-in', signIn.emailBody, 'Welcome', signIn.title],
  };
}

async function candidateRows(
  { call }: Client,
  t: Texts,
  language: Language,
): Promise<Record<string, Row>> {
  const offer = (await call(searchRoutes.offers, { query: {} })).items[0]!;
  const application = (await call(applicationRoutes.list)).items[0]!;
  const alert = (await call(alertRoutes.list)).items[0]!;
  const cv = (await call(cvRoutes.list)).items[0]!;
  const paper = (await call(documentRoutes.list)).items.find(({ rejectReason }) => rejectReason)!;
  const news = (await call(notificationRoutes.list)).items[0]!.wording[language];
  const { menu } = t.accounts;
  const drawn = t.files.zoomIn;

  // prettier-ignore
  return {
    Search: ['offers', offer.title],
    Offer: [['offers/:id', offer.id], t.offers.commute, 'Search', offer.title],
    Applications: ['applications', application.offerSnapshot.title, 'Search', t.applications.tab],
    Application: [['applications/:id', application.id], t.applications.snapshot, 'Applications', application.offerSnapshot.title],
    SentCv: [['applications/:id/cv', application.id], drawn, 'Application', cv.fileName],
    Alerts: ['alerts', alert.name, 'Search', t.alerts.tab],
    AlertResults: [['alerts/:id', alert.id], t.offers.contractTypes.INTERIM, 'Alerts', alert.name],
    AlertForm: ['alert-form', t.alerts.form.frequency, 'Alerts', t.alerts.create],
    Account: ['account', menu.Cvs.hint, 'Search', t.accounts.tab],
    Profile: ['profile', t.accounts.email.title, 'Account', '@'],
    ChangeEmail: ['profile/email', t.accounts.email.newBody, 'Profile', t.accounts.email.title],
    Cvs: ['cvs', cv.fileName, 'Account', menu.Cvs.hint],
    CvFile: [['cvs/:id/file', cv.id], drawn, 'Cvs', cv.fileName, t.cvs.open],
    CvBuilder: ['cv-builder', t.cvBuilder.intro, 'Cvs', t.cvs.build],
    Documents: ['documents', paper.rejectReason!, 'Account', menu.Documents.hint],
    Document: [['documents/:id', paper.id], t.documents.replace.body, 'Documents', slotName(paper, language)],
    DocumentFile: [['documents/:id/file', paper.id], drawn, 'Document', t.documents.open],
    Inbox: ['inbox', news.title, 'Account', menu.Inbox.hint],
    NotificationSettings: ['notification-settings', t.notifications.settings.intro, 'Account', menu.NotificationSettings.hint],
    Display: ['display', t.accounts.display.dark, 'Account', menu.Display.hint],
    Export: ['export', t.accounts.export.intro, 'Account', menu.Export.hint],
    DeleteAccount: ['delete-account', t.accounts.deletion.lost.body, 'Account', menu.DeleteAccount.hint],
  };
}

async function workerRows(
  { call }: Client,
  t: Texts,
  language: Language,
): Promise<Record<string, Row>> {
  const { assignment, chores } = await call(workerRoutes.home);
  const due = (kind: string): string => chores.find((chore) => chore.kind === kind)!.id;
  const salary = (await call(salaryRoutes.list)).items[0]!;
  const payslip = (await call(vaultRoutes.list, { query: { kind: 'payslip' } })).items[0]!;
  const sickLeave = (await call(leaveRoutes.list)).items.find(({ type }) => type === 'sick')!;
  const { menu } = t.workers;
  const payslipRow = `${VAULT_KIND_NAMES.payslip[language]} ·`;
  const week = start(t.statements.weekOf);
  const drawn = t.files.zoomIn;

  // prettier-ignore
  return {
    Work: ['work', t.workers.toDo],
    Assignment: [['assignments/:id', assignment!.id], assignment!.address, 'Work', t.workers.assignment.prepare],
    Activity: ['activity', t.statements.statuses.signed, 'Work', menu.Activity.hint],
    Statement: [['statements/:id', due('statement')], t.statements.sign.action, 'Activity', week],
    Diary: ['diary', '06:00', 'Work', menu.Diary.hint],
    PayCheck: ['pay-check', t.pay.next.gross, 'Work', menu.PayCheck.hint],
    Salary: [['salaries/:id', salary.id], t.salaries.query.ask, 'PayCheck', start(t.salaries.paidOn)],
    Payslips: [['payslips/:period', salary.period], drawn, 'Salary', t.salaries.payslip],
    Declaration: ['declaration', t.pay.declaration.help, 'Work', menu.Declaration.hint],
    Advances: ['advances', t.advances.history, 'Work', menu.Advances.hint],
    Savings: ['savings', t.savings.movements, 'Work', menu.Savings.hint],
    Allowances: ['allowances', t.allowances.payout.action, 'Work', menu.Allowances.hint],
    Availability: ['availability', t.availability.tapFirst, 'Work', menu.Availability.title],
    LeaveRequests: ['leave', t.leave.statuses.approved, 'Work', menu.LeaveRequests.hint],
    LeaveForm: ['leave/new', t.leave.attachment.optional, 'LeaveRequests', t.leave.request],
    LeaveAttachment: [['leave/:id/attachment', sickLeave.id], drawn, 'LeaveRequests', t.leave.attachment.name],
    Proposals: ['proposals', t.proposals.standings.pending, 'Work', menu.Proposals.hint],
    Proposal: [['proposals/:id', due('proposal')], t.proposals.worthBasis, 'Proposals', t.proposals.standings.pending],
    Assignments: ['assignments', t.assignments.stages.upcoming, 'Work', menu.Assignments.hint],
    Contracts: ['contracts', t.contracts.statuses.signed, 'Work', menu.Contracts.hint],
    Contract: [['contracts/:id', due('contract')], t.contracts.howTo, 'Contracts', t.contracts.statuses.toSign],
    ContractPdf: [['contracts/:id/pdf', due('contract')], drawn, 'Contract', t.contracts.read.toSign],
    Vault: ['vault', payslipRow, 'Work', menu.Vault.hint],
    VaultItem: [['vault/:id', payslip.id], drawn, 'Vault', payslipRow],
    PayslipObjection: ['paper-payslips', t.vault.objection.body, 'Vault', t.vault.objection.short],
  };
}
