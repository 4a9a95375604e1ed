import fc from 'fast-check';
import { jsonSchemaOf } from '../../src/http/jsonSchema';

const ODD_TEXT = [
  ' ',
  '\ud800',
  'a\udc00b',
  '%',
  '%ZZ',
  '_\\',
  "'; --",
  '__proto__',
  'constructor',
  'a\r\nBcc: x@example.org',
  '<b>{{name}}</b> $& $1',
  '=1+1',
  'İ'.repeat(20),
  'ﷺ'.repeat(20),
  '👨‍👩‍👧‍👦',
  '\u202e\u200b',
  '\u0301',
  '-1',
  '9'.repeat(20),
  'Europe/London',
  ...['0', '1\n2', '999999999\nx\nx', 'x\nx', '\n\n', '1\nx\nx'].map((key) => Buffer.from(key).toString('base64url')),
];
const ODD_TIMES = [
  '2000-01-01T00:00:00+23:59',
  '2999-12-31T23:59:59-23:59',
  '2027-03-28T01:30:00Z',
  '2027-02-30T10:00:00Z',
  '2027-13-45T10:00:00Z',
  '2027-06-01T24:00:00Z',
  '2027-06-01T10:00:00+99:99',
];
export const WRONG_VALUES = [
  null,
  '',
  '\0',
  0,
  -1,
  1e30,
  1.5,
  2 ** 31,
  true,
  [],
  {},
  [null],
  [[]],
  [{}],
  { toString: 1 },
  { length: 1 },
  'x'.repeat(4001),
];

const wrong = fc.oneof(fc.constantFrom(...WRONG_VALUES), fc.jsonValue({ maxDepth: 2 }));

/** Values that the schema allows, at its edges and with the scene's ids in the wrong places. */
function allowed(schema, ids) {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'date-time') return fc.constantFrom(...ODD_TIMES);
  if (schema.format === 'email') return fc.emailAddress();
  const { minimum = -(2 ** 53 - 1), maximum = 2 ** 53 - 1, maxLength = 400, maxItems = 3 } = schema;
  const odd = (inner) => mostlyAllowed(inner, ids);
  const makers = {
    boolean: fc.boolean,
    integer: () => fc.oneof(fc.constantFrom(minimum, maximum), fc.integer({ min: minimum, max: maximum })),
    string: () =>
      fc.oneof(
        fc.constantFrom(...ids),
        fc.constantFrom(...ODD_TEXT, 'é'.repeat(maxLength)),
        fc.constantFrom(...ODD_TEXT),
        fc.string({ unit: 'binary', minLength: 1, maxLength: Math.min(maxLength, 20) }),
      ),
    array: () => fc.array(odd(schema.items ?? {}), { maxLength: Math.min(maxItems, 4) }),
    object: () =>
      fc.record(Object.fromEntries(Object.entries(schema.properties).map(([name, field]) => [name, odd(field)])), {
        requiredKeys: schema.required,
        noNullPrototype: true,
      }),
  };
  return makers[[schema.type].flat()[0]]?.() ?? wrong;
}

const mostlyAllowed = (schema, ids) =>
  fc.oneof({ arbitrary: allowed(schema, ids), weight: 4 }, { arbitrary: wrong, weight: 1 });

/** A good value with one part of it changed, however deep, so that the rest still passes validation. */
function changed(schema, good, ids) {
  const anew = mostlyAllowed(schema, ids);
  if (Array.isArray(good) && good.length > 0 && schema.items) {
    return fc.oneof(
      anew,
      changed(schema.items, good[0], ids).map((first) => [first, ...good.slice(1)]),
      fc.constant([...good, ...good]),
    );
  }
  const fields = Object.entries(schema.properties ?? {});
  if (!good || fields.length === 0) return anew;
  return fc.oneof(
    ...fields.map(([name, field]) => changed(field, good[name], ids).map((value) => ({ ...good, [name]: value }))),
  );
}

const SEED = Number(process.env.FUZZ_SEED ?? 2027);

export function variationsOf(yupSchema, good, ids) {
  if (!yupSchema) return [];
  const schema = jsonSchemaOf(yupSchema.describe());
  const numRuns = 8 + 6 * Object.keys(schema.properties).length;
  const variation = fc.oneof(
    { arbitrary: changed(schema, good ?? {}, ids), weight: 6 },
    { arbitrary: mostlyAllowed(schema, ids), weight: 1 },
  );
  return fc.sample(variation, { seed: SEED, numRuns });
}

/** A good file with some of its bytes changed and its end cut off. */
export function damagedCopiesOf(bytes) {
  const position = fc.nat(bytes.length - 1);
  const damage = fc.tuple(
    fc.array(fc.tuple(position, fc.nat(255)), { maxLength: 4 }),
    fc.option(position, { freq: 2 }),
  );
  return fc.sample(damage, { seed: SEED, numRuns: 20 }).map(([changes, end]) => {
    const copy = Buffer.from(bytes);
    for (const [at, byte] of changes) copy[at] = byte;
    return copy.subarray(0, end ?? undefined);
  });
}
