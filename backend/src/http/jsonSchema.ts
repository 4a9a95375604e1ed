import type { SchemaDescription, SchemaInnerTypeDescription, SchemaObjectDescription } from 'yup';

export interface JsonSchema {
  properties?: Record<string, JsonSchema>;
  required?: string[];
  [keyword: string]: unknown;
}

const BOUNDS: Record<string, [string, string]> = {
  string: ['minLength', 'maxLength'],
  number: ['minimum', 'maximum'],
  array: ['minItems', 'maxItems'],
};

function keywordsOf(type: string, { name, params = {} }: SchemaDescription['tests'][number]): JsonSchema {
  const [least = '', most = ''] = BOUNDS[type] ?? [];
  if (name === 'min') return { [least]: params.min };
  if (name === 'max') return { [most]: params.max };
  if (name === 'length') return { [least]: params.length, [most]: params.length };
  if (name === 'email') return { format: 'email' };
  if (name === 'instant') return { format: 'date-time' };
  return {};
}

/** yup fills in a missing object with its fields' defaults, so that one is needed only if a field of it is. */
function isRequired(field: SchemaDescription): boolean {
  if (field.default === undefined) return !field.optional;
  if (field.type !== 'object' || field.default === null) return false;
  return Object.values((field as SchemaObjectDescription).fields).some((each) => isRequired(each as SchemaDescription));
}

/**
 * What a yup schema accepts, in the JSON Schema of OpenAPI 3.1. Rules that are written as code are left out, and so are
 * patterns, which apply only after the text has been tidied.
 */
export function jsonSchemaOf(described: SchemaDescription): JsonSchema {
  const { type, label, nullable, oneOf, tests } = described;
  const has = (test: string): boolean => tests.some(({ name }) => name === test);
  const jsonType = has('integer') ? 'integer' : type;
  const { innerType } = described as SchemaInnerTypeDescription;
  const fields = Object.entries((described as SchemaObjectDescription).fields ?? {}) as [string, SchemaDescription][];
  return {
    title: label,
    ...(type !== 'mixed' && { type: nullable ? [jsonType, 'null'] : jsonType }),
    ...(oneOf.length > 0 && { enum: [...new Set(nullable ? [...oneOf, null] : oneOf)] }),
    ...(type === 'string' && has('required') && { minLength: 1 }),
    ...Object.assign({}, ...tests.map((test) => keywordsOf(type, test))),
    ...(innerType && { items: jsonSchemaOf(innerType as SchemaDescription) }),
    ...(type === 'object'
      ? {
          properties: Object.fromEntries(fields.map(([name, field]) => [name, jsonSchemaOf(field)])),
          required: fields.filter(([, field]) => isRequired(field)).map(([name]) => name),
        }
      : { default: described.default }),
  };
}
