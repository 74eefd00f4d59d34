import { getRequired } from './collections';

/** The cache is unbounded, so unless the inputs are few, keep the result no longer than one request. */
export function memoize<Inputs extends unknown[], Result>(
  compute: (...inputs: Inputs) => Result,
  getKey: (...inputs: Inputs) => string = (...inputs) => JSON.stringify(inputs),
): (...inputs: Inputs) => Result {
  const results = new Map<string, Result>();
  return (...inputs) => {
    const key = getKey(...inputs);
    if (!results.has(key)) results.set(key, compute(...inputs));
    return getRequired(results, key);
  };
}
