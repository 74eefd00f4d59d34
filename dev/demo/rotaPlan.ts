import { getRequired } from '@rotaloom/core/collections';
import type { StaffedShiftFields } from '@rotaloom/core/contract/rotas';
import type { TemplateSlot } from '@rotaloom/core/contract/templates';
import {
  addDays,
  addMilliseconds,
  hasOverlap,
  HOUR_MS,
  resolveLocalInterval,
  type Interval,
  type PlainDate,
} from '@rotaloom/core/rules/time';
import { DEMO_TIME_ZONE, type DemoAgency } from './context';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const MIN_REST_MS = 11 * HOUR_MS;
/** One upcoming shift in this many is left a person short. */
const VACANCY_INTERVAL = 9;

const WEEKLY_PATTERN = [
  {
    job: 'Registered Nurse',
    rootJob: 'Nursing',
    start: '08:00',
    end: '20:00',
    breakMinutes: 60,
    headcount: 1,
    weekdays: EVERY_DAY,
  },
  {
    job: 'Care Assistant',
    rootJob: 'Care',
    start: '07:00',
    end: '14:30',
    breakMinutes: 30,
    headcount: 2,
    weekdays: EVERY_DAY,
  },
  {
    job: 'Senior Carer',
    rootJob: 'Care',
    start: '14:00',
    end: '22:00',
    breakMinutes: 30,
    headcount: 1,
    weekdays: EVERY_DAY,
  },
  {
    job: 'Care Assistant',
    rootJob: 'Care',
    start: '22:00',
    end: '07:00',
    breakMinutes: 60,
    headcount: 1,
    weekdays: EVERY_DAY,
  },
  {
    job: 'Sleep-in Carer',
    rootJob: 'Care',
    start: '22:00',
    end: '07:00',
    breakMinutes: 0,
    headcount: 1,
    weekdays: [5, 6],
  },
  {
    job: 'Cook',
    rootJob: 'Facilities',
    start: '07:00',
    end: '15:00',
    breakMinutes: 30,
    headcount: 1,
    weekdays: [1, 3, 4, 5, 6, 7],
  },
];

export function listStandardSlots({
  jobIdsByName,
}: DemoAgency): (TemplateSlot & { rootJobId: string })[] {
  return EVERY_DAY.flatMap((weekday) =>
    WEEKLY_PATTERN.filter(({ weekdays }) => weekdays.includes(weekday)).map(
      ({ job, rootJob, weekdays, ...slot }) => ({
        ...slot,
        weekday,
        jobId: getRequired(jobIdsByName, job),
        rootJobId: getRequired(jobIdsByName, rootJob),
      }),
    ),
  );
}

/** Shares shifts evenly among the workers, and remembers them so that nobody is short of rest. */
export class RotaPlanner {
  private readonly bookingsByMemberId: Map<string, Interval[]>;

  constructor(private readonly agency: DemoAgency) {
    this.bookingsByMemberId = new Map(agency.workers.map(({ id }) => [id, []]));
  }

  planWeek(
    locationId: string,
    weekStart: PlainDate,
    staffedDayCount: number,
  ): StaffedShiftFields[] {
    return listStandardSlots(this.agency).map((slot, slotIndex) => {
      const interval = resolveLocalInterval(
        addDays(weekStart, slot.weekday - 1),
        slot,
        DEMO_TIME_ZONE,
      );
      if (slot.weekday > staffedDayCount) return { ...slot, ...interval };

      const hasVacancy =
        interval.start > this.agency.now &&
        slotIndex % VACANCY_INTERVAL === VACANCY_INTERVAL - 3;
      return {
        ...slot,
        ...interval,
        open: hasVacancy && slotIndex % 2 === 1 ? 'first_come' : 'no',
        memberIds: this.bookWorkers(
          locationId,
          slot.rootJobId,
          interval,
          slot.headcount - (hasVacancy ? 1 : 0),
        ),
      };
    });
  }

  private bookWorkers(
    locationId: string,
    rootJobId: string,
    interval: Interval,
    count: number,
  ): string[] {
    const withRest = {
      start: addMilliseconds(interval.start, -MIN_REST_MS),
      end: addMilliseconds(interval.end, MIN_REST_MS),
    };
    const chosenWorkers = this.agency.workers
      .filter(
        ({ jobIds, locationIds }) =>
          jobIds.includes(rootJobId) && locationIds.includes(locationId),
      )
      .map(({ id }) => ({
        id,
        bookings: getRequired(this.bookingsByMemberId, id),
      }))
      .filter(
        ({ bookings }) =>
          !bookings.some((booking) => hasOverlap(booking, withRest)),
      )
      .sort((first, second) => first.bookings.length - second.bookings.length)
      .slice(0, count);
    for (const { bookings } of chosenWorkers) bookings.push(interval);
    return chosenWorkers.map(({ id }) => id);
  }
}
