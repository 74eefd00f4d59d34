import { groupByKey } from '@rotaloom/core/collections';
import { assignmentEndpoints } from '@rotaloom/core/contract/assignments';
import { rotaEndpoints } from '@rotaloom/core/contract/rotas';
import { templateEndpoints } from '@rotaloom/core/contract/templates';
import {
  addDays,
  getWeekStart,
  resolveLocalTime,
  type PlainDate,
} from '@rotaloom/core/rules/time';
import type { ScriptClient } from '../scriptClient';
import { DEMO_TIME_ZONE, type DemoAgency } from './context';
import { listStandardSlots, RotaPlanner } from './rotaPlan';

const ACCEPTED_WEEK_OFFSETS = [-2, -1, 0];

function getManagerClient(
  { manager, admin }: DemoAgency,
  locationId: string,
): ScriptClient {
  return manager.locationIds.includes(locationId)
    ? manager.client
    : admin.client;
}

async function draftRota(
  agency: DemoAgency,
  planner: RotaPlanner,
  locationId: string,
  weekStart: PlainDate,
  staffedDayCount: number,
): Promise<string> {
  const client = getManagerClient(agency, locationId);
  const shifts = planner.planWeek(locationId, weekStart, staffedDayCount);
  const { id } = await client.call(rotaEndpoints.create, {
    body: { locationId, weekStart },
  });
  await client.call(rotaEndpoints.addShifts, {
    params: { id },
    body: { shifts },
  });
  return id;
}

/** Each worker accepts their offers, except for the last `countPendingOffers(workerId, workerIndex)`. */
async function publishWeek(
  agency: DemoAgency,
  planner: RotaPlanner,
  weekStart: PlainDate,
  countPendingOffers: (workerId: string, workerIndex: number) => number,
): Promise<void> {
  const rotas = await Promise.all(
    [...agency.locationIdsByName.values()].map(async (locationId) => {
      const id = await draftRota(agency, planner, locationId, weekStart, 7);
      return getManagerClient(agency, locationId).call(rotaEndpoints.publish, {
        params: { id },
      });
    }),
  );
  const offers = rotas
    .flatMap((rota) => rota.shifts)
    .sort((first, second) => first.start.localeCompare(second.start))
    .flatMap((shift) => shift.assignments);
  const offersByMemberId = groupByKey(offers, (offer) => offer.memberId);

  await Promise.all(
    agency.workers.map(async (worker, workerIndex) => {
      const ownOffers = offersByMemberId.get(worker.id) ?? [];
      const acceptedCount = Math.max(
        1,
        ownOffers.length - countPendingOffers(worker.id, workerIndex),
      );
      for (const { id } of ownOffers.slice(0, acceptedCount))
        await worker.client.call(assignmentEndpoints.accept, {
          params: { id },
        });
    }),
  );
}

async function createTemplates(
  agency: DemoAgency,
  locationId: string,
): Promise<void> {
  const client = getManagerClient(agency, locationId);
  const slots = listStandardSlots(agency);
  const weekendSlots = slots
    .filter(({ weekday, headcount }) => weekday >= 6 && headcount > 1)
    .map((slot) => ({ ...slot, start: '10:00', end: '18:00' }));
  await client.call(templateEndpoints.create, {
    body: { locationId, name: 'Standard week', slots },
  });
  await client.call(templateEndpoints.create, {
    body: { locationId, name: 'Extra weekend cover', slots: weekendSlots },
  });
}

/** Two past weeks and this week, all accepted; next week, partly accepted; then a draft with only Monday staffed. */
export async function seedRotas(agency: DemoAgency): Promise<void> {
  const planner = new RotaPlanner(agency);
  const thisWeekStart = getWeekStart(agency.today);
  const locationIds = [...agency.locationIdsByName.values()];
  for (const locationId of locationIds)
    await createTemplates(agency, locationId);

  for (const weekOffset of ACCEPTED_WEEK_OFFSETS) {
    const weekStart = addDays(thisWeekStart, 7 * weekOffset);
    await agency.setTime(
      resolveLocalTime(addDays(weekStart, -10), '10:00', DEMO_TIME_ZONE),
    );
    await publishWeek(agency, planner, weekStart, () => 0);
  }

  await agency.setTime(
    resolveLocalTime(addDays(agency.today, -2), '15:00', DEMO_TIME_ZONE),
  );
  await publishWeek(
    agency,
    planner,
    addDays(thisWeekStart, 7),
    (workerId, workerIndex) =>
      workerId === agency.worker.id || workerIndex % 4 === 1 ? 2 : 0,
  );
  for (const locationId of locationIds)
    await draftRota(agency, planner, locationId, addDays(thisWeekStart, 14), 1);
}
