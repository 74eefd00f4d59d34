import type { ParsedRow } from '../parsing/field';
import { toNameKey } from '../parsing/text';
import type { MemberFields } from './fields';

/** The name in a row. A first or last name alone is not complete, and must not replace a stored name. */
export function composeName({
  displayName,
  preferredName,
  firstName,
  lastName,
}: ParsedRow<MemberFields>['values']): {
  name: string | undefined;
  isComplete: boolean;
} {
  const givenName = preferredName ?? firstName;
  // Beside a last name, "Name" and Deputy's "Preferred Name" hold either the first name or the whole name.
  const leadingName = displayName ?? givenName;
  if (!leadingName || !lastName)
    return {
      name: leadingName ?? lastName,
      isComplete: displayName !== undefined,
    };
  if (displayName && givenName) return { name: displayName, isComplete: true };
  const includesLastName = toNameKey(leadingName).endsWith(
    ` ${toNameKey(lastName)}`,
  );
  return {
    name: includesLastName ? leadingName : `${leadingName} ${lastName}`,
    isComplete: true,
  };
}
