import { randomUUID } from 'node:crypto';
import { removeDuplicates } from '@rotaloom/core/collections';
import { nameSchema } from '@rotaloom/core/contract/fields';
import {
  NEW_RECORD_ID,
  type ReferenceType,
  type Replacement,
} from '@rotaloom/core/contract/imports';
import type { OrganisationContext } from '../../platform/actions/context';
import { NotFoundError } from '../../platform/errors';
import {
  describeAmbiguity,
  loadNameIndexes,
  type LocationRecord,
  type NamedRecord,
  type NameIndex,
} from './nameIndex';
import { collapseWhitespace, quoteText, toNameKey } from './parsing/text';
import type { ImportReport } from './report';

/** Turns the names in cells into records, and reports those that it cannot. */
class ReferenceResolver<Item extends NamedRecord> {
  private readonly replacementsByName = new Map<string, Item | null>();
  private readonly addedNameKeys = new Set<string>();
  private readonly newRecordsByName = new Map<string, Item>();

  constructor(
    private readonly type: ReferenceType,
    readonly index: NameIndex<Item>,
    private readonly report: ImportReport,
    replacements: Replacement[],
    private readonly buildRecord: (name: string) => Item,
  ) {
    for (const { name, id } of replacements.filter(
      (replacement) => replacement.type === type,
    )) {
      if (id === NEW_RECORD_ID) {
        this.addedNameKeys.add(toNameKey(name));
        continue;
      }
      const record = id === null ? null : index.recordsById.get(id);
      if (record === undefined) throw new NotFoundError(type);
      this.replacementsByName.set(toNameKey(name), record);
    }
  }

  /** The records that rows use and that are not saved yet. */
  listNewRecords(): Item[] {
    return [...this.newRecordsByName.values()];
  }

  private planNewRecord(rowNumber: number, name: string): Item | null {
    const result = nameSchema.safeParse(collapseWhitespace(name));
    if (!result.success) {
      this.report.addProblem(
        rowNumber,
        `The new ${this.type} ${quoteText(name)}: ${result.error.issues[0]?.message}.`,
      );
      return null;
    }
    const key = toNameKey(name);
    const record =
      this.newRecordsByName.get(key) ?? this.buildRecord(result.data);
    this.newRecordsByName.set(key, record);
    return record;
  }

  resolveName(rowNumber: number, name: string): Item | null {
    const replacement = this.replacementsByName.get(toNameKey(name));
    const [record, ...otherRecords] = replacement
      ? [replacement]
      : this.index.findMatches(name);
    if (!record && this.addedNameKeys.has(toNameKey(name)))
      return this.planNewRecord(rowNumber, name);
    if (!record) {
      this.report.addUnknownName(this.type, name);
      this.report.addProblem(
        rowNumber,
        `There is no ${this.type} called ${quoteText(name)}.`,
      );
      return null;
    }
    if (otherRecords.length > 0) {
      this.report.addProblem(
        rowNumber,
        describeAmbiguity(this.type, name, [record, ...otherRecords]),
      );
      return null;
    }
    return record;
  }

  /** A record in `currentIds` is kept even if it is archived or shares its name. */
  resolveList(
    rowNumber: number,
    text = '',
    currentIds: readonly string[] = [],
  ): Item[] {
    const records = this.index.splitList(text).flatMap((name) => {
      if (this.replacementsByName.get(toNameKey(name)) === null) return [];
      const matches = this.index.findMatches(name, currentIds);
      if (matches.some(({ id }) => currentIds.includes(id))) return matches;

      const record = this.resolveName(rowNumber, name);
      if (record?.archived)
        this.report.addProblem(
          rowNumber,
          `The ${this.type} ${quoteText(record.name)} is archived. Restore it first.`,
        );
      return record ? [record] : [];
    });
    return removeDuplicates(records);
  }
}

export interface Resolvers {
  job: ReferenceResolver<NamedRecord>;
  location: ReferenceResolver<LocationRecord>;
}

export async function loadResolvers(
  context: OrganisationContext,
  report: ImportReport,
  replacements: Replacement[] = [],
): Promise<Resolvers> {
  const indexes = await loadNameIndexes(context);
  const { timeZone } = context.organisation;
  const buildRecord = (name: string): NamedRecord => ({
    id: randomUUID(),
    name,
    archived: false,
  });
  return {
    job: new ReferenceResolver(
      'job',
      indexes.job,
      report,
      replacements,
      buildRecord,
    ),
    location: new ReferenceResolver(
      'location',
      indexes.location,
      report,
      replacements,
      (name) => ({ ...buildRecord(name), addressText: '', timeZone }),
    ),
  };
}
