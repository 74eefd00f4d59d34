import { expect, test } from 'vitest';
import { endpoints, INPUT_PARTS } from './sampleRequests';

const OVERSIZED_TEXTS = ['x', '1'].map((character) =>
  character.repeat(500_000),
);

/** Every field below `schema`, with a function that builds an input holding only that field. */
function listSchemaFields(schema, path = [], buildInput = (value) => value) {
  if (schema.anyOf)
    return schema.anyOf.flatMap((option) =>
      listSchemaFields(option, path, buildInput),
    );
  const field = { schema, path: path.join('.'), buildInput };
  if (schema.items)
    return [
      field,
      ...listSchemaFields(schema.items, [...path, 0], (value) =>
        buildInput([value]),
      ),
    ];
  if (!schema.properties) return [field];
  return Object.entries(schema.properties).flatMap(([name, property]) =>
    listSchemaFields(property, [...path, name], (value) =>
      buildInput({ [name]: value }),
    ),
  );
}

const fields = endpoints.flatMap((endpoint) =>
  INPUT_PARTS.filter((part) => endpoint[part]).flatMap((part) =>
    listSchemaFields(endpoint.inputSchema.properties[part]).map(
      ({ schema, path, buildInput }) => ({
        schema,
        label: `${endpoint.label} ${part}.${path}`,
        isRejected: (value) =>
          endpoint[part]
            .safeParse(buildInput(value))
            .error?.issues.some((issue) =>
              issue.path.join('.').startsWith(path),
            ),
      }),
    ),
  ),
);

test('every field rejects a text of 500,000 characters', () => {
  const unlimitedFields = fields.filter(
    ({ isRejected }) => !OVERSIZED_TEXTS.every(isRejected),
  );
  expect(unlimitedFields.map((field) => field.label)).toEqual([]);
});

test('every list has a maximum length', () => {
  const unlimitedLists = fields.filter(
    ({ schema }) => schema.items && !schema.maxItems,
  );
  expect(unlimitedLists.map((field) => field.label)).toEqual([]);
});
