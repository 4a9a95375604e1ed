import { array, boolean, number, setLocale, string } from 'yup';
import type { ArraySchema, BooleanSchema, NumberSchema, StringSchema } from 'yup';

// Every message names its field and the cause, and never repeats what was typed.
setLocale({
  mixed: {
    required: '${path} is required.',
    defined: '${path} is required.',
    notNull: '${path} is required.',
    oneOf: '${path} must be one of: ${values}.',
    notType: ({ path, type }) => `${path} must be ${TYPE_WORDS[type] ?? type}.`,
  },
  string: {
    min: '${path} must be at least ${min} characters.',
    max: '${path} must be at most ${max} characters.',
    email: '${path} must be an email address, such as pat@example.org.',
  },
  number: {
    integer: '${path} must be a whole number.',
    min: '${path} must be at least ${min}.',
    max: '${path} must be at most ${max}.',
  },
  array: { min: '${path}: choose at least ${min}.', max: '${path}: at most ${max} are allowed.' },
});

const TYPE_WORDS: Record<string, string> = {
  string: 'text',
  number: 'a number',
  boolean: 'true or false',
  array: 'a list',
  object: 'an object',
};

/** An ISO 8601 time in UTC with milliseconds, so two of them compare as text. */
export type Instant = string;

/** yup's own `trim` and `lowercase` throw on a list or an object. */
function ifText(change: (text: string) => string): (value: unknown) => unknown {
  return (value) => (typeof value === 'string' ? change(value) : value);
}

export function optionalText(label: string, max: number): StringSchema<string | undefined> {
  return string()
    .label(label)
    .transform(ifText((text) => text.trim()))
    .max(max);
}

export function requiredText(label: string, max: number): StringSchema<string> {
  return optionalText(label, max).required();
}

export function recordId(label: string): StringSchema<string> {
  return string().label(label).max(64).required();
}

export function recordIds(label: string, max = 200): ArraySchema<string[], object> {
  return array(recordId(label))
    .label(label)
    .max(max)
    .transform((ids: unknown) => (Array.isArray(ids) ? [...new Set(ids)] : ids))
    .required();
}

export function oneOf<Value extends string>(label: string, values: readonly Value[]): StringSchema<Value> {
  return string<Value>().label(label).oneOf(values).required() as StringSchema<Value>;
}

export function wholeNumber(label: string, min: number, max: number): NumberSchema<number> {
  return number().label(label).integer().min(min).max(max).required();
}

export function flag(label: string): BooleanSchema<boolean> {
  return boolean().label(label).required();
}

export function emailAddress(label = 'Email'): StringSchema<string> {
  return requiredText(label, 254)
    .transform(ifText((text) => text.toLowerCase()))
    .email();
}

const ZONED_TIME = /^(2\d{3}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

function isZonedTime(value: string): boolean {
  const day = ZONED_TIME.exec(value)?.[1];
  // Date.parse rolls 30 February over into March, so the day has to survive a round trip.
  return !!day && !Number.isNaN(Date.parse(value)) && new Date(day).toISOString().startsWith(day);
}

export function instant(label: string): StringSchema<Instant> {
  return string()
    .label(label)
    .transform((value: unknown) =>
      typeof value === 'string' && isZonedTime(value) ? new Date(value).toISOString() : value,
    )
    .test('instant', '${path} must be a real date and time.', (value) => !value || isZonedTime(value))
    .required();
}
