import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import type { Settings } from '@/server/config/settings';
import { inBackground } from './background';

export interface Letter {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Sends in the background, and logs a failure. */
  post(letter: Letter): void;
}

type Deliver = (mail: Letter & { from: string }) => Promise<unknown>;

/** Where mail goes when there is no SMTP server. */
export function mailFolder(dataDir: string): string {
  return join(dataDir, 'mail');
}

function bySmtp(url: string): Deliver {
  const transport = createTransport({
    url,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 20_000,
  });
  return (mail) => transport.sendMail(mail);
}

function intoFolder(folder: string): Deliver {
  const composer = createTransport({ streamTransport: true, buffer: true });
  return async (mail) => {
    const { message } = await composer.sendMail(mail);
    const file = join(folder, `${Date.now()}-${randomUUID()}`);
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeFile(file, message, { mode: 0o600 });
    await rename(file, `${file}.eml`);
  };
}

export function createMailer({ smtpUrl, mailFrom, dataDir }: Settings): Mailer {
  const deliver = smtpUrl ? bySmtp(smtpUrl) : intoFolder(mailFolder(dataDir));
  return {
    post: (letter) =>
      inBackground(deliver({ ...letter, from: mailFrom }), 'A mail could not be sent.'),
  };
}
