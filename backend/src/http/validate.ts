import { LRUCache } from 'lru-cache';
import { ValidationError, type AnyObjectSchema, type InferType } from 'yup';
import { invalid, Refusal } from '../platform/refusals';

const MAX_DEPTH = 8;
const MAX_LIST_LENGTH = 5000;
const MAX_VALUES = 10_000;
const MAX_FIELD_ERRORS = 20;
/** Finding every fault in a request with more values than this would hold up other people's. */
const FULLY_EXPLAINED_VALUES = 1000;

/** Refuses what no schema expects and yup or a database would choke on. Answers with the number of values. */
export function assertPlain(value: unknown, path = 'request', depth = 0): number {
  if (typeof value === 'string' && value.includes('\0')) throw invalid(path, `${path} contains a null character.`);
  if (typeof value !== 'object' || value === null) return 1;
  if (depth >= MAX_DEPTH) throw invalid(path, `The request is nested more than ${MAX_DEPTH} levels deep.`);
  const keys = Object.keys(value);
  if (keys.length > MAX_LIST_LENGTH) throw invalid(path, `${path} has more than ${MAX_LIST_LENGTH} entries.`);
  let count = 1;
  for (const key of keys) {
    if (key in Object.prototype) throw invalid(path, `"${key}" is not allowed as a field name.`);
    count += assertPlain((value as Record<string, unknown>)[key], Array.isArray(value) ? path : key, depth + 1);
    if (count > MAX_VALUES) throw invalid('request', `The request has more than ${MAX_VALUES} values.`);
  }
  return count;
}

/** Returns the input as its schema reads it, without unknown fields, or refuses it field by field. */
export function parse<Schema extends AnyObjectSchema>(schema: Schema, input: unknown): InferType<Schema> {
  const value = input ?? {};
  if (typeof value !== 'object' || Array.isArray(value)) throw invalid('request', 'The request must be a JSON object.');
  const abortEarly = assertPlain(value) > FULLY_EXPLAINED_VALUES;
  try {
    return schema.validateSync(value, { abortEarly, stripUnknown: true, disableStackTrace: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields: Record<string, string> = {};
    const faults = abortEarly ? [error] : error.inner.slice(0, MAX_FIELD_ERRORS);
    for (const { path, message } of faults) fields[path || 'request'] ??= message;
    throw new Refusal(400, 'invalid', [...new Set(Object.values(fields))].join(' '), fields);
  }
}

const KEPT_QUERY_CHARACTERS = 50_000;

/** Many people send the same query, and yup is slow, so its reading is kept. The schema must not depend on the time. */
export function queryParser(schema: AnyObjectSchema): (query: unknown) => object {
  const readings = new LRUCache<string, object, unknown>({
    maxSize: KEPT_QUERY_CHARACTERS,
    sizeCalculation: (_reading, text) => text.length,
    memoMethod: (_text, _stale, { context }) => Object.freeze(parse(schema, { ...(context as object) })),
  });
  return (query) => readings.memo(JSON.stringify(query), { context: query });
}
