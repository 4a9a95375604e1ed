const RECORD_ID = /^[\da-f]{8}-[\da-f-]{27}$/;

/** What an audit entry's detail holds depends on its act, and so on which tests ran before. */
const FREE_FORM = { 'GET /audit': ['items[].detail', 'items[].names'], 'GET /openapi.json': [''] };

/** Gathers the fields of each object in an answer, by its path. A field counts as filled if it is in any item. */
function gather(value, path, skipped, objects = new Map()) {
  if (typeof value !== 'object' || value === null || skipped.includes(path)) return objects;
  if (Array.isArray(value)) {
    for (const item of value) gather(item, `${path}[]`, skipped, objects);
    return objects;
  }
  const filled = objects.get(path) ?? objects.set(path, new Map()).get(path);
  for (const [key, inner] of Object.entries(value)) {
    const name = RECORD_ID.test(key) ? '<id>' : key;
    const isEmpty = inner === null || (Array.isArray(inner) && inner.length === 0);
    filled.set(name, filled.get(name) || !isEmpty);
    gather(inner, path ? `${path}.${name}` : name, skipped, objects);
  }
  return objects;
}

/** One line for each kind of object. A field in brackets came null or empty. */
function describe(route, body) {
  if (Buffer.isBuffer(body)) return body.length > 0 ? 'a file' : 'nothing';
  const lines = [...gather(body, '', FREE_FORM[route] ?? [])].map(([path, filled]) => {
    const names = [...filled.keys()].sort().map((name) => (filled.get(name) ? name : `(${name})`));
    return [path, `${path && `${path}: `}${names.join(' ')}`];
  });
  const sorted = lines.sort(([a], [b]) => (a < b ? -1 : 1)).map(([, line]) => line);
  return sorted.join('\n    ') || 'no fields';
}

/** What a route gave its callers, with those who got the same fields together. */
export function fieldsGiven(route, bodyByCaller) {
  const callersOf = new Map();
  for (const [caller, body] of Object.entries(bodyByCaller)) {
    const fields = describe(route, body);
    callersOf.set(fields, [...(callersOf.get(fields) ?? []), caller]);
  }
  const groups = [...callersOf].map(([fields, callers]) => `  ${callers.join(', ')}\n    ${fields}\n`);
  return `${route}\n${groups.join('') || '  no caller\n'}`;
}
