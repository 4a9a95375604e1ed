import { ValidationError, type AnyObjectSchema, type InferType } from 'yup';
import { invalid, Refusal } from '../platform/refusals';

const MAX_DEPTH = 8;
const MAX_LIST_LENGTH = 5000;
const MAX_FIELD_ERRORS = 20;

/** Refuses what no schema expects and yup or a database would choke on. */
export function assertPlain(value: unknown, path = 'request', depth = 0): void {
  if (typeof value === 'string' && value.includes('\0')) throw invalid(path, `${path} contains a null character.`);
  if (typeof value !== 'object' || value === null) return;
  if (depth >= MAX_DEPTH) throw invalid(path, `The request is nested more than ${MAX_DEPTH} levels deep.`);
  const keys = Object.keys(value);
  if (keys.length > MAX_LIST_LENGTH) throw invalid(path, `${path} has more than ${MAX_LIST_LENGTH} entries.`);
  for (const key of keys) {
    if (key in Object.prototype) throw invalid(path, `"${key}" is not allowed as a field name.`);
    assertPlain((value as Record<string, unknown>)[key], Array.isArray(value) ? path : key, depth + 1);
  }
}

/** Returns the input as its schema reads it, without unknown fields, or refuses it field by field. */
export function parse<Schema extends AnyObjectSchema>(schema: Schema, input: unknown): InferType<Schema> {
  const value = input ?? {};
  if (typeof value !== 'object' || Array.isArray(value)) throw invalid('request', 'The request must be a JSON object.');
  assertPlain(value);
  try {
    return schema.validateSync(value, { abortEarly: false, stripUnknown: true, disableStackTrace: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields: Record<string, string> = {};
    for (const { path, message } of error.inner.slice(0, MAX_FIELD_ERRORS)) fields[path || 'request'] ??= message;
    throw new Refusal(400, 'invalid', [...new Set(Object.values(fields))].join(' '), fields);
  }
}
