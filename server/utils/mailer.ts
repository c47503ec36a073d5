import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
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
  /** Removes whatever mail to this address was saved in the folder. */
  forget(address: string): Promise<void>;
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

async function removeMailTo(folder: string, address: string): Promise<void> {
  const names = existsSync(folder) ? await readdir(folder) : [];
  for (const file of names.map((name) => join(folder, name))) {
    // Another request may be renaming or removing it.
    const message = await readFile(file, 'utf8').catch(() => '');
    if (/^To:\s+<?([^\s>]+)/m.exec(message)?.[1] === address) await rm(file, { force: true });
  }
}

export function createMailer({ smtpUrl, mailFrom, dataDir }: Settings): Mailer {
  const folder = mailFolder(dataDir);
  const deliver = smtpUrl ? bySmtp(smtpUrl) : intoFolder(folder);
  let saved: Promise<unknown> = Promise.resolve();
  return {
    post(letter) {
      const delivery = deliver({ ...letter, from: mailFrom });
      if (!smtpUrl) saved = Promise.allSettled([saved, delivery]).then(() => {});
      inBackground(delivery, 'A mail could not be sent.');
    },
    forget: (address) => saved.then(() => removeMailTo(folder, address)),
  };
}
