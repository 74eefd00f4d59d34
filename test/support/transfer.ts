import {
  importEndpoints,
  type ImportKind,
  type ImportOptions,
  type ImportResult,
} from '@rotaloom/core/contract/imports';
import type { RawResponse, ScriptClient } from '@rotaloom/dev/scriptClient';
import Papa from 'papaparse';
import type { Agency } from './agency';

/** Lines of text, or a whole file. */
export type FileContent = string[] | string | Uint8Array;

type RequestOptions = ImportOptions & { dryRun?: boolean };

const FIRST_NAMES = [
  'Amara',
  'Łukasz',
  'Zoë',
  'Tom',
  'Priya',
  'Ștefan',
  'Grace',
  'Omar',
  'Niamh',
  'Kwame',
  'Ines',
];
const LAST_NAMES = [
  'Okafor',
  'Nowak',
  'O’Neill',
  'Hughes',
  'Patel',
  'Popescu',
  'Mensah',
  'Begum',
  'Silva',
  'Reid',
  'Walsh',
  'Clarke',
  'Lam',
];

export function toBuffer(content: FileContent): Buffer<ArrayBuffer> {
  return Buffer.from(Array.isArray(content) ? content.join('\n') : content);
}

function buildImportInput(
  content: FileContent,
  { dryRun, mapping, replacements, ...options }: RequestOptions,
) {
  return {
    query: { dryRun },
    body: {
      ...options,
      mapping: JSON.stringify(mapping),
      replacements: JSON.stringify(replacements),
    },
    file: new File([toBuffer(content)], 'upload'),
  };
}

/** Imports as the agency's Admin, and throws unless the response is 200. */
export function importFile(
  agency: Agency,
  kind: ImportKind,
  content: FileContent,
  options: RequestOptions = {},
): Promise<ImportResult> {
  return agency.admin.call(
    importEndpoints[kind],
    buildImportInput(content, options),
  );
}

export function sendImport(
  agency: Agency,
  kind: ImportKind,
  content: FileContent,
  options: RequestOptions = {},
): Promise<RawResponse> {
  return agency.admin.sendToEndpoint(
    importEndpoints[kind],
    buildImportInput(content, options),
  );
}

export async function downloadFile(
  client: ScriptClient,
  path: string,
): Promise<Buffer> {
  const { status, body } = await client.get(path);
  if (!Buffer.isBuffer(body))
    throw new Error(`GET ${path} returned ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** The rows of a CSV file, keyed by its header. */
export function parseCsv(content: Uint8Array): Record<string, string>[] {
  return Papa.parse<Record<string, string>>(new TextDecoder().decode(content), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

/** People as Deputy exports them, with a day-first expiry date for each compliance type. */
export function generatePeopleCsv(
  rowCount: number,
  names: {
    jobs: string[];
    locations: string[];
    complianceTypes: string[];
    domain?: string;
  },
): string {
  const { jobs, locations, complianceTypes, domain = 'example.test' } = names;
  const data = Array.from({ length: rowCount }, (_, index) => [
    FIRST_NAMES[index % FIRST_NAMES.length],
    LAST_NAMES[index % LAST_NAMES.length],
    `worker${index + 1}@${domain}`,
    `07700 9${String(index).padStart(5, '0')}`,
    jobs[index % jobs.length],
    locations[index % locations.length],
    String(index + 1).padStart(6, '0'),
    ...complianceTypes.map(() => `${(index % 12) + 1}/04/2060`),
  ]);
  const fields = [
    'First Name',
    'Last Name',
    'Email',
    'Mobile',
    'Positions',
    'Main Location',
    'Payroll ID',
    ...complianceTypes,
  ];
  return Papa.unparse({ fields, data });
}
