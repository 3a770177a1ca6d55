import type { Readable } from 'node:stream';
import type { Instant } from '@shared/time';
import type { Settings } from '../config/settings';
import type { PdfTools } from '../pdf/threads';

/** What an entry point hands in. */
export interface Adapters {
  settings: Settings;
  /** Left out, the time is PostgreSQL's. */
  clock?: () => Date;
  /** Names the scheduled jobs that whoever moves that clock runs by hand. */
  unscheduled?: string[];
  mail: MailSender;
  /** Null where no SMS gateway is plugged in. */
  sms: SmsSender | null;
  files: FileStore;
  /** Reads a file dropped on the desk, in a process of its own. With none, the server reads it. */
  importProgram: URL | null;
  pdf: PdfTools;
  /** `format` is sharp's name for it. */
  redrawPhoto(content: Buffer, format: string): Promise<Buffer>;
}

export interface Mail {
  to: string;
  subject: string;
  /** Plain text only, so nothing that a user or an offer wrote can become markup. */
  text: string;
  /** Takes a one-click POST (RFC 8058). */
  unsubscribeUrl?: string;
}

/** Someone is waiting for a code. A notice is any other mail. */
export type MailKind = 'code' | 'notice';

export interface OutgoingMail extends Mail {
  /** The same at every try, so that a mailbox can drop a second copy. */
  id: string;
  kind: MailKind;
}

export interface MailSender {
  send(mail: OutgoingMail): Promise<void>;
  close(): void;
}

export interface Sms {
  to: string;
  text: string;
}

export interface SmsSender {
  send(sms: Sms): Promise<void>;
}

/** Where bytes are kept. They arrive encrypted. */
export interface FileStore {
  write(storageKey: string, sealed: Buffer, now: Instant): Promise<void>;
  /** A reader, or a crash, finds either the old bytes or the new. */
  replace(storageKey: string, sealed: Buffer): Promise<void>;
  read(storageKey: string): Promise<Readable>;
  /** Whether it has never held a file. */
  isEmpty(): Promise<boolean>;
  remove(storageKey: string): Promise<void>;
  /**
   * The keys written before that moment and not confirmed since. A sweep looks at no others, so a
   * server started on the wrong database cannot empty the store.
   */
  unconfirmed(before: Instant): Promise<string[]>;
  confirm(storageKey: string): Promise<void>;
}
