import { parseArgs } from 'node:util';
import { startApplication } from '@rotaloom/server/application';
import { systemClock } from '@rotaloom/server/platform/clock';
import { parseSettings } from '@rotaloom/server/platform/settings';
import { DEMO_LOGINS } from './demo/context';
import {
  DATABASE_URL,
  deleteDevelopmentData,
  FILES_URL,
  readSecretKey,
  seedOnFirstRun,
} from './developmentData';
import { startExpo } from './expoProcess';
import { MailCatcher } from './mailCatcher';
import { startMailPage } from './mailPage';
import { findFreePort, findLanAddress, LOOPBACK_ADDRESS } from './network';
import { requirePostgres } from './postgres';

const { values: flags } = parseArgs({
  options: {
    lan: { type: 'boolean', default: false },
    reset: { type: 'boolean', default: false },
  },
});

await requirePostgres();
if (flags.reset) await deleteDevelopmentData();

const mail = new MailCatcher();
await mail.start();
mail.on('message', ({ recipient, subject, text }) => {
  console.log(
    `\nMail to ${recipient}: ${subject}\n${text.trim().replace(/^/gm, '  | ')}`,
  );
});

const host = flags.lan ? findLanAddress() : LOOPBACK_ADDRESS;
const apiPort = await findFreePort(Number(process.env.PORT || 3000));
const expoPort = await findFreePort(8081);
const apiUrl = `http://${host}:${apiPort}`;
const expoUrl = `http://${host}:${expoPort}`;

const settings = parseSettings({
  DATABASE_URL,
  SMTP_URL: mail.url,
  MAIL_FROM: 'Rotaloom <rota@rotaloom.test>',
  PUBLIC_URL: apiUrl,
  SECRET_KEY: await readSecretKey(),
  FILES_URL,
  HOST: flags.lan ? '0.0.0.0' : LOOPBACK_ADDRESS,
  PORT: String(apiPort),
  LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
});
await seedOnFirstRun(settings);

const application = await startApplication({
  settings,
  clock: systemClock,
  // Links in mail point at the API's /app, which Expo serves in development.
  webApp: async (app) => {
    app.get('/app*', (request, reply) => reply.redirect(expoUrl + request.url));
  },
});
const mailPage = await startMailPage(mail, await findFreePort(8025));
const expo = startExpo({ port: expoPort, apiUrl, lan: flags.lan });
const stopRequest = new Promise((resolve) =>
  process.on('SIGINT', resolve).on('SIGTERM', resolve),
);

if (await expo.waitUntilReady()) {
  console.log(`
Rotaloom is running. Press Ctrl-C to stop.

  App    ${expoUrl}/app
  API    ${apiUrl}
  Mail   ${mailPage.url}
  Phone  ${flags.lan ? `open exp://${host}:${expoPort} in Expo Go` : 'restart with: npm run dev -- --lan'}

Sign in as one of these. The code appears here and on the mail page.

  Admin    ${DEMO_LOGINS.admin}
  Manager  ${DEMO_LOGINS.manager}
  Worker   ${DEMO_LOGINS.worker}
`);
} else {
  process.exitCode = 1;
}

await Promise.race([stopRequest, expo.exit]);
await Promise.all([expo.stop(), application.stop(), mailPage.stop()]);
await mail.stop();
