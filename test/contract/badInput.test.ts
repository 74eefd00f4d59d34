import { encodeCursor } from '@rotaloom/server/platform/database/pageCursor';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import {
  buildSampleInput,
  endpoints,
  INPUT_PARTS,
  listFields,
} from './sampleRequests';
import { createScenario, fingerprintTables } from './scenario';

const server = await startTestServer();
const { agency, owner, ids } = await createScenario(server);

const BAD_VALUES = [
  ...[null, true, 0, -1, 0.5, 2 ** 31, 1e308, [], [null], {}],
  JSON.parse('['.repeat(500) + ']'.repeat(500)),
  ...[
    '',
    'x'.repeat(10_000),
    'a\0b',
    '%_\\',
    "'; --",
    'constructor',
    '1e999',
    '99999999.99',
  ],
  ...['2027-02-30', '0000-01-01', '1970-01-05', '2200-12-29', '24:00'],
  ...[
    '2027-01-12T25:61:00Z',
    '2027-01-12T09:00:00+99:99',
    '1970-01-01T00:00:00Z',
    '2200-12-31T23:59:59Z',
  ],
  ...[encodeCursor(null), encodeCursor({ sort0: 'a\0b', sort1: 1, sort2: [] })],
  ...fc.sample(fc.jsonValue({ maxDepth: 2 }), { seed: 20270108, numRuns: 4 }),
];

function listBadInputs(endpoint) {
  return listFields(endpoint).flatMap(({ path }) => {
    // Outside a JSON body every value travels as text.
    const isJson = path.startsWith('body.') && !endpoint.upload;
    const values = isJson
      ? [...BAD_VALUES, '\ud800']
      : BAD_VALUES.map(String).filter((text) => text.trim());
    return values.map((value) => ({
      description: `${path} = ${JSON.stringify(value).slice(0, 40)}`,
      input: buildSampleInput(endpoint, ids, { [path]: value }),
    }));
  });
}

function violatesSchema(endpoint, input) {
  return INPUT_PARTS.some(
    (part) => endpoint[part]?.safeParse(input[part]).success === false,
  );
}

async function listUnexpectedResponses(
  client,
  endpoint,
  cases,
  isExpectedStatus,
) {
  const unexpected = [];
  for (const { description, input } of cases) {
    const { status } = await client.sendToEndpoint(endpoint, input);
    if (!isExpectedStatus(status))
      unexpected.push(`${description} returned ${status}`);
  }
  return unexpected;
}

const endpointsWithFields = endpoints.filter(
  (endpoint) => listFields(endpoint).length > 0,
);

test.each(endpointsWithFields)(
  '$label rejects invalid values and writes nothing',
  async (endpoint) => {
    const cases = listBadInputs(endpoint).filter(({ input }) =>
      violatesSchema(endpoint, input),
    );
    const fingerprint = await fingerprintTables(server, agency.id);
    expect(
      await listUnexpectedResponses(agency.admin, endpoint, cases, (status) =>
        [400, 404].includes(status),
      ),
    ).toEqual([]);
    expect(await fingerprintTables(server, agency.id)).toEqual(fingerprint);
  },
);

// An upload fails on its sample file before its fields matter, so its own tests cover them.
test.each(endpointsWithFields.filter((endpoint) => !endpoint.upload))(
  '$label gives no server error for valid but extreme values',
  async (endpoint) => {
    const cases = listBadInputs(endpoint).filter(
      ({ input }) => !violatesSchema(endpoint, input),
    );
    for (const client of endpoint.access === 'member'
      ? [owner, agency.admin]
      : [agency.admin]) {
      expect(
        await listUnexpectedResponses(
          client,
          endpoint,
          cases,
          (status) => status < 500,
        ),
      ).toEqual([]);
    }
  },
);
