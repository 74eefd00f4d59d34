import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { MailCatcher } from '@rotaloom/dev/mailCatcher';
import { createTemporaryDatabase } from '@rotaloom/dev/postgres';

/** Everything that a server needs around it: an empty database, a mail server and a file directory. */
export interface Environment {
  variables: Record<string, string> & { DATABASE_URL: string };
  mail: MailCatcher;
  filesDirectory: string;
  dispose(): Promise<void>;
}

export async function createEnvironment(): Promise<Environment> {
  const database = await createTemporaryDatabase();
  const filesDirectory = await mkdtemp(join(tmpdir(), 'rotaloom-files-'));
  const mail = new MailCatcher();
  await mail.start();
  return {
    variables: {
      DATABASE_URL: database.url,
      SMTP_URL: mail.url,
      MAIL_FROM: 'Rotaloom <rota@rotaloom.test>',
      PUBLIC_URL: 'https://rotaloom.test',
      SECRET_KEY: randomBytes(32).toString('hex'),
      FILES_URL: pathToFileURL(filesDirectory).href,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'error',
    },
    mail,
    filesDirectory,
    async dispose() {
      await Promise.all([
        mail.stop(),
        database.drop(),
        rm(filesDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}
