import { loadConfig } from '@airline/config/load-config';
import { simpleParser, type ParsedMail } from 'mailparser';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createMailer, type Mail } from './index.ts';

const received: { recipients: string[]; message: ParsedMail }[] = [];
const refusals: Record<string, number> = { 'gone@example.no': 550, 'full@example.no': 452 };
const server = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
  onRcptTo({ address }, _session, done) {
    const responseCode = refusals[address];
    done(responseCode ? Object.assign(new Error(`Cannot deliver to ${address}`), { responseCode }) : null);
  },
  async onData(stream, { envelope }, done) {
    const message = await simpleParser(stream);
    received.push({ recipients: envelope.rcptTo.map(({ address }) => address), message });
    done();
  },
});

const config = loadConfig();
const dataDir = await mkdtemp(join(tmpdir(), 'mail-'));
const logged: string[] = [];
const log = pino({}, { write: (line) => logged.push(line) });

const receipt: Mail = {
  to: 'kari@example.no',
  language: 'nb',
  subject: 'Kvittering for ABC234',
  heading: 'Takk, Bjørn',
  paragraphs: ['Reisen er betalt.'],
  rows: [{ label: 'Totalt', value: '1 299 kr', strong: true }],
  button: { label: 'Åpne reisen', url: 'https://app.example/trips?a=1&b=2' },
};

function overSmtp(password = 'p%40ss') {
  const { port } = server.server.address() as AddressInfo;
  return createMailer({
    env: { SMTP_URL: `smtp://app:${password}@127.0.0.1:${port}` },
    dataDir,
    config,
    log,
  });
}

beforeAll(() => new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening)));
afterAll(async () => {
  await new Promise<void>((closed) => server.close(closed));
  await rm(dataDir, { recursive: true });
});

test('an e-mail reaches an SMTP server in the brand, as text and HTML', async () => {
  await overSmtp().send({ ...receipt, id: 'receipt-1', replyTo: 'ola@example.no' });
  const { recipients, message } = received.at(-1)!;
  expect(recipients).toEqual(['kari@example.no']);
  expect(message.from?.value).toEqual([{ name: 'Borealis Air', address: 'help@borealis.example' }]);
  expect(message.replyTo?.value[0]?.address).toBe('ola@example.no');
  expect(message.messageId).toBe('<receipt-1@borealis.example>');
  expect(message.subject).toBe('Kvittering for ABC234');
  expect(message.text).toContain('Totalt: 1 299 kr\n\nÅpne reisen:\nhttps://app.example/trips?a=1&b=2');
  expect(message.html).toContain('<html lang="nb">');
  expect(message.html).toContain('Takk, Bjørn');
  expect(message.html).toContain('Spørsmål?');
});

test('what a traveller typed stays text, in the headers and in the page', async () => {
  const typed = '<img src=x>"\r\nBcc: thief@example.no';
  await overSmtp().send({
    ...receipt,
    subject: typed,
    heading: typed,
    paragraphs: [typed],
    code: typed,
    rows: [{ label: typed, value: typed }],
    button: { label: typed, url: `https://app.example/${typed}` },
    note: typed,
  });
  const { recipients, message } = received.at(-1)!;
  expect(recipients).toEqual(['kari@example.no']);
  expect(message.headers.has('bcc')).toBe(false);
  expect(message.html).not.toContain('<img');
});

test('a refusal says whether to try again, and never repeats the address', async () => {
  const failure = (to: string, password?: string) =>
    overSmtp(password)
      .send({ ...receipt, to })
      .catch((error: unknown) => error);
  expect(await failure('gone@example.no')).toMatchObject({
    permanent: true,
    message: 'The mail server did not take the message: EENVELOPE RCPT TO 550.',
  });
  expect(await failure('full@example.no')).toMatchObject({ permanent: false });
  expect(await failure('kari@example.no', 'wrong')).toMatchObject({ permanent: false });
});

test('with no SMTP server the e-mail goes to the outbox, and the log names only the file', async () => {
  await createMailer({ env: {}, dataDir, config, log }).send(receipt);
  const [html, text] = (await readdir(join(dataDir, 'outbox'))).sort();
  expect(await readFile(join(dataDir, 'outbox', text!), 'utf8')).toMatch(
    /^To: kari@example.no\nSubject: Kvittering for ABC234\n\nTakk, Bjørn/,
  );
  expect(logged.join()).toContain(html);
  expect(logged.join()).not.toMatch(/kari|Bjørn|ABC234/);
});

test('a bad SMTP_URL is reported by name', () => {
  expect(() => createMailer({ env: { SMTP_URL: 'mail.example.com' }, dataDir, config, log })).toThrow(
    /^Bad setting SMTP_URL/,
  );
});
