import { alertRoutes } from '@shared/hiring/alerts/routes';
import { applicationRoutes } from '@shared/hiring/applications/routes';
import { cvRoutes } from '@shared/hiring/cvs/routes';
import { slotName } from '@shared/hiring/documents/document';
import { documentRoutes } from '@shared/hiring/documents/routes';
import { searchRoutes } from '@shared/hiring/search/routes';
import { homeRoutes } from '@shared/home/routes';
import { notificationRoutes } from '@shared/identity/notifications/routes';
import type { Language } from '@shared/language';
import { messageRoutes } from '@shared/messages/routes';
import { salaryRoutes } from '@shared/pay/check/salaryRoutes';
import { assignmentRoutes } from '@shared/work/assignments/routes';
import { contractRoutes } from '@shared/work/contracts/routes';
import { incidentRoutes } from '@shared/work/incidents/routes';
import { leaveRoutes } from '@shared/work/leave/routes';
import { vaultRoutes } from '@shared/work/vault/routes';
import { VAULT_KIND_NAMES } from '@shared/work/vault/vaultItem';
import type { Client } from './client';
import type { LOGINS } from './logins';
import { textsIn, type Texts } from './texts';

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
  link: string | [path: string, ...values: string[]],
  shows: string,
  from?: string,
  ...taps: string[],
];

/** Every screen of the app, as the test logins meet it on a server that `seedDemo` has filled. */
export async function demoScreens(
  { candidate, worker }: Record<Login, Client>,
  language: Language,
): Promise<DemoScreen[]> {
  const t = textsIn(language);
  function fileOf({ name, shows }: Omit<DemoScreen, 'file'>): DemoScreen['file'] {
    if (shows !== t.files.zoomIn) return null;
    return ['Payslips', 'VaultItem', 'ContractCertificate', 'LandlordFile'].includes(name)
      ? 'vault'
      : 'lasting';
  }
  return [
    ...screensOf(null, guestRows(t)),
    ...screensOf('candidate', await candidateRows(candidate, t, language)),
    ...screensOf('worker', await workerRows(worker, t, language)),
  ].map((screen) => ({ ...screen, file: fileOf(screen) }));
}

function screensOf(login: Login | null, rows: Record<string, Row>): Omit<DemoScreen, 'file'>[] {
  return Object.entries(rows).map(([name, [target, shows, from = null, ...taps]]) => {
    const [path, ...values] = typeof target === 'string' ? [target] : target;
    const link = path.replace(/:\w+/g, () => values.shift()!);
    return { name, login, path, link, shows, from, taps };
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
  const notices = (await call(notificationRoutes.list)).items;
  const news = notices[0]!.wording[language];
  const finds = notices.find(({ topic }) => topic === 'alerts')!;
  const noticeId = finds.link.split('/').at(-1)!;
  const drawn = t.files.zoomIn;

  // prettier-ignore
  return {
    Search: ['offers', offer.title],
    Offer: [['offers/:id', offer.id], t.offers.commute, 'Search', offer.title],
    Wishes: ['looking-for-work', t.wishes.intro, 'Search', t.wishes.title],
    Applications: ['applications', application.offerSnapshot.title, 'Search', t.applications.tab],
    Application: [['applications/:id', application.id], t.applications.snapshot, 'Applications', application.offerSnapshot.title],
    SentCv: [['applications/:id/cv', application.id], drawn, 'Application', cv.fileName],
    Alerts: ['alerts', alert.name, 'Search', t.alerts.tab],
    AlertResults: [['alerts/:id', alert.id], t.offers.contractTypes.INTERIM, 'Alerts', alert.name],
    AlertForm: ['alert-form', t.alerts.form.frequency, 'Alerts', t.alerts.create],
    Account: ['account', t.cvs.menuHint, 'Search', t.settings.tab],
    Profile: ['profile', t.accounts.email.title, 'Account', '@'],
    ChangeEmail: ['profile/email', t.accounts.email.newBody, 'Profile', t.accounts.email.title],
    Cvs: ['cvs', cv.fileName, 'Account', t.cvs.menuHint],
    CvFile: [['cvs/:id/file', cv.id], drawn, 'Cvs', cv.fileName, t.cvs.open],
    CvBuilder: ['cv-builder', t.cvBuilder.intro, 'Cvs', t.cvs.build],
    Documents: ['documents', paper.rejectReason!, 'Account', t.documents.menu.hint],
    Document: [['documents/:id', paper.id], t.documents.replace.body, 'Documents', slotName(paper, language)],
    DocumentFile: [['documents/:id/file', paper.id], drawn, 'Document', t.documents.open],
    Inbox: ['inbox', news.title, 'Account', t.notifications.inboxMenu.hint],
    AlertNotice: [['alerts/:id/notices/:noticeId', alert.id, noticeId], start(t.alerts.notice.sentOn), 'Inbox', finds.wording[language].title],
    OpenApplication: ['open-application', start(t.openApplications.sentOn), 'Account', t.openApplications.hint],
    NotificationSettings: ['notification-settings', t.notifications.settings.intro, 'Account', t.notifications.settingsMenu.hint],
    Display: ['display', t.settings.display.dark, 'Account', t.settings.displayMenu.hint],
    Export: ['export', t.privacy.export.intro, 'Account', t.privacy.exportMenu.hint],
    DeleteAccount: ['delete-account', t.privacy.deletion.lost.body, 'Account', t.privacy.deletionMenu.hint],
  };
}

async function workerRows(
  { call }: Client,
  t: Texts,
  language: Language,
): Promise<Record<string, Row>> {
  const { assignment, chores } = await call(homeRoutes.read);
  const due = (kind: string): string => chores.find((chore) => chore.kind === kind)!.id;
  const unplanned = (await call(assignmentRoutes.list)).items.find(
    ({ shifts }) => shifts.length === 0,
  )!;
  const signed = (await call(contractRoutes.list)).items.find(({ signedAt }) => signedAt)!;
  const salary = (await call(salaryRoutes.list)).items[0]!;
  const payslip = (await call(vaultRoutes.list, { query: { kind: 'payslip' } })).items[0]!;
  const sickLeave = (await call(leaveRoutes.list)).items.find(({ type }) => type === 'sick')!;
  const accident = (await call(incidentRoutes.list)).items.find(({ photoKey }) => photoKey)!;
  const message = (await call(messageRoutes.list)).items.find(
    ({ attachmentKey }) => attachmentKey,
  )!;
  const payslipRow = `${VAULT_KIND_NAMES.payslip[language]} ·`;
  const week = start(t.statements.weekOf);
  const drawn = t.files.zoomIn;

  // prettier-ignore
  return {
    Work: ['work', t.home.toDo],
    ScheduleDoor: ['schedule', t.leave.menuHint, 'Work', t.home.doors.schedule],
    HoursDoor: ['hours', t.diary.menuHint, 'Work', t.home.doors.hours],
    MoneyDoor: ['money', t.savings.menuHint, 'Work', t.home.doors.money],
    PapersDoor: ['papers', t.vault.menuHint, 'Work', t.home.doors.papers],
    AgencyDoor: ['my-agency', t.workers.branch.call, 'Work', t.home.doors.agency],
    Messages: ['messages', message.text, 'AgencyDoor', t.messages.title],
    MessageFile: [['messages/:id/file', message.id], drawn, 'Messages', message.attachmentName!],
    Incidents: ['reports', t.incidents.statuses.seen, 'AgencyDoor', t.incidents.menuHint],
    AccidentPhoto: [['reports/:id/photo', accident.id], drawn, 'Incidents', t.incidents.accident.seePhoto],
    Problem: [['assignments/:id/problem', assignment!.id], t.incidents.late.title, 'Work', t.incidents.problem],
    Accident: [['assignments/:id/accident', assignment!.id], t.incidents.accident.emergency, 'Problem', t.incidents.accident.row],
    Assignment: [['assignments/:id', assignment!.id], assignment!.address, 'Work', t.home.assignment.prepare],
    ShiftPattern: [['assignments/:id/hours', unplanned.id], t.shifts.pattern.intro, 'ScheduleDoor', t.shifts.pattern.give],
    Activity: ['activity', t.statements.statuses.signed, 'HoursDoor', t.statements.menuHint],
    Statement: [['statements/:id', due('statement')], t.statements.sign.action, 'Activity', week],
    Diary: ['diary', '06:00', 'HoursDoor', t.diary.menuHint],
    Salary: [['salaries/:id', salary.id], t.salaries.query.ask, 'Activity', t.check.views.salaries, start(t.salaries.paidOn)],
    Payslips: [['payslips/:period', salary.period], drawn, 'Salary', t.salaries.payslip],
    Declaration: ['declaration', t.check.declaration.help, 'HoursDoor', t.check.menuHint],
    Advances: ['advances', t.advances.history, 'MoneyDoor', t.advances.menuHint],
    Savings: ['savings', t.savings.movements, 'MoneyDoor', t.savings.menuHint],
    Withdrawals: ['savings/withdrawals', t.withdrawals.waiting, 'Savings', t.withdrawals.open],
    Allowances: ['allowances', t.allowances.payout.action, 'MoneyDoor', t.allowances.menuHint],
    Availability: ['availability', t.availability.tapFirst, 'ScheduleDoor', t.availability.title],
    LeaveRequests: ['leave', t.leave.statuses.approved, 'ScheduleDoor', t.leave.menuHint],
    LeaveForm: ['leave/new', t.leave.attachment.optional, 'LeaveRequests', t.leave.request],
    LeaveAttachment: [['leave/:id/attachment', sickLeave.id], drawn, 'LeaveRequests', t.leave.attachment.name],
    Proposals: ['proposals', t.proposals.standings.pending, 'ScheduleDoor', t.proposals.menuHint],
    Proposal: [['proposals/:id', due('proposal')], t.proposals.worthBasis, 'Proposals', t.proposals.standings.pending],
    Assignments: ['assignments', t.assignments.stages.upcoming, 'ScheduleDoor', t.assignments.menuHint],
    Contracts: ['contracts', t.contracts.statuses.signed, 'PapersDoor', t.contracts.menuHint],
    Contract: [['contracts/:id', due('contract')], t.contracts.howTo, 'Contracts', t.contracts.statuses.toSign],
    ContractPdf: [['contracts/:id/pdf', due('contract')], drawn, 'Contract', t.contracts.read.toSign],
    ContractCertificate: [['contracts/:id/certificate', signed.id], drawn, 'Assignment', t.contracts.certificate],
    Formalities: ['formalities', t.formalities.caf.title, 'PapersDoor', t.formalities.menuHint],
    LandlordFile: ['formalities/landlord', drawn, 'Formalities', t.formalities.landlord.file],
    Vault: ['vault', payslipRow, 'PapersDoor', t.vault.menuHint],
    VaultItem: [['vault/:id', payslip.id], drawn, 'Vault', payslipRow],
    PayslipObjection: ['paper-payslips', t.vault.objection.body, 'Vault', t.vault.objection.short],
  };
}
