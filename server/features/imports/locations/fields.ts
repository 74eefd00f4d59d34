import { nameSchema, timeZoneSchema } from '@rotaloom/core/contract/fields';
import { locationEndpoints } from '@rotaloom/core/contract/locations';
import {
  singleLineSchema,
  toTextCellSchema,
  type FieldSet,
} from '../parsing/field';

/** Restores the capitals of "europe/london", but keeps a name that the runtime knows only as an alias. */
function restoreTimeZoneCase(name: string): string {
  const { timeZone } = new Intl.DateTimeFormat('en', {
    timeZone: name,
  }).resolvedOptions();
  return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
}

export const LOCATION_FIELDS = {
  name: {
    label: 'Name',
    aliases: [
      'Location name',
      'Location',
      'Locations',
      'Site name',
      'Site',
      'Schedule',
      'Schedules',
    ],
    schema: singleLineSchema.pipe(nameSchema),
    isRequired: true,
  },
  addressText: {
    label: 'Address',
    aliases: ['Address text', 'Full address', 'Location address'],
    schema: toTextCellSchema(locationEndpoints.create.body.shape.addressText),
  },
  timeZone: {
    label: 'Time zone',
    aliases: [],
    schema: timeZoneSchema.transform(restoreTimeZoneCase),
  },
} satisfies FieldSet;
