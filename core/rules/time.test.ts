import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addLocalDays, findTimingError } from './shiftTiming';
import {
  addDays,
  countDaysBetween,
  getElapsedMinutes,
  getLocalClockTime,
  getLocalDate,
  getWeekday,
  getWeekStart,
  hasOverlap,
  resolveLocalInterval,
  resolveLocalTime,
  toInstant,
} from './time';

const LONDON = 'Europe/London';
const NIGHT = { start: '22:00', end: '06:00' };

describe('clock times', () => {
  test.each([
    ['2027-03-27', 7],
    ['2027-06-12', 8],
    ['2027-10-30', 9],
  ])('22:00–06:00 from %s lasts %i hours', (date, hours) => {
    expect(getElapsedMinutes(resolveLocalInterval(date, NIGHT, LONDON))).toBe(
      hours * 60,
    );
  });

  test('an end before the start is on the next day', () => {
    expect(
      resolveLocalInterval(
        '2028-03-05',
        { start: '20:00', end: '08:00' },
        LONDON,
      ),
    ).toEqual({
      start: '2028-03-05T20:00:00.000Z',
      end: '2028-03-06T08:00:00.000Z',
    });
  });

  test('an end equal to the start is a day later', () => {
    expect(
      resolveLocalInterval(
        '2027-01-12',
        { start: '08:00', end: '08:00' },
        LONDON,
      ).end,
    ).toBe('2027-01-13T08:00:00.000Z');
  });

  test('a time that does not exist moves forward', () => {
    expect(resolveLocalTime('2027-03-28', '01:30', LONDON)).toBe(
      '2027-03-28T01:30:00.000Z',
    );
  });

  test('a time that occurs twice takes the first', () => {
    expect(resolveLocalTime('2027-10-31', '01:30', LONDON)).toBe(
      '2027-10-31T00:30:00.000Z',
    );
  });

  test('moving a week across a clock change keeps the clock time', () => {
    expect(addLocalDays('2027-10-25T08:00:00.000Z', 7, LONDON)).toBe(
      '2027-11-01T09:00:00.000Z',
    );
  });

  test('a whole day is too long on the night the clocks go back', () => {
    const interval = resolveLocalInterval(
      '2027-10-30',
      { start: '08:00', end: '08:00' },
      LONDON,
    );
    expect(findTimingError({ ...interval, breakMinutes: 0 })?.message).toBe(
      'A shift can last at most 24 hours',
    );
  });
});

describe('dates and weeks', () => {
  test('an instant takes the date of its location', () => {
    expect(getLocalDate('2028-01-02T11:30:00.000Z', 'Pacific/Auckland')).toBe(
      '2028-01-03',
    );
  });

  test.each([
    ['2028-03-05', '2028-02-28'],
    ['2028-01-03', '2028-01-03'],
    ['2027-01-02', '2026-12-28'],
  ])('%s is in the week of %s', (date, weekStart) => {
    expect(getWeekStart(date)).toBe(weekStart);
  });

  test.each([
    ['06:00', false],
    ['05:59', true],
  ])(
    'a night that ends at 06:00 overlaps a day from %s: %s',
    (start, expected) => {
      const day = resolveLocalInterval(
        '2027-01-13',
        { start, end: '14:00' },
        LONDON,
      );
      expect(
        hasOverlap(resolveLocalInterval('2027-01-12', NIGHT, LONDON), day),
      ).toBe(expected);
    },
  );
});

describe('properties', () => {
  const SEED = { seed: 2, numRuns: 400 };
  const timeZones = fc.constantFrom(
    LONDON,
    'America/Los_Angeles',
    'Pacific/Auckland',
    'Asia/Kolkata',
    'Australia/Lord_Howe',
  );
  const clockChangeDates = fc.constantFrom(
    '2027-03-14',
    '2027-03-28',
    '2027-04-04',
    '2027-09-26',
    '2027-10-03',
    '2027-10-31',
    '2027-11-07',
  );
  const dates = fc.oneof(
    clockChangeDates,
    fc.nat(1500).map((dayCount) => addDays('2026-01-01', dayCount)),
  );
  const instants = fc
    .tuple(dates, fc.integer({ min: -96, max: 96 }))
    .map(([date, quarterHours]) =>
      toInstant(Date.parse(date) + quarterHours * 900_000),
    );

  test('every date is within six days after its Monday', () => {
    fc.assert(
      fc.property(dates, (date) => {
        const weekStart = getWeekStart(date);
        expect(getWeekday(weekStart)).toBe(1);
        expect(countDaysBetween(weekStart, date)).toBe(getWeekday(date) - 1);
      }),
      SEED,
    );
  });

  test('a clock reading resolves to its instant, or to the same reading before the clocks went back', () => {
    fc.assert(
      fc.property(instants, timeZones, (instant, timeZone) => {
        const clockTime = getLocalClockTime(instant, timeZone);
        const resolved = resolveLocalTime(
          getLocalDate(instant, timeZone),
          clockTime,
          timeZone,
        );
        expect(getLocalClockTime(resolved, timeZone)).toBe(clockTime);
        expect([0, 30, 60]).toContain(
          getElapsedMinutes({ start: resolved, end: instant }),
        );
      }),
      SEED,
    );
  });

  test('moving an instant by a week moves its local date by seven days', () => {
    fc.assert(
      fc.property(instants, timeZones, (instant, timeZone) => {
        expect(getLocalDate(addLocalDays(instant, 7, timeZone), timeZone)).toBe(
          addDays(getLocalDate(instant, timeZone), 7),
        );
      }),
      SEED,
    );
  });
});
