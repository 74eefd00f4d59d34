import { addMilliseconds, type Instant } from '@rotaloom/core/rules/time';
import type { Clock } from '@rotaloom/server/platform/clock';

/** A clock that stands still until it is moved. */
export class AdjustableClock implements Clock {
  constructor(private now: Instant) {}

  getNow(): Instant {
    return this.now;
  }

  setTime(isoText: string): void {
    this.now = new Date(isoText).toISOString();
  }

  advanceTime(milliseconds: number): void {
    this.now = addMilliseconds(this.now, milliseconds);
  }
}
