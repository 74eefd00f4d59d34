import { randomUUID } from 'node:crypto';
import { removeDuplicates } from '@rotaloom/core/collections';
import { nameSchema } from '@rotaloom/core/contract/fields';
import {
  NEW_EXPIRY_KEY_PREFIX,
  toExpiryKey,
  type ColumnMapping,
  type ExpiryKey,
} from '@rotaloom/core/contract/imports';
import type { OrganisationContext } from '../../../platform/actions/context';
import { InvalidInputError } from '../../../platform/errors';
import { quoteText, toNameKey } from '../parsing/text';
import type { ExpiryType } from './fields';
import { loadComplianceTypes } from './queries';

function isNewExpiryKey(key: string | null): key is ExpiryKey {
  return key?.startsWith(NEW_EXPIRY_KEY_PREFIX) ?? false;
}

function parseTypeName(key: ExpiryKey): string {
  const text = key.slice(NEW_EXPIRY_KEY_PREFIX.length);
  const result = nameSchema.safeParse(text);
  if (result.success) return result.data;
  throw new InvalidInputError({
    mapping: `Compliance type ${quoteText(text)}: ${result.error.issues[0]?.message}`,
  });
}

/** The stored compliance types, then those that `mapping` adds. An added name that is taken means that type. */
export async function loadExpiryTypes(
  context: OrganisationContext,
  mapping: ColumnMapping = {},
): Promise<ExpiryType[]> {
  const storedTypes = await loadComplianceTypes(context);
  const types = storedTypes.map((type): ExpiryType => ({
    ...type,
    key: toExpiryKey(type),
    isNew: false,
  }));
  for (const key of removeDuplicates(
    Object.values(mapping).filter(isNewExpiryKey),
  )) {
    const name = parseTypeName(key);
    const type = types.find(
      (other) => toNameKey(other.name) === toNameKey(name),
    ) ?? { id: randomUUID(), name, expiryRequired: true, isNew: true };
    types.push({ ...type, key });
  }
  return types;
}
