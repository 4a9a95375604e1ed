import Fastify from 'fastify';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { routes } from '../src/routers';
import { attempt } from './matrix/attempt';
import { ROWS } from './matrix/rows';
import { CALLERS, setScene } from './matrix/scene';

let scene, api, mirror;

const operations = () =>
  Object.entries(api.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path: path.replace(/\{(\w+)\}/g, ':$1'),
    })),
  );
const operationFor = (name) => operations().find(({ method, path }) => `${method} ${path}` === name);

/** A server that knows only the document, and answers 400 to whatever the document does not allow. */
function mirrorOfDocument() {
  const app = Fastify({ ajv: { customOptions: { strictTypes: false, useDefaults: false } } });
  for (const { method, path, parameters, requestBody } of operations()) {
    const query = parameters.filter((each) => each.in === 'query');
    const querystring = {
      type: 'object',
      properties: Object.fromEntries(query.map(({ name, schema }) => [name, schema])),
      required: query.filter((each) => each.required).map(({ name }) => name),
    };
    const body = requestBody?.content['application/json']?.schema;
    app.route({ method, url: path, schema: { querystring, ...(body && { body }) }, handler: async () => ({}) });
  }
  return app;
}

beforeAll(async () => {
  scene = await setScene();
  api = (await scene.nobody.get('/openapi.json')).body;
  mirror = mirrorOfDocument();
});
afterAll(() => scene.club.close());

test('the document lists every route, and says rightly which need a token', async () => {
  const names = (list) => list.map(({ method, path }) => `${method} ${path}`).sort();
  expect(names(operations())).toEqual(names(routes));
  for (const { method, path } of operations().filter(({ security }) => security.length > 0)) {
    const { status, body } = await scene.nobody[method.toLowerCase()](path);
    expect(status, path).toBe(401);
    expect(Object.keys(body)).toEqual(api.components.responses.Refusal.content['application/json'].schema.required);
  }
});

test('it keeps limits, choices, defaults and null', () => {
  const { properties, required } = operationFor('POST /events').requestBody.content['application/json'].schema;
  expect(properties).toMatchObject({
    kind: { enum: ['training', 'match', 'tournament'] },
    startAt: { type: 'string', format: 'date-time' },
    rsvpDeadline: { type: ['string', 'null'] },
    reminderLeadMin: { type: ['integer', 'null'], minimum: 0, maximum: 10_080 },
    squadIds: { type: 'array', minItems: 1, items: { type: 'string' } },
  });
  expect(required).not.toContain('rsvpDeadline');
  expect(operationFor('GET /posts').parameters).toContainEqual(
    expect.objectContaining({ name: 'limit', required: false, schema: expect.objectContaining({ default: 20 }) }),
  );
});

test('it allows each request that the server takes, and requires the fields that the server does', async () => {
  for (const row of ROWS.filter(([name, answers]) => !name.startsWith('SOCKET') && answers.includes('ok'))) {
    const { method, requestBody, responses } = operationFor(row[0]);
    const answers = row[1].split(' ');
    const caller = scene[CALLERS.slice(-answers.length)[answers.lastIndexOf('ok')]];
    const send = caller[method.toLowerCase()];
    const schema = requestBody?.content['application/json']?.schema;

    async function sendToBoth(url, body) {
      // Some of the matrix's steps call other routes first, and go straight through.
      if (!new RegExp(`^${row[0].split(' ')[1].replace(/:\w+/g, '[^/]+')}\\?`).test(url)) return send(url, body);
      for (const field of schema?.required ?? []) {
        const refusal = await send(url, { ...body, [field]: undefined });
        expect.soft(Object.keys(refusal.body.fields ?? {}).join(), `${row[0]} without ${field}`).toContain(field);
      }
      if (body instanceof FormData) expect.soft(requestBody?.content, row[0]).toHaveProperty(['multipart/form-data']);
      else expect.soft((await mirror.inject({ method, url, body: body ?? (schema && {}) })).json(), row[0]).toEqual({});
      const reply = await send(url, body);
      expect.soft(responses[reply.status] ?? responses[`${String(reply.status)[0]}XX`], row[0]).toBeDefined();
      return reply;
    }

    await row[2]?.given?.(scene);
    await attempt(scene, { ...caller, [method.toLowerCase()]: sendToBoth }, row);
    await scene.reset();
  }
}, 180_000);
