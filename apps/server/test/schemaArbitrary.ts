import fc from 'fast-check';
import * as z from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const EDGE_STRINGS = [
  '',
  ' ',
  '\0',
  '\ud800',
  '\\u0000',
  "'; --",
  '{"}',
  '<b>',
  '🔑',
  'x'.repeat(3000),
  'e\u0301'.repeat(40),
];
const EDGE_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, Number.MIN_VALUE, Number.MAX_VALUE];
const EDGE_TIMESTAMPS = [
  '0000-01-01T00:00:00Z',
  '1970-01-01T00:00:00+23:59',
  '2029-02-30T00:00:00Z',
  '2029-12-31T12:00Z',
  '2029-12-31T23:59:59.9999999999+23:59',
  '2031-01-01T00:00:00-23:59',
  '9999-12-31T23:59:59-23:59',
];

function createStringArbitrary({ format }: JsonSchema): fc.Arbitrary<unknown> {
  switch (format) {
    case 'uuid':
      return fc.mixedCase(fc.uuid());
    case 'email':
      return fc.emailAddress();
    case 'base64':
      return fc.base64String();
    case 'date-time':
      return fc.oneof(
        fc.constantFrom(...EDGE_TIMESTAMPS),
        fc.date().map((date) => date.toJSON()),
      );
    default:
      return fc.oneof(fc.constantFrom(...EDGE_STRINGS), fc.string({ unit: 'binary' }));
  }
}

function createTypedArbitrary(schema: JsonSchema, validValue: unknown): fc.Arbitrary<unknown> {
  const validFields = Object(validValue);
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  if (schema.anyOf) {
    return fc.oneof(...schema.anyOf.map((option) => createTypedArbitrary(option, validValue)));
  }

  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, fieldSchema]) => [
        name,
        createFieldArbitrary(fieldSchema as JsonSchema, validFields[name]),
      ]);
      return fc.record<Record<string, unknown>>(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
      });
    }
    case 'array':
      return fc.array(createTypedArbitrary(schema.items as JsonSchema, validFields[0]), {
        maxLength: 2,
      });
    case 'string':
      return createStringArbitrary(schema);
    case 'number':
    case 'integer':
      return fc.oneof(fc.constantFrom(...EDGE_NUMBERS), fc.double(), fc.nat(2500));
    case 'boolean':
      return fc.boolean();
    default:
      return fc.jsonValue();
  }
}

/** Often keeps `validValue`, so that a request with one unusual field reaches the handler. */
function createFieldArbitrary(schema: JsonSchema, validValue: unknown) {
  return fc.oneof(
    { weight: validValue === undefined ? 0 : 20, arbitrary: fc.constant(validValue) },
    { weight: 10, arbitrary: createTypedArbitrary(schema, validValue) },
    { weight: 1, arbitrary: fc.jsonValue() },
  );
}

/** Generates values in the shape of `schema`, with fields that are valid, extreme or mistyped. */
export function createArbitrary(schema: z.ZodType, validValue: unknown) {
  return fc.oneof(
    {
      weight: 20,
      arbitrary: createTypedArbitrary(z.toJSONSchema(schema, { io: 'input' }), validValue),
    },
    { weight: 1, arbitrary: fc.jsonValue() },
  );
}
