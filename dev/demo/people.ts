import { getRequired } from '@rotaloom/core/collections';
import { jobEndpoints, type NewJob } from '@rotaloom/core/contract/jobs';
import { locationEndpoints } from '@rotaloom/core/contract/locations';
import {
  memberEndpoints,
  type NewMember,
} from '@rotaloom/core/contract/members';
import { organisationEndpoints } from '@rotaloom/core/contract/organisations';
import type { ScriptClient } from '../scriptClient';
import {
  DEMO_LOGINS,
  DEMO_TIME_ZONE,
  type DemoAgency,
  type DemoContext,
  type DemoMember,
} from './context';
import { INVITED_NAMES, WORKER_NAMES } from './names';

const LOCATIONS = [
  { name: 'Elm House', addressText: '14 Elm Grove, Bristol BS6 6AH' },
  { name: 'Riverside Court', addressText: '2 Ferry Lane, Bristol BS1 6JL' },
  { name: 'St Anne’s Hospice', addressText: '88 Chapel Road, Bath BA2 3QT' },
  { name: 'Northgate Hospital', addressText: 'Northgate Way, Bath BA1 5AS' },
];

const JOBS: (NewJob & { parentName?: string })[] = [
  {
    name: 'Care',
    code: 'CARE',
    payRate: '12.60',
    payUnit: 'hour',
    overtimeMultiplier: '1.5',
  },
  { name: 'Care Assistant', code: 'CA', parentName: 'Care' },
  {
    name: 'Senior Carer',
    code: 'SC',
    parentName: 'Care Assistant',
    payRate: '13.90',
    payUnit: 'hour',
  },
  { name: 'Medication Lead', code: 'MED', parentName: 'Senior Carer' },
  {
    name: 'Support Worker',
    code: 'SW',
    parentName: 'Care',
    payRate: '12.85',
    payUnit: 'hour',
  },
  {
    name: 'Sleep-in Carer',
    code: 'SLEEP',
    parentName: 'Care',
    payRate: '68.00',
    payUnit: 'shift',
  },
  {
    name: 'Nursing',
    code: 'NURSE',
    payRate: '22.00',
    payUnit: 'hour',
    overtimeMultiplier: '1.25',
  },
  { name: 'Registered Nurse', code: 'RN', parentName: 'Nursing' },
  {
    name: 'Nurse in Charge',
    code: 'NIC',
    parentName: 'Registered Nurse',
    payRate: '26.50',
    payUnit: 'hour',
  },
  { name: 'Facilities', code: 'FAC' },
  {
    name: 'Cook',
    code: 'COOK',
    parentName: 'Facilities',
    payRate: '13.20',
    payUnit: 'hour',
  },
  {
    name: 'Housekeeper',
    code: 'HK',
    parentName: 'Facilities',
    payRate: '12.30',
    payUnit: 'hour',
  },
];

// Each pair of locations has its own team: 18 carers, 6 nurses and 4 in facilities.
const TEAM_SIZE = 28;

function getTeamJobName(teamIndex: number): string {
  if (teamIndex < 18) return 'Care';
  return teamIndex < 24 ? 'Nursing' : 'Facilities';
}

function toEmail(displayName: string): string {
  const asciiName = displayName
    .toLowerCase()
    .replace('ł', 'l')
    .normalize('NFD')
    .replace(/[^a-z ]/g, '');
  return `${asciiName.replaceAll(' ', '.')}@harbourcare.test`;
}

/** Ofcom reserves 07700 900000 to 900999 for fiction. */
function generatePhone(index: number): string {
  return `07700 900${100 + ((index * 137) % 900)}`;
}

async function seedStructure(
  admin: ScriptClient,
): Promise<Pick<DemoAgency, 'locationIdsByName' | 'jobIdsByName'>> {
  const locationIdsByName = new Map<string, string>();
  for (const body of LOCATIONS) {
    const { id } = await admin.call(locationEndpoints.create, { body });
    locationIdsByName.set(body.name, id);
  }
  const jobIdsByName = new Map<string, string>();
  for (const { parentName, ...job } of JOBS) {
    const parentId = parentName && getRequired(jobIdsByName, parentName);
    const { id } = await admin.call(jobEndpoints.create, {
      body: { ...job, parentId },
    });
    jobIdsByName.set(job.name, id);
  }
  return { locationIdsByName, jobIdsByName };
}

export async function seedPeople(context: DemoContext): Promise<DemoAgency> {
  const creator = await context.signIn(DEMO_LOGINS.admin);
  const {
    id: orgId,
    memberId,
    displayName,
  } = await creator.call(organisationEndpoints.create, {
    body: {
      name: 'Harbour Care',
      timeZone: DEMO_TIME_ZONE,
      currency: 'GBP',
      displayName: 'Helen Marsh',
    },
  });
  const client = await context.signIn(DEMO_LOGINS.admin, orgId);
  await client.call(organisationEndpoints.update, {
    body: { minimumWage: '12.21' },
  });
  const structure = await seedStructure(client);
  const locationIds = [...structure.locationIdsByName.values()];
  const bristolIds = locationIds.slice(0, 2);
  const bathIds = locationIds.slice(2);

  async function addMember(body: NewMember): Promise<DemoMember> {
    const member = await client.call(memberEndpoints.invite, { body });
    const memberClient = await context.signIn(body.email, orgId);
    await memberClient.call(organisationEndpoints.join, {
      params: { id: orgId },
    });
    return { ...member, client: memberClient };
  }

  function buildWorker(name: string, index: number): NewMember {
    return {
      role: 'worker',
      displayName: name,
      email: index === 0 ? DEMO_LOGINS.worker : toEmail(name),
      phone: generatePhone(index),
      payrollId: `HC${String(index + 101).padStart(4, '0')}`,
      jobIds: [
        getRequired(structure.jobIdsByName, getTeamJobName(index % TEAM_SIZE)),
      ],
      locationIds: index < TEAM_SIZE ? bristolIds : bathIds,
      optedOut: index % 5 === 1,
    };
  }

  const manager = await addMember({
    role: 'manager',
    displayName: 'Marcus Bell',
    email: DEMO_LOGINS.manager,
    phone: generatePhone(70),
    locationIds: bristolIds,
  });
  await addMember({
    role: 'manager',
    displayName: 'Dina Farouk',
    email: toEmail('Dina Farouk'),
    phone: generatePhone(71),
    locationIds: bathIds,
  });

  const workers: DemoMember[] = [];
  for (const [index, name] of WORKER_NAMES.entries())
    workers.push(await addMember(buildWorker(name, index)));
  for (const [index, name] of INVITED_NAMES.entries())
    await client.call(memberEndpoints.invite, {
      body: buildWorker(name, WORKER_NAMES.length + index),
    });

  const [worker] = workers;
  if (!worker) throw new Error('WORKER_NAMES is empty');
  const admin = {
    id: memberId,
    displayName,
    jobIds: [],
    locationIds: [],
    client,
  };
  return { ...context, ...structure, admin, manager, worker, workers };
}
