import {
  collapseWhitespace,
  normaliseText,
  truncateText,
} from './parsing/text';

type Scalar = string | number | null | undefined;

function toComparableText(value: Scalar): string {
  return collapseWhitespace(normaliseText(String(value ?? '')));
}

/** The fields of `imported` that differ from `stored`. An empty value, or a change of spacing, is no difference. */
export function pickDifferences<Fields extends Record<string, Scalar>>(
  stored: NoInfer<Record<keyof Fields, Scalar>>,
  imported: Fields,
): Partial<Fields> {
  const differences: Partial<Fields> = {};
  for (const key in imported) {
    const text = toComparableText(imported[key]);
    if (text !== '' && text !== toComparableText(stored[key]))
      differences[key] = imported[key];
  }
  return differences;
}

export function describeChange(
  label: string,
  before: Scalar,
  after: Scalar,
): string {
  const describeValue = (value: Scalar): string =>
    truncateText(toComparableText(value)) || 'none';
  return `${label}: ${describeValue(before)} → ${describeValue(after)}`;
}

export function describeDifferences<Key extends string>(
  fields: NoInfer<Record<Key, { label: string }>>,
  stored: NoInfer<Record<Key, Scalar>>,
  differences: Partial<Record<Key, Scalar>>,
): string[] {
  const descriptions: string[] = [];
  for (const key in differences)
    descriptions.push(
      describeChange(fields[key].label, stored[key], differences[key]),
    );
  return descriptions;
}
