import type { AutoFillDetail } from '@rotaloom/core/contract/autoFills';
import type {
  CoverShift,
  FlaggedAssignment,
} from '@rotaloom/core/contract/cover';
import type { TimeOff } from '@rotaloom/core/contract/timeOff';
import type { LocationWeek } from '@rotaloom/core/contract/weekOverview';
import { TOM } from './peopleFixtures';
import { buildShift } from './shiftFixtures';

const { orgId, id: memberId, displayName } = TOM;
const createdAt = '2027-01-04T09:00:00.000Z';

export const OVERDUE_OFFER: FlaggedAssignment = {
  id: 'offer',
  memberId,
  displayName,
  phone: null,
  issue: 'overdue',
  reason: null,
  missingTypeNames: [],
  unqualifiedReason: null,
  nudgedAt: null,
};

export const HOLIDAY: TimeOff = {
  id: 'holiday',
  orgId,
  memberId,
  displayName,
  kind: 'holiday',
  status: 'pending',
  from: '2027-01-12',
  to: '2027-01-14',
  note: null,
  reason: null,
  createdAt,
};

export const PREVIEW_SHIFT = { ...buildShift(), shiftId: 'shift' };

export const READY_RUN: AutoFillDetail = {
  id: 'run',
  orgId,
  weekStart: '2027-01-11',
  locationIds: ['Elm'],
  status: 'ready',
  progress: 1,
  appliedCount: 0,
  draftCount: 0,
  createdAt,
  totals: {
    headcount: 10,
    assignedCount: 4,
    proposalCount: 5,
    unfilledCount: 1,
    requiredMinutes: 4800,
    assignedMinutes: 1920,
    proposedMinutes: 2400,
    overtimeMinutes: 0,
    overtimeCost: '0.00',
    cost: '480.00',
  },
};

export function buildCoverShift(fields: Partial<CoverShift> = {}): CoverShift {
  return {
    ...buildShift(),
    open: 'no',
    weekStart: '2027-01-11',
    rotaStatus: 'published',
    vacancyCount: 1,
    flaggedAssignments: [],
    ...fields,
  };
}

/** A draft with 6 vacancies. `name` is also its location's id. */
export function buildLocationWeek(name: string): LocationWeek {
  return {
    locationId: name,
    locationName: name,
    status: 'draft',
    headcount: 10,
    draftCount: 4,
    offeredCount: 0,
    acceptedCount: 0,
    upcomingVacancyCount: 6,
    hasPreviousShifts: true,
  };
}
