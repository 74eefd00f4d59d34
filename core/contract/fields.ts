import Big from 'big.js';
import { DateTime, IANAZone } from 'luxon';
import { z } from 'zod';
import { countDaysBetween } from '../rules/time';

// These schemas validate requests and forms. Response schemas use plain z.string(),
// because stored values are already valid and format checks are slow on large responses.

// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/u;
const ISO_INSTANT =
  /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-][01]\d:[0-5]\d)$/;
const MIN_YEAR = 1970;
const MAX_YEAR = 2200;
const YEAR_RANGE_MESSAGE = `Choose a year from ${MIN_YEAR} to ${MAX_YEAR}`;

function isInYearRange(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

/** Trimmed, non-blank text of at most `maxLength` characters. */
export function createTextSchema(
  maxLength: number,
  requiredMessage = 'Fill this in',
): z.ZodString {
  return z
    .string(requiredMessage)
    .trim()
    .min(1, requiredMessage)
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine(
      (text) => !UNSTORABLE_CHARACTERS.test(text),
      'This holds a character that cannot be saved',
    );
}

/**
 * Makes a string field optional. Blank text and null parse to null, which clears the
 * field in a PATCH. An omitted field stays undefined, which leaves it unchanged.
 */
export function allowBlank<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodOptional<z.ZodType<Output | null, string | null>> {
  return z
    .string('Enter text')
    .nullable()
    .transform((text) => (text?.trim() ? text : null))
    .pipe(schema.nullable())
    .optional();
}

/** A list of ids without duplicates. */
export function createIdListSchema(
  maxLength: number,
): z.ZodType<string[], string[]> {
  return z
    .array(idSchema)
    .max(maxLength, `Choose at most ${maxLength}`)
    .transform((ids) => [...new Set(ids)]);
}

export const idSchema = z.guid('Choose one from the list').toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const nameSchema = createTextSchema(120, 'Enter a name');
export const reasonSchema = createTextSchema(500, 'Give a reason');
export const searchSchema = allowBlank(createTextSchema(120));

export const emailSchema = z
  .string('Enter an e-mail address')
  .trim()
  .toLowerCase()
  .max(254, { error: 'Use at most 254 characters', abort: true })
  .pipe(z.email('Enter an e-mail address, like name@example.com'));

/** Any ISO 8601 instant with an offset, normalised to `Date.toISOString()` form. */
export const instantSchema = z
  .string('Enter a date and time')
  .regex(ISO_INSTANT, {
    error: 'Enter a date and time, like 2027-01-11T09:00:00Z',
    abort: true,
  })
  .refine((text) => DateTime.fromISO(text).isValid, {
    error: 'This date and time does not exist',
    abort: true,
  })
  .transform((text) => new Date(text).toISOString())
  .refine(isInYearRange, YEAR_RANGE_MESSAGE);

export const dateSchema = z.iso
  .date({ error: 'Choose a date', abort: true })
  .refine(isInYearRange, YEAR_RANGE_MESSAGE);

const dateRangeSchema = z.object({ from: dateSchema, to: dateSchema });

/** Both dates are included. */
export function createDateRangeSchema(
  maxDayCount: number,
  maxLengthText = `${maxDayCount} days`,
): typeof dateRangeSchema {
  return dateRangeSchema
    .refine(({ from, to }) => from <= to, {
      path: ['to'],
      error: 'The last day cannot be before the first',
    })
    .refine(({ from, to }) => countDaysBetween(from, to) < maxDayCount, {
      path: ['to'],
      error: `Choose at most ${maxLengthText}`,
    });
}

export const clockTimeSchema = z
  .string('Enter a time')
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time, like 09:30');

/** 1 is Monday and 7 is Sunday. */
export const weekdaySchema = z
  .int('Choose a day')
  .min(1, 'Choose a day')
  .max(7, 'Choose a day');

/** A non-negative amount, normalised to two decimals. */
export const moneySchema = z
  .string('Enter an amount, like 12.50')
  .trim()
  .refine((text) => !text.startsWith('-'), {
    error: 'An amount cannot be negative',
    abort: true,
  })
  .regex(/^\d{1,8}(\.\d{1,2})?$/, 'Enter an amount, like 12.50')
  .transform((text) => new Big(text).toFixed(2));

export const multiplierSchema = z
  .string('Enter a multiplier, like 1.5')
  .trim()
  .regex(/^\d{1,2}(\.\d{1,4})?$/, {
    error: 'Enter a multiplier, like 1.5',
    abort: true,
  })
  .refine(
    (text) => Number(text) >= 1 && Number(text) <= 10,
    'Enter a multiplier from 1 to 10',
  );

export const timeZoneSchema = createTextSchema(64, 'Choose a time zone').refine(
  (name) => /^[A-Za-z]/.test(name) && IANAZone.isValidZone(name),
  'Choose a time zone from the list',
);

/** A boolean in a query string: `true` or `false`. */
export const queryFlagSchema = z.union(
  [z.boolean(), z.stringbool()],
  'Use true or false',
);
