import { nameSchema } from '@rotaloom/core/contract/fields';
import {
  breakMinutesSchema,
  headcountSchema,
  notesSchema,
} from '@rotaloom/core/contract/shifts';
import { dateCellSchema } from '../parsing/dates';
import { toTextCellSchema, type FieldSet } from '../parsing/field';
import { numberCellSchema } from '../parsing/numbers';
import { timeCellSchema } from '../parsing/times';

export const SHIFT_FIELDS = {
  location: {
    label: 'Location',
    aliases: ['Location name', 'Locations', 'Schedule', 'Schedules', 'Site'],
    schema: nameSchema,
    isRequired: true,
  },
  job: {
    label: 'Job',
    aliases: [
      'Job code',
      'Job name',
      'Jobs',
      'Position',
      'Positions',
      'Role',
      'Area',
    ],
    schema: nameSchema,
    isRequired: true,
  },
  date: {
    label: 'Date',
    aliases: ['Start date', 'Shift date', 'Shift start date'],
    schema: dateCellSchema,
    type: 'date',
  },
  start: {
    label: 'Start',
    aliases: ['Start time', 'Shift start time', 'Shift start', 'From'],
    schema: timeCellSchema,
    isRequired: true,
    type: 'date',
  },
  endDate: {
    label: 'End date',
    aliases: ['Shift end date'],
    schema: dateCellSchema,
    type: 'date',
  },
  end: {
    label: 'End',
    aliases: [
      'End time',
      'Shift end time',
      'Shift end',
      'Finish',
      'Finish time',
      'To',
    ],
    schema: timeCellSchema,
    isRequired: true,
    type: 'date',
  },
  headcount: {
    label: 'Places',
    aliases: ['Headcount', 'People needed', 'Staff needed'],
    schema: numberCellSchema.pipe(headcountSchema),
  },
  breakMinutes: {
    label: 'Break minutes',
    aliases: ['Unpaid break minutes', 'Break mins', 'Break'],
    schema: numberCellSchema.pipe(breakMinutesSchema),
  },
  notes: {
    label: 'Notes',
    aliases: ['Note', 'Shift notes', 'Comments', 'Comment'],
    schema: toTextCellSchema(notesSchema),
  },
} satisfies FieldSet;
