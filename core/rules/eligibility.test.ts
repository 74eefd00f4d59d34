import { describe, expect, test } from 'vitest';
import { canOverride, evaluateEligibility } from './eligibility';
import {
  createShiftFacts,
  type Booking,
  type MemberFacts,
  type ShiftFacts,
} from './eligibilityFacts';
import { getWeekStart, resolveLocalInterval } from './time';
import { getAverageLimitMinutes, toWeeklyRange } from './workingTime';

const FIRST_AID = {
  id: 'firstAid',
  name: 'First aid',
  cannotBeOverridden: false,
};

/** `schedule` is a date and two clock times, such as "2027-01-12 09:00 17:00". */
function createShift(
  schedule: string,
  { breakMinutes = 0, timeZone = 'Europe/London' } = {},
): ShiftFacts {
  const [date, start, end] = schedule.split(' ');
  return createShiftFacts(
    {
      id: schedule,
      jobId: 'senior',
      locationId: 'elm',
      locationName: 'Elm House',
      weekStart: getWeekStart(date),
      date,
      timeZone,
      breakMinutes,
      ...resolveLocalInterval(date, { start, end }, timeZone),
    },
    {
      jobLineageIds: ['senior', 'carer'],
      requiredTypes: [FIRST_AID],
      minRestMinutes: 11 * 60,
    },
  );
}

function createBooking(schedule: string, isAccepted = true): Booking {
  return {
    ...createShift(schedule),
    assignmentId: schedule,
    shiftId: schedule,
    isAccepted,
  };
}

function createMember(fields: Partial<MemberFacts> = {}): MemberFacts {
  return {
    id: 'ann',
    displayName: 'Ann',
    isActive: true,
    jobIds: new Set(['senior']),
    locationIds: new Set(['elm']),
    barredLocationIds: [],
    coveredUntilByTypeId: new Map([['firstAid', '2027-06-30']]),
    timeOff: [],
    unavailable: [],
    maxWeeklyMinutes: Infinity,
    averageLimitMinutes: Infinity,
    bookings: [],
    ...fields,
  };
}

const tuesday = createShift('2027-01-12 09:00 17:00');
const sundayNight = createShift('2027-01-17 22:00 06:00');

describe('reasons', () => {
  test.each<[string, Partial<MemberFacts>]>([
    ['inactive', { isActive: false }],
    ['job', { jobIds: new Set(['nurse']) }],
    ['location', { locationIds: new Set(['oak']) }],
    ['overlap', { bookings: [createBooking('2027-01-12 16:59 20:00')] }],
    ['compliance', { coveredUntilByTypeId: new Map() }],
    ['barred', { barredLocationIds: ['elm'] }],
    ['time_off', { timeOff: [{ from: '2027-01-12', to: '2027-01-12' }] }],
    ['hours', { maxWeeklyMinutes: 479 }],
  ])('%s alone makes a member ineligible', (reason, fields) => {
    expect(evaluateEligibility(createMember(fields), tuesday)).toMatchObject({
      eligible: false,
      reasons: [reason],
    });
  });

  test.each<[string, Partial<MemberFacts>]>([
    ['only the parent job', { jobIds: new Set(['carer']) }],
    [
      'a shift that only touches',
      { bookings: [createBooking('2027-01-12 17:00 20:00')] },
    ],
    [
      'an assignment to the same shift',
      { bookings: [createBooking(tuesday.id)], maxWeeklyMinutes: 480 },
    ],
    ['a bar at another location', { barredLocationIds: ['oak'] }],
  ])('a member with %s is eligible', (_description, fields) => {
    expect(evaluateEligibility(createMember(fields), tuesday).reasons).toEqual(
      [],
    );
  });

  test.each([
    ['2027-06-30 18:00 02:00', true],
    ['2027-07-01 00:00 08:00', false],
  ])(
    'an expiry of 30 June covers %s in Los Angeles: %s',
    (schedule, expected) => {
      expect(
        evaluateEligibility(
          createMember(),
          createShift(schedule, { timeZone: 'America/Los_Angeles' }),
        ).eligible,
      ).toBe(expected);
    },
  );

  test.each([
    ['2027-01-12 16:00 00:00', []],
    ['2027-01-12 16:00 00:01', ['time_off']],
  ])('with 13 January off, %s gives %j', (schedule, expected) => {
    const member = createMember({
      timeOff: [{ from: '2027-01-13', to: '2027-01-13' }],
    });
    expect(
      evaluateEligibility(
        member,
        createShift(schedule, { timeZone: 'Pacific/Auckland' }),
      ).reasons,
    ).toEqual(expected);
  });

  test('an ignored assignment neither overlaps nor counts toward the cap', () => {
    const booking = createBooking('2027-01-12 10:00 18:00');
    const member = createMember({ bookings: [booking], maxWeeklyMinutes: 480 });
    expect(
      evaluateEligibility(member, tuesday, {
        ignoredAssignmentIds: [booking.assignmentId],
      }).reasons,
    ).toEqual([]);
  });
});

describe('overrides', () => {
  const member = createMember({ coveredUntilByTypeId: new Map() });

  test('an override covers its types', () => {
    expect(
      evaluateEligibility(member, tuesday, { overrideTypeIds: ['firstAid'] })
        .eligible,
    ).toBe(true);
  });

  test('an override does not cover a type that cannot be overridden', () => {
    const shift = {
      ...tuesday,
      requiredTypes: [{ ...FIRST_AID, cannotBeOverridden: true }],
    };
    expect(
      evaluateEligibility(member, shift, { overrideTypeIds: ['firstAid'] })
        .reasons,
    ).toEqual(['compliance']);
  });

  test('a member with a second reason cannot be overridden', () => {
    expect(
      canOverride(
        evaluateEligibility({ ...member, barredLocationIds: ['elm'] }, tuesday),
      ),
    ).toBe(false);
  });
});

describe('the weekly cap', () => {
  test('offers count toward it', () => {
    const member = createMember({
      maxWeeklyMinutes: 15 * 60,
      bookings: [createBooking('2027-01-14 09:00 17:00', false)],
    });
    expect(evaluateEligibility(member, tuesday).reasons).toEqual(['hours']);
  });

  test('a following week that is already over it does not block a shift', () => {
    const member = createMember({
      maxWeeklyMinutes: 8 * 60,
      bookings: [createBooking('2027-01-20 08:00 20:00')],
    });
    expect(evaluateEligibility(member, tuesday).eligible).toBe(true);
  });

  test('an unpaid break does not count', () => {
    const shift = createShift('2027-01-12 09:00 17:00', { breakMinutes: 60 });
    expect(
      evaluateEligibility(createMember({ maxWeeklyMinutes: 7 * 60 }), shift)
        .eligible,
    ).toBe(true);
  });

  test('a Sunday night counts wholly in its own week', () => {
    expect(
      evaluateEligibility(
        createMember({ maxWeeklyMinutes: 7 * 60 }),
        sundayNight,
      ).reasons,
    ).toEqual(['hours']);
  });

  test.each([
    [14, true],
    [13, false],
  ])(
    'six hours past Sunday midnight and eight more fit a cap of %i in either order: %s',
    (maxHours, expected) => {
      const nextWednesday = createShift('2027-01-20 09:00 17:00');
      const isEligible = (shift: ShiftFacts, bookedShift: ShiftFacts) =>
        evaluateEligibility(
          createMember({
            maxWeeklyMinutes: maxHours * 60,
            bookings: [createBooking(bookedShift.id)],
          }),
          shift,
        ).eligible;
      expect(isEligible(nextWednesday, sundayNight)).toBe(expected);
      expect(isEligible(sundayNight, nextWednesday)).toBe(expected);
    },
  );
});

describe('warnings', () => {
  test.each<[string, Partial<MemberFacts>]>([
    ['overlap', { bookings: [createBooking('2027-01-12 12:00 20:00', false)] }],
    [
      'unavailable',
      {
        unavailable: [
          toWeeklyRange({ weekday: 2, start: '16:00', end: '18:00' }),
        ],
      },
    ],
    ['rest', { bookings: [createBooking('2027-01-11 14:00 22:01')] }],
    ['average', { averageLimitMinutes: 479 }],
  ])('%s leaves a member eligible', (warning, fields) => {
    expect(evaluateEligibility(createMember(fields), tuesday)).toMatchObject({
      eligible: true,
      warnings: [warning],
    });
  });

  test('exactly the minimum rest is no warning', () => {
    const member = createMember({
      bookings: [createBooking('2027-01-11 14:00 22:00')],
    });
    expect(evaluateEligibility(member, tuesday).warnings).toEqual([]);
  });

  test('a Sunday night meets an unavailable Monday morning', () => {
    const member = createMember({
      unavailable: [
        toWeeklyRange({ weekday: 1, start: '05:00', end: '09:00' }),
      ],
    });
    expect(evaluateEligibility(member, sundayNight).warnings).toEqual([
      'unavailable',
    ]);
  });

  test.each([
    { firstWeekIndex: 100, earlierHours: 0, limitHours: 48 },
    { firstWeekIndex: 99, earlierHours: 60, limitHours: 36 },
    { firstWeekIndex: 1, earlierHours: 16 * 50, limitHours: 16 },
  ])(
    'after joining in week $firstWeekIndex and working $earlierHours hours, week 100 may hold $limitHours',
    ({ firstWeekIndex, earlierHours, limitHours }) => {
      expect(
        getAverageLimitMinutes({
          weekIndex: 100,
          firstWeekIndex,
          otherWeeks:
            earlierHours > 0
              ? [{ weekIndex: 99, paidMinutes: earlierHours * 60 }]
              : [],
        }),
      ).toBe(limitHours * 60);
    },
  );

  test.each([
    { laterHours: 60, limitHours: 36 },
    { laterHours: 10, limitHours: 48 },
  ])(
    'with $laterHours hours booked in the second week, the first may hold $limitHours',
    ({ laterHours, limitHours }) => {
      expect(
        getAverageLimitMinutes({
          weekIndex: 100,
          firstWeekIndex: 100,
          otherWeeks: [{ weekIndex: 101, paidMinutes: laterHours * 60 }],
        }),
      ).toBe(limitHours * 60);
    },
  );
});
