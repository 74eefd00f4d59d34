import { z } from 'zod';
import type { Feature } from '../feature';
import type { Services } from '../services';
import { deleteExpiredRecords } from './cleanup';
import { defineTask, defineTaskHandler, type TaskHandler } from './task';

/** A step that fails does not stop the others. */
export async function runNightlyJob(
  services: Services,
  features: Feature[],
): Promise<void> {
  await deleteExpiredRecords(services);
  const errors: unknown[] = [];
  for (const feature of features) {
    await feature
      .runNightlyStep?.(services)
      .catch((error: unknown) => errors.push(error));
  }
  for (const error of errors)
    services.logger.error({ err: error }, 'Nightly step failed');
  if (errors.length > 0)
    throw new AggregateError(errors, `${errors.length} nightly steps failed`);
}

export function createNightlyHandler(features: Feature[]): TaskHandler {
  // Hourly, so that it follows midnight in every organisation's zone.
  return defineTaskHandler(
    defineTask('nightly', z.object({})),
    (services) => runNightlyJob(services, features),
    { intervalMinutes: 60 },
  );
}
