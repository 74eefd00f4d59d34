import { multiplierSchema, nameSchema } from '@rotaloom/core/contract/fields';
import { jobEndpoints } from '@rotaloom/core/contract/jobs';
import type { PayUnit } from '@rotaloom/core/rules/jobTree';
import {
  createKeywordSchema,
  identifierSchema,
  singleLineSchema,
  type FieldSet,
} from '../parsing/field';
import { decimalCellSchema, moneyCellSchema } from '../parsing/numbers';

const payUnitCellSchema = createKeywordSchema<PayUnit>(
  {
    hour: 'hour',
    hourly: 'hour',
    perhour: 'hour',
    hr: 'hour',
    shift: 'shift',
    pershift: 'shift',
  },
  'Use hour or shift',
);

export const JOB_FIELDS = {
  code: {
    label: 'Code',
    aliases: ['Job code', 'Position code'],
    schema: identifierSchema.pipe(jobEndpoints.create.body.shape.code),
    isRequired: true,
    type: 'identifier',
  },
  name: {
    label: 'Name',
    aliases: [
      'Job name',
      'Job title',
      'Job',
      'Jobs',
      'Position',
      'Positions',
      'Role',
    ],
    schema: singleLineSchema.pipe(nameSchema),
    isRequired: true,
  },
  parent: {
    label: 'Parent',
    aliases: ['Parent code', 'Parent job', 'Parent name'],
    schema: singleLineSchema.pipe(nameSchema),
  },
  payRate: {
    label: 'Pay rate',
    aliases: ['Rate', 'Hourly rate'],
    schema: moneyCellSchema,
  },
  payUnit: {
    label: 'Pay unit',
    aliases: ['Unit', 'Per'],
    schema: payUnitCellSchema,
  },
  overtimeMultiplier: {
    label: 'Overtime multiplier',
    aliases: ['Overtime'],
    schema: decimalCellSchema.pipe(multiplierSchema),
  },
} satisfies FieldSet;
