import { toInstant, type Instant } from '@rotaloom/core/rules/time';

/** The only source of business time. */
export interface Clock {
  getNow(): Instant;
}

export const systemClock: Clock = { getNow: () => toInstant(Date.now()) };
