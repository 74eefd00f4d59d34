import { groupByKey, indexById } from '@rotaloom/core/collections';
import type { ReferenceType } from '@rotaloom/core/contract/imports';
import type { OrganisationContext } from '../../platform/actions/context';
import { quoteText, toNameKey, truncateText } from './parsing/text';

export interface NamedRecord {
  id: string;
  name: string;
  code?: string;
  archived: boolean;
}

const LIST_ITEM = /[^,;|\n]+/g;
const MAX_ITEMS_PER_NAME = 8;

/** Finds jobs or locations by the name or code in a cell. */
export class NameIndex<Item extends NamedRecord = NamedRecord> {
  readonly recordsById: ReadonlyMap<string, Item>;
  private readonly recordsByName: Map<string, Item[]>;
  private readonly recordsByCode: Map<string | undefined, Item[]>;

  constructor(records: readonly Item[]) {
    this.recordsById = indexById(records);
    this.recordsByName = groupByKey(records, ({ name }) => toNameKey(name));
    this.recordsByCode = groupByKey(
      records,
      ({ code }) => code && toNameKey(code),
    );
  }

  findByCode(code: string): Item | undefined {
    return this.recordsByCode.get(toNameKey(code))?.[0];
  }

  /** A code wins over a name. Among equal names, `preferredIds` win, and then records that are not archived. */
  findMatches(text: string, preferredIds: readonly string[] = []): Item[] {
    const key = toNameKey(text);
    const matches =
      this.recordsByCode.get(key) ?? this.recordsByName.get(key) ?? [];
    const preferredMatches = matches.filter(({ id }) =>
      preferredIds.includes(id),
    );
    if (preferredMatches.length > 0) return preferredMatches;
    const currentMatches = matches.filter(({ archived }) => !archived);
    return currentMatches.length > 0 ? currentMatches : matches;
  }

  /** The text that finds the record again: its name where that is enough, and otherwise its code. */
  findReference(id: string): string | undefined {
    const record = this.recordsById.get(id);
    if (!record) return undefined;
    const [match, ...otherMatches] = this.findMatches(record.name);
    return match === record && otherMatches.length === 0
      ? record.name
      : (record.code ?? record.name);
  }

  /** Splits a cell at commas, semicolons, bars and line breaks, except inside a known name. */
  splitList(text: string): string[] {
    const items = [...text.matchAll(LIST_ITEM)];
    const names: string[] = [];
    let consumedLength = 0;
    for (const [itemIndex, item] of items.entries()) {
      if (item.index < consumedLength) continue;
      const longerNames = items
        .slice(itemIndex + 1, itemIndex + MAX_ITEMS_PER_NAME)
        .map((lastItem) =>
          text.slice(item.index, lastItem.index + lastItem[0].length),
        );
      const name =
        longerNames.findLast(
          (candidate) => this.findMatches(candidate).length > 0,
        ) ?? item[0];
      consumedLength = item.index + name.length;
      if (name.trim() !== '') names.push(name.trim());
    }
    return names;
  }
}

export function describeAmbiguity(
  type: ReferenceType,
  name: string,
  matches: readonly NamedRecord[],
): string {
  const codes = matches.map(({ code }) => `“${code}”`).join(' or ');
  return `More than one ${type} is called ${quoteText(name)}. Write ${codes} instead. An export of ${type}s shows which is which.`;
}

export interface LocationRecord extends NamedRecord {
  addressText: string;
  /** The location's, or else the organisation's. */
  timeZone: string;
}

interface NameIndexes extends Record<ReferenceType, NameIndex> {
  location: NameIndex<LocationRecord>;
}

/** A location has no code of its own, so exports distinguish two of one name by part of the id. */
function toLocationCode({ id, name }: NamedRecord): string {
  return `${truncateText(name)} #${id.slice(-6)}`;
}

export async function loadNameIndexes({
  db,
  orgId,
  organisation,
}: OrganisationContext): Promise<NameIndexes> {
  const jobs = await db
    .selectFrom('jobs')
    .select(['id', 'name', 'code', 'archived'])
    .where('orgId', '=', orgId)
    .execute();
  const locations = await db
    .selectFrom('locations')
    .selectAll()
    .where('orgId', '=', orgId)
    .orderBy('name')
    .execute();
  return {
    job: new NameIndex(jobs),
    location: new NameIndex(
      locations.map((location) => ({
        ...location,
        code: toLocationCode(location),
        timeZone: location.timeZone ?? organisation.timeZone,
      })),
    ),
  };
}
