import { fillPath } from './paths';

/**
 * The deep link of every screen. Stored notices and sent mails hold these paths, so one that has
 * been released must keep opening something.
 */
export const SCREEN_PATHS = {
  Account: 'account',
  Welcome: 'welcome',
  SignIn: 'sign-in',
  Profile: 'profile',
  ChangeEmail: 'profile/email',
  Display: 'display',
  Export: 'export',
  DeleteAccount: 'delete-account',
  Inbox: 'inbox',
  NotificationSettings: 'notification-settings',
  Messages: 'messages',
  MessageFile: 'messages/:id/file',

  Alerts: 'alerts',
  AlertForm: 'alert-form',
  AlertResults: 'alerts/:id',
  AlertNotice: 'alerts/:id/notices/:noticeId',
  Applications: 'applications',
  Application: 'applications/:id',
  SentCv: 'applications/:id/cv',
  Cvs: 'cvs',
  CvBuilder: 'cv-builder',
  CvFile: 'cvs/:id/file',
  Documents: 'documents',
  Document: 'documents/:id',
  DocumentFile: 'documents/:id/file',
  Offer: 'offers/:id',
  OpenApplication: 'open-application',
  Search: 'offers',
  Wishes: 'looking-for-work',

  Assignments: 'assignments',
  Assignment: 'assignments/:id',
  ShiftPattern: 'assignments/:id/hours',
  Problem: 'assignments/:id/problem',
  Accident: 'assignments/:id/accident',
  Incidents: 'reports',
  AccidentPhoto: 'reports/:id/photo',
  Availability: 'availability',
  Contracts: 'contracts',
  Contract: 'contracts/:id',
  ContractPdf: 'contracts/:id/pdf',
  ContractCertificate: 'contracts/:id/certificate',
  LeaveRequests: 'leave',
  LeaveForm: 'leave/new',
  LeaveAttachment: 'leave/:id/attachment',
  Proposals: 'proposals',
  Proposal: 'proposals/:id',
  Vault: 'vault',
  VaultItem: 'vault/:id',
  Payslips: 'payslips/:period',
  PayslipObjection: 'paper-payslips',
  Work: 'work',
  ScheduleDoor: 'schedule',
  HoursDoor: 'hours',
  MoneyDoor: 'money',
  PapersDoor: 'papers',
  AgencyDoor: 'my-agency',

  Advances: 'advances',
  Allowances: 'allowances',
  Declaration: 'declaration',
  Diary: 'diary',
  Formalities: 'formalities',
  LandlordFile: 'formalities/landlord',
  Salary: 'salaries/:id',
  Savings: 'savings',
  Withdrawals: 'savings/withdrawals',
  Activity: 'activity',
  Statement: 'statements/:id',
} as const;
export type ScreenName = keyof typeof SCREEN_PATHS;

type ParamsIn<Path> = Path extends `${infer Head}/${infer Rest}`
  ? ParamsIn<Head> | ParamsIn<Rest>
  : Path extends `:${infer Name}`
    ? Name
    : never;
type ParamName<Name extends ScreenName> = ParamsIn<(typeof SCREEN_PATHS)[Name]>;

/** What a screen's path needs: `{ id: string }` for `contracts/:id`. */
export type PathParams<Name extends ScreenName> = [ParamName<Name>] extends [never]
  ? undefined
  : Record<ParamName<Name>, string>;

/** A path that opens a screen. Only `linkTo` makes one. */
export type Link = string & { readonly opensAScreen: true };

export function linkTo<Name extends ScreenName>(
  screen: Name,
  ...[params]: PathParams<Name> extends undefined ? [] : [PathParams<Name>]
): Link {
  return fillPath(SCREEN_PATHS[screen], params) as Link;
}
