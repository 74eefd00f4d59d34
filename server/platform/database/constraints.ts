import pg from 'pg';

/** For turning a named database constraint into a clear error. */
export function isConstraintViolation(
  error: unknown,
  constraintName: string,
): boolean {
  return (
    error instanceof pg.DatabaseError && error.constraint === constraintName
  );
}
