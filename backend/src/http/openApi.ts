import { RETRY_KEY_HEADER } from '@academy/contract/http';
import { RELEASE } from '../platform/paths';
import { jsonSchemaOf, type JsonSchema } from './jsonSchema';
import type { Route } from './route';

const TEXT = { type: 'string' };

const CALLERS: Record<Route['admits'], string> = {
  anyone: 'Needs no sign-in.',
  signedIn: 'For anyone signed in, even if they have yet to set up two-step sign-in.',
  members: 'For members. A record that the caller may not see answers 404.',
  staff: 'For coaches and admins.',
  admins: 'For admins.',
};

const FILE = { file: { type: 'string', contentMediaType: 'application/octet-stream' } };
const ROSTER = { ...FILE, choices: { type: 'string', contentMediaType: 'application/json' } };
/** An upload is read as a stream, so its route has no schema. */
const UPLOADS: Record<string, JsonSchema['properties']> = {
  'POST /images': FILE,
  'POST /roster/preview': ROSTER,
  'POST /roster/import': ROSTER,
};

const REFUSAL = {
  type: 'object',
  required: ['code', 'message'],
  properties: { code: TEXT, message: TEXT, fields: { type: 'object', additionalProperties: TEXT } },
};

function parametersOf({ method, path, query, admits, ownTransaction }: Route): object[] {
  const { properties = {}, required = [] } = query ? jsonSchemaOf(query.describe()) : {};
  const takesRetryKey = method !== 'GET' && admits !== 'anyone' && !ownTransaction;
  return [
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({ name, in: 'path', required: true, schema: TEXT })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
    ...(takesRetryKey ? [{ $ref: '#/components/parameters/RetryKey' }] : []),
  ];
}

function requestBodyOf({ method, path, body }: Route): object | undefined {
  const properties = UPLOADS[`${method} ${path}`];
  const schema = properties
    ? { type: 'object', properties, required: ['file'] }
    : body && jsonSchemaOf(body.describe());
  const mediaType = properties ? 'multipart/form-data' : 'application/json';
  return schema && { required: Boolean(schema.required?.length), content: { [mediaType]: { schema } } };
}

function operationOf(route: Route): object {
  return {
    tags: [route.path.split('/')[1]],
    summary: route.summary,
    description: CALLERS[route.admits],
    security: route.admits === 'anyone' ? [] : [{ accessToken: [] }],
    parameters: parametersOf(route),
    requestBody: requestBodyOf(route),
    responses: {
      [route.status ?? '2XX']: { description: 'Done.' },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function describeApi(routes: Route[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = operationOf(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Football Academy Family', version: RELEASE },
    servers: [{ url: '/api' }],
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      parameters: {
        RetryKey: {
          name: RETRY_KEY_HEADER,
          in: 'header',
          description: 'A write that is sent again with the same key and body within a day takes effect once.',
          schema: TEXT,
        },
      },
      responses: {
        Refusal: { description: 'Refused or failed.', content: { 'application/json': { schema: REFUSAL } } },
      },
    },
  };
}
