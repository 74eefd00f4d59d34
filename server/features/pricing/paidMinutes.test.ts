import { getPaidMinutes } from '@rotaloom/core/rules/pricing';
import { DAY_MS, toInstant } from '@rotaloom/core/rules/time';
import { startTestServer, TEST_START_TIME } from '@rotaloom/test/testServer';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toRecordSet } from '../../platform/database/bulk';
import { PLANNED_PAID_MINUTES } from './paidMinutes';

const server = await startTestServer();

const anyPeriod = fc
  .tuple(fc.nat(20 * DAY_MS), fc.nat(DAY_MS), fc.nat(720))
  .map(([offsetMs, durationMs, breakMinutes]) => {
    const startMs = Date.parse(TEST_START_TIME) + offsetMs;
    return {
      start: toInstant(startMs),
      end: toInstant(startMs + durationMs),
      breakMinutes,
    };
  });

test('paid minutes in SQL equal getPaidMinutes for any period', async () => {
  await fc.assert(
    fc.asyncProperty(anyPeriod, async (period) => {
      const { paidMinutes } = await server.db
        .selectFrom(toRecordSet('assignments', [period]).as('assignments'))
        .select(PLANNED_PAID_MINUTES.as('paidMinutes'))
        .executeTakeFirstOrThrow();
      expect(paidMinutes).toBe(getPaidMinutes(period));
    }),
    { seed: 1, numRuns: 200 },
  );
});
