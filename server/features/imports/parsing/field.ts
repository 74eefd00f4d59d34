import { z } from 'zod';
import { collapseWhitespace, toKeyword } from './text';

export interface Field<Value = unknown> {
  /** The header in samples and exports, and the field's name on screen. */
  label: string;
  /** Other headers for the field. If a file has several, the earliest here wins. */
  aliases: string[];
  /** Parses a non-empty cell. */
  schema: z.ZodType<Value, string>;
  /** The column must exist, and every row must fill it. */
  isRequired?: boolean;
  /**
   * A `list` takes any number of columns, joined by line breaks. A `date` follows the
   * file's order of day and month. An `identifier` is digits that must stay text.
   */
  type?: 'list' | 'date' | 'identifier';
}

export type FieldSet = Record<string, Field>;

export interface ParsedRow<Fields extends FieldSet> {
  rowNumber: number;
  /** An absent column, an empty cell and an invalid cell are all undefined. */
  values: { [Key in keyof Fields]?: z.output<Fields[Key]['schema']> };
}

/** A schema that fails with `message` when `parse` returns null. */
export function createCellSchema<Value>(
  parse: (text: string) => Value | null,
  message: string,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (value !== null) return value;
    context.addIssue(message);
    return z.NEVER;
  });
}

/** The keys of `valuesByKeyword` are in the form that `toKeyword` returns. */
export function createKeywordSchema<Value>(
  valuesByKeyword: Record<string, Value>,
  message: string,
): z.ZodType<Value, string> {
  const values = new Map(Object.entries(valuesByKeyword));
  return createCellSchema(
    (text) => values.get(toKeyword(text)) ?? null,
    message,
  );
}

export const singleLineSchema = z.string().transform(collapseWhitespace);

export const identifierSchema = singleLineSchema.refine(
  (text) => !/^\d([.,]\d+)?E\+\d+$/i.test(text),
  'The spreadsheet has shortened this number. Format the column as text and enter it again',
);

/** The rules of a request field that `allowBlank` wraps, for a cell. */
export function toTextCellSchema(
  schema: z.ZodOptional<z.ZodType<string | null, string | null>>,
): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((text): string | null => text)
    .pipe(schema.unwrap());
}
