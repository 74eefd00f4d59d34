import Big from 'big.js';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, test } from 'vitest';
import { priceWork, type Tariff } from './pricing';
import {
  addDays,
  addMilliseconds,
  getWeekday,
  MINUTE_MS,
  resolveLocalInterval,
} from './time';
import type { UpliftRule } from './uplifts';

const LONDON = 'Europe/London';
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

function createUplift(fields: Partial<UpliftRule>): UpliftRule {
  return {
    name: 'Uplift',
    multiplier: '2',
    weekdays: [],
    dates: [],
    start: null,
    end: null,
    chargeable: false,
    ...fields,
  };
}

function createTariff(uplifts: UpliftRule[] = [], timeZone = LONDON): Tariff {
  return { rate: '12.00', unit: 'hour', uplifts, timeZone };
}

function createPeriod(
  date: string,
  start: string,
  end: string,
  breakMinutes = 0,
) {
  return {
    ...resolveLocalInterval(date, { start, end }, LONDON),
    breakMinutes,
  };
}

const NIGHTS = createUplift({
  name: 'Nights',
  multiplier: '1.25',
  weekdays: EVERY_DAY,
  start: '22:00',
  end: '06:00',
});
const SATURDAY = createUplift({
  name: 'Saturday',
  multiplier: '1.5',
  weekdays: [6],
});

test.each([
  ['2027-01-09', 480, '96.00'],
  ['2027-03-27', 420, '84.00'],
  ['2027-10-30', 540, '108.00'],
])(
  '22:00–06:00 from %s is %i elapsed minutes and %s',
  (date, paidMinutes, total) => {
    expect(
      priceWork(createTariff(), createPeriod(date, '22:00', '06:00')),
    ).toMatchObject({ paidMinutes, total });
  },
);

test('Friday 20:00 to Saturday 08:00 is a line for each multiplier', () => {
  const price = priceWork(
    createTariff([NIGHTS, SATURDAY]),
    createPeriod('2027-01-15', '20:00', '08:00', 30),
  );
  expect(price).toMatchObject({
    total: '192.00',
    lines: [
      { description: 'Basic hours', minutes: 90, amount: '18.00' },
      { description: 'Nights', minutes: 120, amount: '30.00' },
      { description: 'Saturday', minutes: 480, amount: '144.00' },
    ],
  });
});

test('a break longer than the lowest band continues into the next', () => {
  const { lines } = priceWork(
    createTariff([NIGHTS]),
    createPeriod('2027-01-12', '21:45', '02:00', 45),
  );
  expect(lines).toMatchObject([{ multiplier: '1.25', minutes: 210 }]);
});

test('a window past midnight belongs to the day it starts', () => {
  const tariff = createTariff([{ ...NIGHTS, weekdays: [5] }]);
  expect(
    priceWork(tariff, createPeriod('2027-01-15', '01:00', '05:00')).total,
  ).toBe('48.00');
  expect(
    priceWork(tariff, createPeriod('2027-01-16', '01:00', '05:00')).total,
  ).toBe('60.00');
});

test('a listed date covers only the minutes of that date', () => {
  const tariff = createTariff([createUplift({ dates: ['2027-05-03'] })]);
  expect(
    priceWork(tariff, createPeriod('2027-05-03', '20:00', '08:00')).lines,
  ).toMatchObject([
    { multiplier: '1', minutes: 480 },
    { multiplier: '2', minutes: 240 },
  ]);
});

test('uplifts with equal multipliers share one line', () => {
  const sunday = createUplift({
    name: 'Sunday',
    multiplier: '1.50',
    weekdays: [7],
  });
  const { lines } = priceWork(
    createTariff([SATURDAY, sunday]),
    createPeriod('2027-01-16', '20:00', '04:00'),
  );
  expect(lines).toMatchObject([
    { description: 'Saturday, Sunday', amount: '144.00' },
  ]);
});

test('a rate per shift takes neither uplift nor break', () => {
  const tariff: Tariff = {
    ...createTariff([SATURDAY]),
    rate: '68.00',
    unit: 'shift',
  };
  expect(
    priceWork(tariff, createPeriod('2027-01-16', '09:00', '17:00', 60)),
  ).toMatchObject({ paidMinutes: 420, total: '68.00' });
});

describe('around midnight and clock changes', () => {
  const STEP_MINUTES = 5;
  const CLOCK_CHANGES = [
    { timeZone: LONDON, date: '2027-03-28' },
    { timeZone: LONDON, date: '2027-10-31' },
    { timeZone: 'America/Los_Angeles', date: '2027-03-14' },
    { timeZone: 'America/Los_Angeles', date: '2027-11-07' },
    { timeZone: 'Pacific/Auckland', date: '2027-04-04' },
    { timeZone: 'Australia/Lord_Howe', date: '2027-10-03' },
    { timeZone: 'America/Santiago', date: '2027-04-04' },
  ];
  const anyClockTime = fc.constantFrom(
    '00:00',
    '01:15',
    '01:30',
    '02:30',
    '06:00',
    '18:05',
    '22:00',
    '23:30',
  );
  const anyWindow = fc.option(
    fc.record({ start: anyClockTime, end: anyClockTime }),
  );
  const anyCase = fc
    .constantFrom(...CLOCK_CHANGES)
    .chain(({ timeZone, date }) => {
      const anyUplift = fc
        .record({
          multiplier: fc.constantFrom('1.1', '1.25', '1.3333', '2'),
          weekdays: fc.subarray(EVERY_DAY),
          dates: fc.subarray([addDays(date, -1), date]),
          window: anyWindow,
        })
        .map(({ window, ...fields }) => createUplift({ ...fields, ...window }));
      return fc
        .record({
          uplifts: fc.array(anyUplift, { maxLength: 4 }),
          startStep: fc.integer({ min: -288, max: 144 }),
          stepCount: fc.integer({ min: 1, max: 288 }),
          breakMinutes: fc.nat(120),
        })
        .map(({ uplifts, startStep, stepCount, breakMinutes }) => {
          const elapsedMinutes = stepCount * STEP_MINUTES;
          const start = addMilliseconds(
            date,
            startStep * STEP_MINUTES * MINUTE_MS,
          );
          const end = addMilliseconds(start, elapsedMinutes * MINUTE_MS);
          const tariff = { ...createTariff(uplifts, timeZone), rate: '12.35' };
          return {
            tariff,
            period: { start, end, breakMinutes },
            elapsedMinutes,
          };
        });
    });

  /** An independent reading of the rule, for one instant. */
  function getMultiplierAt(
    instant: string,
    { uplifts, timeZone }: Tariff,
  ): string {
    const localTime = DateTime.fromISO(instant, { zone: timeZone });
    const today = localTime.toFormat('yyyy-MM-dd');
    const time = localTime.toFormat('HH:mm');
    const active = uplifts.filter(({ weekdays, dates, start, end }) => {
      const isListed = (date: string) =>
        weekdays.includes(getWeekday(date)) || dates.includes(date);
      if (!start || !end) return isListed(today);
      if (start < end) return isListed(today) && start <= time && time < end;
      return (
        (isListed(today) && time >= start) ||
        (isListed(addDays(today, -1)) && time < end)
      );
    });
    return String(
      Math.max(1, ...active.map((uplift) => Number(uplift.multiplier))),
    );
  }

  test('the lines add up to the total', () => {
    fc.assert(
      fc.property(anyCase, ({ tariff, period }) => {
        const { lines, total } = priceWork(tariff, period);
        expect(
          lines
            .reduce((sum, line) => sum.plus(line.amount), new Big(0))
            .toFixed(2),
        ).toBe(total);
      }),
      { seed: 8, numRuns: 500 },
    );
  });

  test('the minutes add up to the elapsed time less the break', () => {
    fc.assert(
      fc.property(anyCase, ({ tariff, period, elapsedMinutes }) => {
        const minutes = priceWork(tariff, period).lines.reduce(
          (sum, line) => sum + line.minutes,
          0,
        );
        expect(minutes).toBe(Math.max(0, elapsedMinutes - period.breakMinutes));
      }),
      { seed: 8, numRuns: 500 },
    );
  });

  test('each minute takes the highest multiplier on the local clock', () => {
    fc.assert(
      fc.property(anyCase, ({ tariff, period, elapsedMinutes }) => {
        const expected: Record<string, number> = {};
        for (let minute = 0; minute < elapsedMinutes; minute += STEP_MINUTES) {
          const multiplier = getMultiplierAt(
            addMilliseconds(period.start, minute * MINUTE_MS),
            tariff,
          );
          expected[multiplier] = (expected[multiplier] ?? 0) + STEP_MINUTES;
        }
        const { lines } = priceWork(tariff, { ...period, breakMinutes: 0 });
        expect(
          Object.fromEntries(
            lines.map((line) => [line.multiplier, line.minutes]),
          ),
        ).toEqual(expected);
      }),
      { seed: 8, numRuns: 150 },
    );
  });
});
