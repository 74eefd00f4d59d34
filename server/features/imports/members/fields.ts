import {
  createTextSchema,
  emailSchema,
  nameSchema,
} from '@rotaloom/core/contract/fields';
import type { ExpiryKey } from '@rotaloom/core/contract/imports';
import { memberEndpoints } from '@rotaloom/core/contract/members';
import type { Role } from '@rotaloom/core/rules/permissions';
import type { PlainDate } from '@rotaloom/core/rules/time';
import { z } from 'zod';
import { DATE_MESSAGE, parseDate } from '../parsing/dates';
import {
  createKeywordSchema,
  identifierSchema,
  singleLineSchema,
  toTextCellSchema,
  type Field,
  type FieldSet,
} from '../parsing/field';
import { numberCellSchema } from '../parsing/numbers';

// As copied from a mail program or a link: "Ann Lee <ann@example.com>" or "mailto:ann@example.com".
const PASTED_ADDRESS = /^(?:[^<>@]*<([^<>]+)>|mailto:(.+))$/i;
const NO_DOCUMENT = /^(\p{Pd}|n\/?a|no|none|missing)$/iu;
const NO_EXPIRY = /^(yes|y|true|no expiry|never|indefinite)$/i;

export interface ComplianceTypeSummary {
  id: string;
  name: string;
  expiryRequired: boolean;
}

/** A compliance type as an import sees it. */
export interface ExpiryType extends ComplianceTypeSummary {
  /** The key of the field that holds its expiry date. */
  key: ExpiryKey;
  /** It is not stored yet, and the import adds it. */
  isNew: boolean;
}

const memberShape = memberEndpoints.invite.body.shape;
const nameCellSchema = singleLineSchema.pipe(nameSchema);
const emailCellSchema = z
  .string()
  .transform((text) => text.replace(PASTED_ADDRESS, '$1$2'))
  .pipe(emailSchema);
const listCellSchema = createTextSchema(30_000);

const roleCellSchema = createKeywordSchema<Role>(
  {
    worker: 'worker',
    employee: 'worker',
    staff: 'worker',
    // In Deputy and When I Work a supervisor has less access than a Manager has here.
    supervisor: 'worker',
    manager: 'manager',
    locationmanager: 'manager',
    admin: 'admin',
    administrator: 'admin',
    systemadministrator: 'admin',
    accountholder: 'admin',
  },
  'Use Worker, Manager or Admin, or match this column to Jobs',
);

export const MEMBER_FIELDS = {
  displayName: {
    label: 'Name',
    aliases: [
      'Full name',
      'Display name',
      'Employee name',
      'Staff name',
      'Worker name',
    ],
    schema: nameCellSchema,
  },
  firstName: {
    label: 'First name',
    aliases: ['Forename', 'Given name'],
    schema: nameCellSchema,
  },
  lastName: {
    label: 'Last name',
    aliases: ['Surname', 'Family name'],
    schema: nameCellSchema,
  },
  preferredName: {
    label: 'Preferred name',
    aliases: ['Known as'],
    schema: nameCellSchema,
  },
  email: {
    label: 'Email',
    aliases: ['Email address'],
    schema: emailCellSchema,
    isRequired: true,
  },
  phone: {
    label: 'Mobile',
    aliases: [
      'Mobile phone number',
      'Mobile number',
      'Mobile phone',
      'Phone',
      'Phone number',
      'Telephone',
      'Tel',
    ],
    schema: identifierSchema.pipe(toTextCellSchema(memberShape.phone)),
    type: 'identifier',
  },
  role: { label: 'Role', aliases: ['Access level'], schema: roleCellSchema },
  jobs: {
    label: 'Jobs',
    aliases: [
      'Job',
      'Positions',
      'Position',
      'Roles',
      'Default role',
      'Job role',
      'Job title',
      'Job codes',
      'Job code',
    ],
    schema: listCellSchema,
    type: 'list',
  },
  locations: {
    label: 'Locations',
    aliases: [
      'Location',
      'Main location',
      'Default location',
      'Other locations',
      'Schedules',
      'Schedule',
      'Sites',
      'Site',
    ],
    schema: listCellSchema,
    type: 'list',
  },
  payrollId: {
    label: 'Payroll ID',
    aliases: ['Payroll number', 'Payroll no', 'Employee ID', 'Employee number'],
    schema: identifierSchema.pipe(toTextCellSchema(memberShape.payrollId)),
    type: 'identifier',
  },
  maxWeeklyHours: {
    label: 'Maximum hours per week',
    aliases: [
      'Max hours per week',
      'Max weekly hours',
      'Maximum hours',
      'Max hours',
    ],
    schema: numberCellSchema.pipe(memberShape.maxWeeklyHours.unwrap().unwrap()),
  },
} satisfies FieldSet;

/** Null is a document that does not expire, and undefined is no document. */
type ExpiryField = Field<PlainDate | null | undefined>;

export type MemberFields = typeof MEMBER_FIELDS &
  Record<ExpiryKey, ExpiryField>;

export function toExpiryLabel(type: ComplianceTypeSummary): string {
  return `${type.name} expiry`;
}

function createExpiryField(type: ComplianceTypeSummary): ExpiryField {
  return {
    label: toExpiryLabel(type),
    aliases: [`${type.name} expiry date`, `${type.name} expires`, type.name],
    type: 'date',
    schema: z.string().transform((text, context) => {
      if (NO_DOCUMENT.test(text)) return undefined;
      if (NO_EXPIRY.test(text) && !type.expiryRequired) return null;
      const date = parseDate(text);
      if (!date) context.addIssue(DATE_MESSAGE);
      return date;
    }),
  };
}

export function createMemberFields(types: ExpiryType[]): MemberFields {
  const fields: MemberFields = { ...MEMBER_FIELDS };
  for (const type of types) fields[type.key] = createExpiryField(type);
  return fields;
}
