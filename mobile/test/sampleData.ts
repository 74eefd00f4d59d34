import type { Endpoint } from '@rotaloom/core/contract/endpoint';
import { addDays, getWeekStart } from '@rotaloom/core/rules/time';
import { z } from 'zod';
import { getToday } from '@/utils/format';
import { FakeApiClient } from './fakeApiClient';

export const SAMPLE_ID = '00000000-0000-4000-8000-0000000000aa';
export const SAMPLE_WEEK_START = getWeekStart(getToday('Europe/London'));
const SAMPLE_DATE = addDays(SAMPLE_WEEK_START, 6);

// Response schemas declare every date, id and amount as a plain string, so the field's name decides.
const STRINGS_BY_FIELD_NAME: [RegExp, string][] = [
  [/^id$|Ids?$/, SAMPLE_ID],
  [/timeZones?$/i, 'Europe/London'],
  [/^currency$/, 'GBP'],
  [/^weekStart$/, SAMPLE_WEEK_START],
  [/^(dates?|from|to|key)$|(On|Until|From)$/, SAMPLE_DATE],
  [/^start$|(Start|At)$/, `${SAMPLE_DATE}T09:00:00.000Z`],
  [/^end$|End$/, `${SAMPLE_DATE}T17:00:00.000Z`],
];
/** Valid both as an amount and as free text. */
const DEFAULT_STRING = '12.00';

function createValue(schema: z.core.$ZodType, fieldName: string): unknown {
  // A value in either field would form an endless chain.
  if (fieldName === 'nextCursor' || fieldName === 'parentId') return null;
  if (schema instanceof z.ZodNullable || schema instanceof z.ZodOptional)
    return createValue(schema.unwrap(), fieldName);
  if (schema instanceof z.ZodObject)
    return Object.fromEntries(
      Object.entries(schema.shape).map(([name, fieldSchema]) => [
        name,
        createValue(fieldSchema, name),
      ]),
    );
  if (schema instanceof z.ZodRecord) {
    const keys =
      schema.keyType instanceof z.ZodEnum ? schema.keyType.options : [];
    return Object.fromEntries(
      keys.map((key) => [key, createValue(schema.valueType, fieldName)]),
    );
  }
  if (schema instanceof z.ZodArray)
    return [createValue(schema.element, fieldName)];
  if (schema instanceof z.ZodUnion)
    return createValue(schema.options[0]!, fieldName);
  if (schema instanceof z.ZodLiteral) return schema.value;
  if (schema instanceof z.ZodEnum) return schema.options[0];
  if (schema instanceof z.ZodBoolean) return false;
  if (schema instanceof z.ZodNumber) return 1;
  const text =
    STRINGS_BY_FIELD_NAME.find(([pattern]) => pattern.test(fieldName))?.[1] ??
    DEFAULT_STRING;
  // In availability and templates, `start` and `end` are clock times instead of instants.
  return z.safeParse(schema, text).success ? text : text.slice(11, 16);
}

/** A response of `endpoint` in which every field is set and every list has one item. */
export function createSample<Schema extends z.ZodType>(endpoint: {
  response: Schema;
}): z.output<Schema> {
  return endpoint.response.parse(createValue(endpoint.response, ''));
}

/** Responds to every GET that has no stub, by default with a sample. */
export function createSampleApi(
  respond: (endpoint: { response: z.ZodType }) => unknown = createSample,
): FakeApiClient {
  return new FakeApiClient(({ method, response }: Endpoint) =>
    method === 'GET' && response ? () => respond({ response }) : undefined,
  );
}
