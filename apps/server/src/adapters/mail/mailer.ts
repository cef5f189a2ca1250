import type { Language } from '@airline/domain/language';

/** What an e-mail says, all of it plain text. The layout escapes it. It is JSON, so a job can carry it. */
export interface MailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  /** A one-time code, drawn large. */
  code?: string;
  rows?: { label: string; value: string; strong?: boolean }[];
  button?: { label: string; url: string };
  /** Small print under the rest. */
  note?: string;
}

export interface Mail extends MailContent {
  to: string;
  language: Language;
  replyTo?: string;
  /** Becomes the Message-ID, so that a mailbox shows a message once even if a retry sent it twice. */
  id?: string;
}

export interface Mailer {
  /** Resolves once the message is handed over, and rejects with a `MailError` if it was not. */
  send(mail: Mail): Promise<void>;
  close(): void;
}

/** Names the failure by its codes alone, since a mail server's own words repeat the recipient's address. */
export class MailError extends Error {
  /** The server refused this recipient for good, so trying again will not help. */
  readonly permanent: boolean;

  constructor(message: string, permanent: boolean) {
    super(message);
    this.permanent = permanent;
  }
}
