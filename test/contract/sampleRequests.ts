import type { Endpoint } from '@rotaloom/core/contract/endpoint';
import type { RawInput } from '@rotaloom/dev/scriptClient';
import { routes } from '@rotaloom/server/application';
import { z } from 'zod';
import { createPdfFile } from '../support/documents';

export const INPUT_PARTS = ['params', 'query', 'body'] as const;

export const endpoints = routes.map(({ endpoint }) => ({
  ...endpoint,
  label: `${endpoint.method} ${endpoint.path}`,
  inputSchema: getInputSchema(endpoint),
}));

type DescribedEndpoint = (typeof endpoints)[number];

/** The kind of record that each id field names, without its `Id` or `Ids` suffix. */
const RECORD_KINDS = {
  actor: 'members',
  assignment: 'assignments',
  client: 'clients',
  job: 'jobs',
  location: 'locations',
  member: 'members',
  parent: 'jobs',
  payroll: undefined,
  requiredComplianceType: 'compliance-types',
  rota: 'rotas',
  shift: 'shifts',
  template: 'templates',
  timesheet: 'timesheets',
  toMember: 'members',
  type: 'compliance-types',
};

const SAMPLE_VALUES = {
  currency: 'GBP',
  email: 'sample@example.test',
  from: '2026-12-28',
  multiplier: '1.5',
  rate: '12.00',
  timeZone: 'Europe/London',
  to: '2027-01-24',
  weekStart: '2027-01-11',
};

/** Fields that a refinement requires although the schema marks them optional. */
const CONDITIONALLY_REQUIRED_FIELDS = {
  'POST /documents/bulk': 'memberIds',
  'POST /uplifts': 'weekdays',
};

export interface Field {
  /** Such as `body.slots.jobId`. The one item of a list has the path of the list, with `[]`. */
  path: string;
  /** Set if the field holds an id. */
  recordKind?: string;
}

function unwrapSchema(schema) {
  return schema.anyOf ? unwrapSchema(schema.anyOf[0]) : schema;
}

function getInputSchema(endpoint: Endpoint) {
  const parts = INPUT_PARTS.filter((part) => endpoint[part]).map((part) => [
    part,
    endpoint[part],
  ]);
  return z.toJSONSchema(z.object(Object.fromEntries(parts)), {
    io: 'input',
    unrepresentable: 'any',
  });
}

/** Throws for an unknown id field, so that a new endpoint cannot escape these tests. */
function findRecordKind(endpoint: Endpoint, path: string): string | undefined {
  if (path === 'params.id') return /([\w-]+)\/:id/.exec(endpoint.path)[1];
  const prefix = /(\w+)(Id|Ids\[\])$/.exec(path)?.[1];
  if (prefix && !(prefix in RECORD_KINDS))
    throw new Error(
      `RECORD_KINDS has no entry for ${path} of ${endpoint.path}`,
    );
  return RECORD_KINDS[prefix];
}

function listPaths(wrappedSchema, path: string): string[] {
  const { items, properties = {} } = unwrapSchema(wrappedSchema);
  if (items) return [path, ...listPaths(items, `${path}[]`)];
  return [
    path,
    ...Object.entries(properties).flatMap(([name, schema]) =>
      listPaths(schema, `${path}.${name}`),
    ),
  ];
}

export function listFields(endpoint: DescribedEndpoint): Field[] {
  return Object.entries(endpoint.inputSchema.properties)
    .flatMap(([part, schema]) => listPaths(schema, part).slice(1))
    .map((path) => ({ path, recordKind: findRecordKind(endpoint, path) }));
}

export function listIdFields(endpoint: DescribedEndpoint): Field[] {
  return listFields(endpoint).filter((field) => field.recordKind);
}

function getSampleScalar(schema, name: string) {
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'boolean') return true;
  if (['integer', 'number'].includes(schema.type))
    return Math.max(schema.minimum ?? 1, 0);
  if (name === 'start' || name === 'end') {
    const clockTime = name === 'start' ? '09:00' : '17:00';
    return new RegExp(schema.pattern).test(clockTime)
      ? clockTime
      : `2027-01-12T${clockTime}:00Z`;
  }
  return SAMPLE_VALUES[name] ?? 'Sample';
}

/** A valid request with only the required fields, naming the records of `ids`. `overrides` sets fields by path. */
export function buildSampleInput(
  endpoint: DescribedEndpoint,
  ids: Record<string, string>,
  overrides: Record<string, unknown> = {},
): RawInput {
  function buildValue(wrappedSchema, path: string) {
    if (path in overrides) return overrides[path];
    const schema = unwrapSchema(wrappedSchema);
    if (schema.items) return [buildValue(schema.items, `${path}[]`)];
    if (schema.properties) return buildObject(schema, `${path}.`);
    const recordKind = findRecordKind(endpoint, path);
    if (recordKind && !ids[recordKind])
      throw new Error(`The scenario has no record of kind ${recordKind}`);
    return recordKind
      ? ids[recordKind]
      : getSampleScalar(schema, path.split('.').at(-1));
  }

  function buildObject({ properties, required = [] }, prefix: string) {
    const isOverridden = (name) =>
      Object.keys(overrides).some(
        (path) =>
          path.startsWith(prefix) &&
          path.slice(prefix.length).split(/[.[]/)[0] === name,
      );
    const names = Object.keys(properties).filter(
      (name) =>
        required.includes(name) ||
        name === CONDITIONALLY_REQUIRED_FIELDS[endpoint.label] ||
        isOverridden(name),
    );
    return Object.fromEntries(
      names.map((name) => [name, buildValue(properties[name], prefix + name)]),
    );
  }

  return {
    ...buildObject(endpoint.inputSchema, ''),
    file: endpoint.upload && createPdfFile(),
  };
}
