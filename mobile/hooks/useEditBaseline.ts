import { pickChangedValues } from '@rotaloom/core/changes';
import { useState } from 'react';

/**
 * Remembers `record` as a form first showed it, and returns a function that keeps only the
 * edited values. Saving just those overwrites nothing that a colleague changed meanwhile.
 */
export function useEditBaseline(
  record: object,
): <Values extends object>(values: Values) => Partial<Values> {
  const [baseline] = useState(record);
  return (values) => pickChangedValues(baseline, values);
}
