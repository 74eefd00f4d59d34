import type { ImportKind } from '@rotaloom/core/contract/imports';
import type { Destination } from '@/app/navigation/routes';
import { formatNumber } from '@/utils/format';

interface KindDetails {
  label: string;
  singular: string;
  requiredColumns: string;
  optionalColumns: string;
  matchRule: string;
  /** Where the imported records show. */
  result: { label: string; destination: Destination };
}

export const KIND_DETAILS: Record<ImportKind, KindDetails> = {
  locations: {
    label: 'Locations',
    singular: 'location',
    requiredColumns: 'a name',
    optionalColumns: 'address and time zone',
    matchRule: 'A name you already have updates that location',
    result: { label: 'See locations', destination: { name: 'Locations' } },
  },
  jobs: {
    label: 'Jobs',
    singular: 'job',
    requiredColumns: 'a code and a name',
    optionalColumns: 'parent job, pay rate, pay unit and overtime multiplier',
    matchRule: 'A code you already have updates that job',
    result: { label: 'See jobs', destination: { name: 'Jobs' } },
  },
  members: {
    label: 'People',
    singular: 'person',
    requiredColumns: 'an e-mail address',
    optionalColumns:
      'name, mobile, role, jobs, locations, payroll ID, maximum hours, and an expiry date for each compliance type',
    matchRule: 'An address you already have updates that person',
    result: { label: 'See people', destination: { name: 'People' } },
  },
  shifts: {
    label: 'Shifts',
    singular: 'shift',
    requiredColumns: 'a location, job, date, start and end',
    optionalColumns: 'places, break minutes and notes',
    matchRule: 'A shift you already have is updated, not added twice',
    result: { label: 'Open the rota', destination: { name: 'Rota' } },
  },
};

/** "1 person", "1,500 people" */
export function describeRecordCount(kind: ImportKind, count: number): string {
  const { label, singular } = KIND_DETAILS[kind];
  return `${formatNumber(count)} ${count === 1 ? singular : label.toLowerCase()}`;
}
