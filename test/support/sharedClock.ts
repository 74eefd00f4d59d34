import { rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { toInstant, type Instant } from '@rotaloom/core/rules/time';
import type { Clock } from '@rotaloom/server/platform/clock';

/** A running clock that a test shares with the server processes that it starts. */
interface SharedClock extends Clock {
  /** Makes a Node process follow this clock. */
  variables: Record<string, string>;
  setTime(instant: Instant): Promise<void>;
}

/** The offset from the system clock is stored in a file in `directory`. */
export async function createSharedClock(
  directory: string,
  startTime: Instant,
): Promise<SharedClock> {
  const offsetPath = join(directory, 'clock-offset');
  let offsetMs = 0;

  async function setTime(instant: Instant): Promise<void> {
    offsetMs = Date.parse(instant) - Date.now();
    // A rename is atomic, so a process never reads a partly written offset.
    await writeFile(`${offsetPath}.new`, String(offsetMs));
    await rename(`${offsetPath}.new`, offsetPath);
  }

  await setTime(startTime);
  return {
    getNow: () => toInstant(Date.now() + offsetMs),
    setTime,
    variables: {
      NODE_OPTIONS: `--import ${new URL('preloads/offsetDate.js', import.meta.url)}`,
      CLOCK_OFFSET_FILE: offsetPath,
    },
  };
}
