import type { Job } from '@rotaloom/core/contract/jobs';
import type { Location } from '@rotaloom/core/contract/locations';
import type { Member } from '@rotaloom/core/contract/members';
import { createMembership } from './renderScreen';

const { id: orgId } = createMembership();

export const ELM_HOUSE: Location = {
  id: '00000000-0000-4000-8000-000000000010',
  orgId,
  name: 'Elm House',
  addressText: '14 Elm Grove',
  timeZone: null,
  effectiveTimeZone: 'Europe/London',
  archived: false,
  clientId: null,
  clientName: null,
  activeWorkerCount: 28,
};

const CARE_ID = '00000000-0000-4000-8000-000000000020';

export const CARE: Job = {
  id: CARE_ID,
  orgId,
  parentId: null,
  name: 'Care',
  code: 'CARE',
  depth: 1,
  archived: false,
  requiredComplianceTypeIds: [],
  payRate: '12.60',
  payUnit: 'hour',
  upcomingRate: null,
  upcomingRateFrom: null,
  overtimeMultiplier: null,
  effectiveRate: '12.60',
  effectiveUnit: 'hour',
  rateSource: { id: CARE_ID, name: 'Care' },
};

export const SUPPORT_WORKER: Job = {
  ...CARE,
  id: '00000000-0000-4000-8000-000000000021',
  parentId: CARE_ID,
  name: 'Support Worker',
  code: 'SW',
  depth: 2,
  payRate: null,
  payUnit: null,
};

export const TOM: Member = {
  id: '00000000-0000-4000-8000-000000000030',
  orgId,
  userId: '00000000-0000-4000-8000-000000000031',
  email: 'tom@example.com',
  role: 'worker',
  status: 'active',
  displayName: 'Tom Whitfield',
  phone: null,
  payrollId: null,
  jobIds: [CARE.id],
  locationIds: [ELM_HOUSE.id],
  jobs: [CARE],
  locations: [ELM_HOUSE],
  maxWeeklyHours: null,
  optedOut: false,
  unavailable: [],
  complianceStatus: 'expiring',
  invitationSentAt: null,
  joinedAt: '2027-01-01T09:00:00.000Z',
  removedAt: null,
};
