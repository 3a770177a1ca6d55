import type { Language } from '@shared/language';
import type { Client } from './client';
import { demoScreens, start, type Login } from './screens';
import { textsIn, type Texts } from './texts';

/** A newcomer and a new worker have just signed up, so their lists are empty. */
export type Visitor = Login | 'newcomer' | 'newWorker';

/** Part of the name of a control to tap, or a field's label and what to type there. */
type Step = string | [label: string, text: string];

/** A screen in one state. */
export interface Scene {
  /** The screen's, and then the state's: `Advances.ask`. */
  name: string;
  visitor: Visitor | null;
  link: string;
  steps: Step[];
  /** Part of a text or of a label that is there only once the scene has painted. */
  shows: string;
  offline: boolean;
}

type States = Record<`${string}.${string}`, [shows: string, ...steps: Step[]]>;

/** Every screen, the sheets, the main dialogs, and the empty, unlinked and offline states. */
export async function demoScenes(
  logins: Record<Login, Client>,
  language: Language,
): Promise<Scene[]> {
  const screens = await demoScreens(logins, language);
  const t = textsIn(language);

  function scenesOf(visitor: Visitor | null, states: States): Scene[] {
    const plain = screens.filter(({ login }) => login === visitor);
    const rows = [
      ...plain.map(({ name, shows }) => [name, [shows]] as const),
      ...Object.entries(states),
    ];
    return rows.map(([name, [shows, ...steps]]) => {
      const [screen, state] = name.split('.');
      const { link } = screens.find((candidate) => candidate.name === screen)!;
      return { name, visitor, link, steps, shows, offline: state === 'offline' };
    });
  }

  return [
    ...scenesOf(null, guestStates(t)),
    ...scenesOf('candidate', candidateStates(t)),
    ...scenesOf('worker', workerStates(t)),
    ...scenesOf('newcomer', newcomerStates(t)),
    ...scenesOf('newWorker', newWorkerStates(t)),
  ];
}

function guestStates(t: Texts): States {
  const { signIn } = t.accounts;
  return {
    'SignIn.code': [signIn.codeTitle, [signIn.email, 'lea@exemple.test'], signIn.sendCode],
    'AgencyDoor.guest': [t.agency.call],
    'Account.guest': [t.settings.guest.title],
    'Applications.guest': [signIn.needed],
    'Search.empty': [t.search.empty.title, [t.search.keywords, 'zzzz']],
    'Wishes.kept': [
      t.search.forMe.edit,
      [t.search.place, 'lyon'],
      'Lyon (69)',
      start(t.search.show),
    ],
  };
}

// prettier-ignore
function candidateStates(t: Texts): States {
  return {
    'Search.filters': [t.offers.workingTime, t.search.filters],
    'Search.sectors': [t.offers.sectors.crafts, t.offers.sector],
    'Search.sort': [t.search.sortNeedsPlace, start(t.search.sortIs)],
    'Offer.apply': [t.applications.apply.manageCvs, t.applications.apply.title],
    'Applications.saved': [start(t.offers.save), t.applications.lists.saved],
    'Applications.interview': [t.applications.interview.confirm, t.applications.statuses.interview],
    'Applications.otherTime': [t.applications.interview.note, t.applications.statuses.interview, t.applications.interview.change],
    'Application.withdraw': [t.applications.withdraw.body, t.applications.withdraw.action],
    'Cvs.edit': [t.cvs.open, t.cvs.default],
    'CvBuilder.preview': [t.common.close, t.cvBuilder.preview],
    'Documents.certificate': [t.documents.certificates.nameHint, t.documents.certificates.add],
    'ChangeEmail.codes': [t.accounts.email.lost, [t.accounts.signIn.email, 'lea@exemple.test'], t.accounts.signIn.sendCode],
    'Account.signOut': [t.accounts.signOut.everywhere, t.accounts.signOut.action],
    'Documents.offline': [t.uploads.offline],
    'OpenApplication.withdraw': [t.openApplications.withdraw.body, t.openApplications.withdraw.action],
    'Search.map': [t.search.map.hide, t.search.map.show],
    'Search.radius': ['50', [t.search.place, 'lyon'], 'Lyon (69)', start(t.search.radiusIs)],
    'Search.trades': ['Soudeur', [t.search.keywords, 'soud']],
    'Search.understood': [start(t.search.corrected), [t.search.keywords, 'carriste de nuit en CDI']],
    'Search.similar': [t.search.similar, [t.search.keywords, 'soudeur agroalimentaire Saint-Fons'], 'Soudeur TIG inox'],
    'Search.places': [t.cities.kinds.department, [t.search.place, 'marne']],
  };
}

// prettier-ignore
function workerStates(t: Texts): States {
  return {
    'Activity.salaries': [start(t.salaries.paidOn), t.check.views.salaries],
    'Statement.sign': [t.statements.sign.title, t.statements.sign.action],
    'Statement.dispute': [t.statements.dispute.days, t.statements.dispute.fromDiary],
    'Diary.note': [t.shifts.fields.hint, t.diary.note],
    'Activity.assignments': [t.wages.lines.total, t.check.views.assignments],
    'Activity.queries': [t.check.queries.empty.title, t.check.views.queries],
    'Work.shortfall': [t.salaries.query.claim, t.home.chores.shortfall_one],
    'Salary.query': [t.salaries.query.hint, t.salaries.query.ask],
    'Advances.ask': [t.advances.amount, t.advances.ask],
    'Withdrawals.ask': [t.advances.amount, t.withdrawals.ask],
    'Problem.offline': [t.incidents.unsent.body],
    'Statement.ask': [t.messages.forgetSubject, t.agency.ask],
    'Allowances.save': [t.allowances.savings.confirm, t.allowances.savings.action],
    'Availability.add': [t.availability.newPeriod, t.availability.add],
    'Proposal.gross': [t.wages.lines.total, t.wages.showGross],
    'Proposal.decline': [t.proposals.decline.hint, t.proposals.decline.action],
    'ContractPdf.sign': [t.contracts.code.title, t.contracts.sign],
    'Work.offline': [t.common.offlineBanner],
    // Last, since its form would ask before giving way to another scene.
    'ShiftPattern.rotating': [t.shifts.pattern.teams.night, t.shifts.pattern.kinds.threeTeams],
  };
}

function newcomerStates(t: Texts): States {
  return {
    'Work.unlinked': [t.workers.link.body],
    'Offer.noCv': [t.applications.apply.noCv.title, t.applications.apply.title],
    'Applications.empty': [t.applications.empty.open.title],
    'Alerts.empty': [t.alerts.empty.title],
    'Cvs.empty': [t.cvs.empty.title],
    'Documents.empty': [t.documents.statuses.missing],
    'Messages.empty': [t.messages.empty.title],
    'Inbox.empty': [t.notifications.empty.title],
    'Wishes.apply': [
      t.openApplications.send,
      [t.search.place, 'lyon'],
      'Lyon (69)',
      t.openApplications.hint,
    ],
  };
}

function newWorkerStates(t: Texts): States {
  return {
    'OpenApplication.empty': [t.openApplications.empty],
    'Work.empty': [t.home.assignment.none],
    'Activity.empty': [t.statements.empty.title],
    'Diary.empty': [t.diary.empty.title],
    'Activity.noSalary': [t.salaries.empty.title, t.check.views.salaries],
    'Advances.empty': [t.advances.empty.title],
    'Savings.empty': [t.savings.empty.title],
    'Withdrawals.empty': [t.withdrawals.empty.title],
    'Incidents.empty': [t.incidents.empty.title],
    'Proposals.empty': [t.proposals.empty.title],
    'Formalities.empty': [t.formalities.landlord.nothing],
    'Vault.empty': [t.vault.empty.title],
  };
}
