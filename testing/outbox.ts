import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

export interface SentMail {
  subject: string;
  text: string;
  /** The address of its button, or empty. */
  link: string;
}

/** What the local outbox holds for one recipient, oldest first. */
export async function mailsTo(dataDir: string, to: string, matching = /./): Promise<SentMail[]> {
  const folder = join(dataDir, 'outbox');
  const names = (await readdir(folder).catch(() => [])).filter((name) => name.endsWith('.txt')).sort();
  const texts = await Promise.all(names.map((name) => readFile(join(folder, name), 'utf8')));
  return texts
    .filter((text) => text.startsWith(`To: ${to}\n`) && matching.test(text))
    .map((text) => ({
      subject: /^Subject: (.*)/m.exec(text)?.[1] ?? '',
      text,
      link: /^https?:\S+$/m.exec(text)?.[0] ?? '',
    }));
}

/** Waits for the `nth` e-mail to a recipient whose subject or text matches, since a job sends it. */
export async function mailTo(dataDir: string, to: string, matching = /./, nth = 1): Promise<SentMail> {
  for (let tries = 0; tries < 800; tries += 1) {
    const mail = (await mailsTo(dataDir, to, matching))[nth - 1];
    if (mail) return mail;
    await setTimeout(25);
  }
  throw new Error(`No e-mail to ${to} matches ${matching}.`);
}
