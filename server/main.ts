import { fileURLToPath } from 'node:url';
import { startApplication } from './application';
import { systemClock } from './platform/clock';
import { runCommand } from './platform/command';
import { registerWebApp } from './platform/http/webApp';

// Relative to the bundle, server/dist/main.js.
const webAppDirectory = fileURLToPath(
  new URL('../../mobile/dist', import.meta.url),
);

await runCommand(async (settings) => {
  const application = await startApplication({
    settings,
    clock: systemClock,
    webApp: (app) => registerWebApp(app, webAppDirectory),
  });
  await new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  await application.stop();
});
