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

/** The order of a list's items does not count. */
function isEquivalent(first: unknown, second: unknown): boolean {
  return first === second || toCanonicalText(first) === toCanonicalText(second);
}

export function listChangedFields<Value, Field extends keyof Value>(
  { before, after }: Revision<Value>,
  fields: readonly Field[],
): Field[] {
  return fields.filter((field) => !isEquivalent(before[field], after[field]));
}

export function hasChanged<Value>(
  revision: Revision<Value>,
  fields: readonly (keyof Value)[],
): boolean {
  return listChangedFields(revision, fields).length > 0;
}

/** The entries of `values` that differ from `baseline`. */
export function pickChangedValues<Values extends object>(
  baseline: object,
  values: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const field in values) {
    if (!isEquivalent(Reflect.get(baseline, field), values[field]))
      changes[field] = values[field];
  }
  return changes;
}
