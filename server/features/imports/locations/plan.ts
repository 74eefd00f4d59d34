import { randomUUID } from 'node:crypto';
import type { NewLocation } from '@rotaloom/core/contract/locations';
import type { MemberContext } from '../../../platform/actions/context';
import { visitRows } from '../../../platform/visitRows';
import { createLocations, updateLocations } from '../../locations/actions';
import { HAS_SHIFTS } from '../../locations/timeZones';
import { describeDifferences, pickDifferences } from '../differences';
import { describeAmbiguity, loadNameIndexes } from '../nameIndex';
import { quoteText, toNameKey } from '../parsing/text';
import type { ImportPlan, PlanInput } from '../planner';
import { LOCATION_FIELDS } from './fields';

async function loadLocationIdsWithShifts({
  db,
  orgId,
}: MemberContext): Promise<Set<string>> {
  const locations = await db
    .selectFrom('locations')
    .select('id')
    .where('orgId', '=', orgId)
    .where(HAS_SHIFTS)
    .execute();
  return new Set(locations.map((location) => location.id));
}

export async function planLocationImport(
  context: MemberContext,
  { rows, report }: PlanInput<typeof LOCATION_FIELDS>,
): Promise<ImportPlan> {
  const indexes = await loadNameIndexes(context);
  const locationIdsWithShifts = await loadLocationIdsWithShifts(context);
  const created: (NewLocation & { id: string })[] = [];
  const updated: (Partial<NewLocation> & { id: string })[] = [];

  await visitRows(
    rows,
    ({ rowNumber, values: { name, addressText, timeZone } }) => {
      if (
        !name ||
        !report.registerUniqueKey(rowNumber, toNameKey(name), quoteText(name))
      )
        return;
      const [location, ...otherLocations] = indexes.location.findMatches(name);
      if (!location) {
        created.push({ id: randomUUID(), name, addressText, timeZone });
        report.addNewRecord(rowNumber, name, [[addressText], [timeZone]]);
        return;
      }
      if (otherLocations.length > 0)
        report.addProblem(
          rowNumber,
          describeAmbiguity('location', name, [location, ...otherLocations]),
        );
      if (location.archived)
        report.addWarning(
          rowNumber,
          `${location.name} is archived, and stays archived.`,
        );

      const differences = pickDifferences(location, { addressText, timeZone });
      if (differences.timeZone && locationIdsWithShifts.has(location.id))
        report.addProblem(
          rowNumber,
          `${location.name} has shifts, so its time zone must stay ${location.timeZone}.`,
        );
      const changes = describeDifferences(
        LOCATION_FIELDS,
        location,
        differences,
      );
      if (changes.length > 0) updated.push({ id: location.id, ...differences });
      report.addExistingRecord(rowNumber, location.name, changes);
    },
  );

  return {
    async applyChanges() {
      await updateLocations(context, updated);
      await createLocations(context, created);
    },
  };
}
