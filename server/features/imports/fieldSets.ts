import { JOB_FIELDS } from './jobs/fields';
import { LOCATION_FIELDS } from './locations/fields';
import {
  createMemberFields,
  type ExpiryType,
  type MemberFields,
} from './members/fields';
import { SHIFT_FIELDS } from './shifts/fields';

export interface FieldSets {
  members: MemberFields;
  locations: typeof LOCATION_FIELDS;
  jobs: typeof JOB_FIELDS;
  shifts: typeof SHIFT_FIELDS;
}

export function createFieldSets(complianceTypes: ExpiryType[]): FieldSets {
  return {
    members: createMemberFields(complianceTypes),
    locations: LOCATION_FIELDS,
    jobs: JOB_FIELDS,
    shifts: SHIFT_FIELDS,
  };
}
