import { requiresMembership } from '@rotaloom/core/contract/endpoint';
import { ScriptClient } from '@rotaloom/dev/scriptClient';
import { describe, expect, test } from 'vitest';
import { assignMember, acceptAssignment } from '../support/scheduling';
import { startTestServer } from '../support/testServer';
import { buildSampleInput, endpoints, listIdFields } from './sampleRequests';
import { createScenario, fingerprintTables } from './scenario';

const server = await startTestServer();
const { agency, owner, ids, locationScopedIds } = await createScenario(server);
const foreign = await createScenario(server);

const memberEndpoints = endpoints.filter((endpoint) =>
  requiresMembership(endpoint.access),
);

/** Each endpoint once for every id that it takes. */
const idFieldCases = endpoints.flatMap((endpoint) =>
  listIdFields(endpoint).map((field) => ({
    endpoint,
    field,
    label: `${endpoint.label} with ${field.path}`,
  })),
);

/** Each endpoint with its required fields, and then with each optional id as well. */
const requestCases = [
  ...memberEndpoints.map((endpoint) => ({ endpoint, label: endpoint.label })),
  ...idFieldCases,
];

function sendSample(
  client,
  { endpoint, field },
  sampleIds,
  fieldIds = sampleIds,
) {
  const overrides = field ? { [field.path]: fieldIds[field.recordKind] } : {};
  return client.sendToEndpoint(
    endpoint,
    buildSampleInput(endpoint, sampleIds, overrides),
  );
}

function findLeakedValues({ body }, hiddenValues) {
  const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
  return hiddenValues.filter((value) => text.includes(value));
}

test('the table of permissions changes only on purpose', async () => {
  const lines = endpoints.map(
    ({ access, method, path }) => `${access.padEnd(8)}${path} ${method}\n`,
  );
  await expect(lines.sort().join('')).toMatchFileSnapshot('permissions.txt');
});

describe('no session', () => {
  const anonymous = new ScriptClient(server.url, { organisationId: agency.id });

  test.each(endpoints.filter((endpoint) => endpoint.access !== 'public'))(
    '$label gives 401',
    async (endpoint) => {
      expect((await sendSample(anonymous, { endpoint }, ids)).status).toBe(401);
    },
  );
});

describe("another organisation's Admin", () => {
  const nonMember = new ScriptClient(server.url, {
    ...foreign.agency.admin.credentials,
    organisationId: agency.id,
  });

  test.each(memberEndpoints)('$label gives 404', async (endpoint) => {
    expect((await sendSample(nonMember, { endpoint }, ids)).status).toBe(404);
  });
});

describe('a role that is too low', async () => {
  const manager = await agency.addMember({ role: 'manager' });

  test.each(memberEndpoints.filter((endpoint) => endpoint.access !== 'member'))(
    '$label gives a worker 403',
    async (endpoint) => {
      expect((await sendSample(owner, { endpoint }, ids)).status).toBe(403);
    },
  );

  test.each(memberEndpoints.filter((endpoint) => endpoint.access === 'admin'))(
    '$label gives a Manager 403',
    async (endpoint) => {
      expect((await sendSample(manager, { endpoint }, ids)).status).toBe(403);
    },
  );
});

describe("another organisation's id", () => {
  const isFilter = ({ field }) => field.path.startsWith('query.');

  test.each(idFieldCases.filter((testCase) => !isFilter(testCase)))(
    '$label gives 404',
    async (testCase) => {
      // Some endpoints serve only the record's owner and others only managers, so both try.
      const responses = [
        await sendSample(agency.admin, testCase, ids, foreign.ids),
        await sendSample(owner, testCase, ids, foreign.ids),
      ];
      const statuses = responses
        .map((response) => response.status)
        .filter((status) => status !== 403);
      expect(new Set(statuses)).toEqual(new Set([404]));
    },
  );

  test.each(idFieldCases.filter(isFilter))(
    '$label reveals nothing',
    async (testCase) => {
      const response = await sendSample(
        agency.admin,
        testCase,
        ids,
        foreign.ids,
      );
      expect([200, 404]).toContain(response.status);
      expect(
        findLeakedValues(response, [
          ...Object.values(foreign.ids),
          foreign.owner.email,
        ]),
      ).toEqual([]);
    },
  );
});

describe('a Manager of another location', async () => {
  const { body: otherLocation } = await agency.admin.post('/locations', {
    name: 'Quayside',
  });
  const manager = await agency.addMember({
    role: 'manager',
    locationIds: [otherLocation.id],
  });
  const protectedIds = Object.values(locationScopedIds);

  test.each(requestCases)(
    '$label neither reads nor changes its records',
    async (testCase) => {
      const fingerprint = await fingerprintTables(
        server,
        agency.id,
        protectedIds,
      );
      const response = await sendSample(manager, testCase, ids);
      expect(response.status).toBeLessThan(500);
      expect(
        findLeakedValues(response, [
          ...protectedIds,
          owner.displayName,
          owner.email,
        ]),
      ).toEqual([]);
      expect(await fingerprintTables(server, agency.id, protectedIds)).toEqual(
        fingerprint,
      );
    },
  );

  const scopedCases = idFieldCases.filter(
    ({ field }) =>
      field.recordKind in locationScopedIds && !field.path.startsWith('query.'),
  );

  test.each(scopedCases)('$label is denied', async (testCase) => {
    const { status, body } = await sendSample(manager, testCase, ids);
    // A Manager who claims a shift acts as a worker, so the rules for claims reject it.
    expect([403, 404, 'shift_not_open']).toContain(
      status === 409 ? body.code : status,
    );
  });
});

describe('a colleague on the same shifts', async () => {
  const scenario = await createScenario(server);
  const colleague = await scenario.agency.addMember();
  await acceptAssignment(
    colleague,
    await assignMember(scenario.agency, { id: scenario.ids.shifts }, colleague),
  );
  await assignMember(scenario.agency, scenario.draftShift, colleague);
  const { members, assignments, documents, timesheets } = scenario.ids;
  const fingerprintOwnerRows = () =>
    fingerprintTables(server, scenario.agency.id, [
      members,
      assignments,
      documents,
      timesheets,
    ]);

  test.each(
    requestCases.filter(({ endpoint }) => endpoint.access === 'member'),
  )(
    "$label neither reads nor changes the owner's private records",
    async (testCase) => {
      const fingerprint = await fingerprintOwnerRows();
      const response = await sendSample(colleague, testCase, scenario.ids);
      expect(response.status).toBeLessThan(500);
      expect(
        findLeakedValues(response, scenario.valuesHiddenFromColleagues),
      ).toEqual([]);
      expect(await fingerprintOwnerRows()).toEqual(fingerprint);
    },
  );
});
