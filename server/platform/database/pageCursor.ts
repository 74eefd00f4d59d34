import type { z } from 'zod';
import { InvalidInputError } from '../errors';

export function encodeCursor(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export function decodeCursor<Value>(
  cursor: string,
  schema: z.ZodType<Value>,
): Value {
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new InvalidInputError({
      cursor: 'This page link is not valid. Reload the list.',
    });
  }
}
