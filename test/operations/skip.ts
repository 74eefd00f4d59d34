import type { TestContext } from 'vitest';

/** The default reporter prints no reason for a skipped test. */
export function skipWithNotice(
  { skip, task }: TestContext,
  reason: string,
): never {
  process.stderr.write(`Skipped "${task.name}": ${reason}\n`);
  return skip(reason);
}
