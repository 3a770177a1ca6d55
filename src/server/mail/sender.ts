export interface Mail {
  to: string;
  subject: string;
  /** Plain text only, so nothing that a user or an offer wrote can become markup. */
  text: string;
  /** Takes a one-click POST (RFC 8058). */
  unsubscribeUrl?: string;
}

export interface MailSender {
  send(mail: Mail): Promise<void>;
}
