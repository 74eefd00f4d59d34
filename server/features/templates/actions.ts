import type { Template, TemplateSlot } from '@rotaloom/core/contract/templates';
import { getLocalClockTime, getWeekday } from '@rotaloom/core/rules/time';
import {
  BREAK_TOO_LONG_MESSAGE,
  fitsBreak,
} from '@rotaloom/core/rules/shiftTiming';
import { assertManagesLocations } from '../../platform/actions/authorisation';
import type { MemberContext } from '../../platform/actions/context';
import { lockRecord } from '../../platform/actions/records';
import { toJsonb } from '../../platform/database/bulk';
import { ConflictError, InvalidInputError } from '../../platform/errors';
import { getManagedRota } from '../booking/rotaSummaries';
import { loadShiftJobs } from '../shifts/validation';
import { getTemplate } from './queries';

interface TemplateFields {
  name: string;
  slots: TemplateSlot[];
}

async function validateSlots(
  context: MemberContext,
  slots: readonly TemplateSlot[],
): Promise<void> {
  await loadShiftJobs(context, slots);
  const invalidIndex = slots.findIndex((slot) => !fitsBreak(slot));
  if (invalidIndex >= 0)
    throw new InvalidInputError({
      [`slots.${invalidIndex}.breakMinutes`]: BREAK_TOO_LONG_MESSAGE,
    });
}

export async function createTemplate(
  context: MemberContext,
  { locationId, name, slots }: TemplateFields & { locationId: string },
): Promise<Template> {
  await assertManagesLocations(context, [locationId]);
  await validateSlots(context, slots);
  const { id } = await context.db
    .insertInto('templates')
    .values({ orgId: context.orgId, locationId, name, slots: toJsonb(slots) })
    .returning('id')
    .executeTakeFirstOrThrow();
  context.recordAudit({
    action: 'template.created',
    locationId,
    details: { name },
  });
  return getTemplate(context, id);
}

export async function createTemplateFromRota(
  context: MemberContext,
  rotaId: string,
  name: string,
): Promise<Template> {
  const { locationId, timeZone } = await getManagedRota(context, rotaId);
  const shifts = await context.db
    .selectFrom('shifts')
    .select(['date', 'start', 'end', 'jobId', 'headcount', 'breakMinutes'])
    .where('orgId', '=', context.orgId)
    .where('rotaId', '=', rotaId)
    .where('cancelled', '=', false)
    .orderBy('start')
    .execute();
  if (shifts.length === 0)
    throw new ConflictError('rota_empty', 'This week has no shifts to save.');

  const slots = shifts.map(({ date, start, end, ...fields }) => ({
    ...fields,
    weekday: getWeekday(date),
    start: getLocalClockTime(start, timeZone),
    end: getLocalClockTime(end, timeZone),
  }));
  return createTemplate(context, { locationId, name, slots });
}

export async function updateTemplate(
  context: MemberContext,
  templateId: string,
  changes: Partial<TemplateFields>,
): Promise<Template> {
  await lockRecord(context, 'templates', templateId);
  const template = await getTemplate(context, templateId);
  const { name = template.name, slots = template.slots } = changes;
  await validateSlots(context, slots);
  await context.db
    .updateTable('templates')
    .set({ name, slots: toJsonb(slots) })
    .where('orgId', '=', context.orgId)
    .where('id', '=', templateId)
    .execute();
  context.recordAudit({
    action: 'template.updated',
    locationId: template.locationId,
    details: { name },
  });
  return { ...template, name, slots };
}

export async function removeTemplate(
  context: MemberContext,
  templateId: string,
): Promise<Template> {
  await lockRecord(context, 'templates', templateId);
  const template = await getTemplate(context, templateId);
  await context.db
    .deleteFrom('templates')
    .where('orgId', '=', context.orgId)
    .where('id', '=', templateId)
    .execute();
  context.recordAudit({
    action: 'template.removed',
    locationId: template.locationId,
    details: { name: template.name },
  });
  return template;
}
