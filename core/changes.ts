/** A record before and after an edit. */
export interface Revision<Value> {
  before: Value;
  after: Value;
}

/** PATCH semantics: an undefined field leaves the current value. */
export function applyChanges<Value extends object>(
  current: Value,
  changes: Partial<NoInfer<Value>>,
): Value {
  const definedEntries = Object.entries(changes).filter(
    ([, value]) => value !== undefined,
  );
  return { ...current, ...Object.fromEntries(definedEntries) };
}

function toCanonicalText(value: unknown): string {
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  const parts = Array.isArray(value)
    ? value.map(toCanonicalText)
    : Object.entries(value).map(
        ([key, item]) => `${key}:${toCanonicalText(item)}`,
      );
  return `[${parts.sort().join()}]`;
}

/** The `fields` whose values differ. The order of a list's items does not count. */
export function listChangedFields<Value, Field extends keyof Value>(
  { before, after }: Revision<Value>,
  fields: readonly Field[],
): Field[] {
  return fields.filter(
    (field) =>
      before[field] !== after[field] &&
      toCanonicalText(before[field]) !== toCanonicalText(after[field]),
  );
}

export function hasChanged<Value>(
  revision: Revision<Value>,
  fields: readonly (keyof Value)[],
): boolean {
  return listChangedFields(revision, fields).length > 0;
}
