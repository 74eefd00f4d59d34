import { features } from './features';
import { systemClock } from './platform/clock';
import { runCommand } from './platform/command';
import { runNightlyJob } from './platform/jobs/nightly';
import { closeServices, openServices } from './platform/services';

await runCommand(async (settings) => {
  const services = await openServices(settings, systemClock);
  await runNightlyJob(services, features);
  await closeServices(services);
});
