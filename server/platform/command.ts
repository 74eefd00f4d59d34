import { parseSettings, SettingsError, type Settings } from './settings';

/** Runs an entry point with the environment's settings. A bad setting ends it with one line. */
export async function runCommand(
  command: (settings: Settings) => Promise<void>,
): Promise<void> {
  try {
    await command(parseSettings(process.env));
    // During a database outage, the libraries' reconnection timers would keep the process alive.
    process.exit(0);
  } catch (error) {
    console.error(error instanceof SettingsError ? error.message : error);
    process.exit(1);
  }
}
