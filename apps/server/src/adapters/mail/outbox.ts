import type { Brand } from '@airline/domain/airline';
import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { mailHtml, mailText } from './layout.ts';
import type { Mailer } from './mailer.ts';

/** Keeps each message as a `.html` file to look at and a `.txt` file to search. The names sort by time. */
export function outboxMailer(folder: string, brand: Brand, log: Pick<Logger, 'info'>): Mailer {
  return {
    async send(mail) {
      const path = join(
        folder,
        `${new Date().toISOString().replaceAll(':', '-')}-${randomUUID().slice(0, 8)}`,
      );
      const subject = mail.subject.replace(/\s+/g, ' ');
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(`${path}.html`, mailHtml(mail, brand));
      // Renamed into place, so that whatever watches the folder never reads half a message.
      await writeFile(`${path}.part`, `To: ${mail.to}\nSubject: ${subject}\n\n${mailText(mail, brand)}`);
      await rename(`${path}.part`, `${path}.txt`);
      log.info({ file: `${path}.html` }, 'SMTP_URL is not set, so an e-mail went to the local outbox');
    },
    close: () => undefined,
  };
}
