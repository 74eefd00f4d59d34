import type { Instant } from '@rotaloom/core/rules/time';
import pg from 'pg';

const WHOLE_SECOND_UTC_LENGTH = '2027-01-04 09:00:00+00'.length;

function parseTimestamp(text: string): Instant {
  // Shift times have this form, and slicing it is much cheaper than a Date.
  return text.length === WHOLE_SECOND_UTC_LENGTH && text.endsWith('+00')
    ? `${text.slice(0, 10)}T${text.slice(11, 19)}.000Z`
    : new Date(text).toISOString();
}

// Rows hold dates and instants in the API's own string forms. pg's defaults would
// turn a date into midnight in the machine's zone.
export const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseTimestamp);
types.setTypeParser(pg.types.builtins.INT8, Number);
