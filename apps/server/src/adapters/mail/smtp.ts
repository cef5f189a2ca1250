import type { Brand } from '@airline/domain/airline';
import { SECOND } from '@airline/domain/time';
import { createTransport } from 'nodemailer';
import { mailHtml, mailText } from './layout.ts';
import { MailError, type Mailer } from './mailer.ts';

interface SmtpFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

function explained({ code, command, responseCode = 0 }: SmtpFailure): MailError {
  const cause = [code, command, responseCode].filter(Boolean).join(' ');
  return new MailError(
    `The mail server did not take the message: ${cause}.`,
    command === 'RCPT TO' && responseCode >= 500,
  );
}

export function smtpMailer(url: string, from: string, brand: Brand): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 30 * SECOND,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  return {
    async send(mail) {
      try {
        await transport.sendMail({
          from: { name: brand.name, address: from },
          to: { name: '', address: mail.to },
          replyTo: mail.replyTo && { name: '', address: mail.replyTo },
          messageId: mail.id && `<${mail.id}@${from.split('@')[1]}>`,
          subject: mail.subject,
          text: mailText(mail, brand),
          html: mailHtml(mail, brand),
        });
      } catch (error) {
        throw explained(error as SmtpFailure);
      }
    },
    close: () => transport.close(),
  };
}
