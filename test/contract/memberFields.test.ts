import { expect, test } from 'vitest';
import { createAgency, generateEmail } from '../support/agency';
import { startTestServer } from '../support/testServer';
import { endpoints, listFields } from './sampleRequests';

const server = await startTestServer();
const agency = await createAgency(server);

const updateEndpoint = endpoints.find(
  ({ label }) => label === 'PATCH /members/:id',
);
const fieldNames = listFields(updateEndpoint).flatMap(
  ({ path }) => /^body\.(\w+)$/.exec(path)?.[1] ?? [],
);

/** For every field, a value that differs from a new member's. */
function createChanges() {
  return {
    email: generateEmail(),
    role: 'admin',
    displayName: 'New Name',
    phone: '07700 900123',
    payrollId: generateEmail().slice(7, 15),
    jobIds: [],
    locationIds: [],
    maxWeeklyHours: 20,
    optedOut: true,
    unavailable: [{ weekday: 1, start: '09:00', end: '12:00' }],
  };
}

/** Tries each field on a new pair of caller and subject. */
async function listEditableFields(createPair) {
  const editableFields = [];
  for (const name of fieldNames) {
    const [caller, subject] = await createPair();
    const { status } = await caller.patch(`/members/${subject.id}`, {
      [name]: createChanges()[name],
    });
    expect([200, 403]).toContain(status);
    if (status === 200) editableFields.push(name);
  }
  return editableFields.sort();
}

test('every field of the contract has a changed value to try', () => {
  expect(Object.keys(createChanges()).sort()).toEqual([...fieldNames].sort());
});

test.each(['worker', 'manager'])(
  'a %s edits only their own name, phone and availability',
  async (role) => {
    const createPair = async () =>
      Array(2).fill(await agency.addMember({ role }));
    expect(await listEditableFields(createPair)).toEqual([
      'displayName',
      'phone',
      'unavailable',
    ]);
  },
);

test("a Manager edits everything but a worker's role and e-mail address", async () => {
  const manager = await agency.addMember({ role: 'manager' });
  const editableFields = await listEditableFields(async () => [
    manager,
    await agency.addMember(),
  ]);
  expect(
    fieldNames.filter((name) => !editableFields.includes(name)).sort(),
  ).toEqual(['email', 'role']);
});

test.each([
  ['manager', 'manager'],
  ['manager', 'admin'],
  ['worker', 'worker'],
])('a %s edits no field of another %s', async (callerRole, subjectRole) => {
  const pair = [
    await agency.addMember({ role: callerRole }),
    await agency.addMember({ role: subjectRole }),
  ];
  expect(await listEditableFields(() => pair)).toEqual([]);
});
