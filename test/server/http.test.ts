import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { suiteServer } from '../support/suite-server';
import { sessionUpload } from '../support/uploads';

const server = await suiteServer();
const broken = await suiteServer();
await broken.db.run('DROP TABLE tracks');

test('an unknown address gets the one error shape', async () => {
  expect(await server.guest.get('/nowhere')).toEqual({
    status: 404,
    body: { error: { code: 'not_found', message: 'That address was not found.' } },
  });
});

test('a call without a token is refused', async () => {
  expect((await server.guest.get('/sessions')).status).toBe(401);
});

test.each([
  ['broken JSON', { headers: { 'Content-Type': 'application/json' }, body: '{"contact":' }],
  ['no body', {}],
])('a request with %s is refused as invalid', async (_, request) => {
  const response = await fetch(`${server.url}/auth/code`, { method: 'POST', ...request });
  expect((await response.json()).error.code).toBe('invalid_request');
});

test('a body over 2 MB is refused', async () => {
  const { status } = await server.guest.post('/auth/code', {
    contact: 'a'.repeat(2 * 1024 * 1024),
  });
  expect(status).toBe(413);
});

test('a refusal is marked as ours too', async () => {
  const response = await fetch(`${server.url}/me`);
  expect(response.headers.get('Wayfellow-Api')).toBe('1');
});

test('a database failure tells the caller nothing about it', async () => {
  const ana = await broken.signUp();
  expect(await ana.put(`/sessions/${randomUUID()}`, sessionUpload())).toEqual({
    status: 500,
    body: {
      error: {
        code: 'server_error',
        message: 'Something went wrong on our side. Please try again.',
      },
    },
  });
});

test('an upload that fails halfway stores nothing', async () => {
  const ana = await broken.signUp();
  await ana.put(`/sessions/${randomUUID()}`, sessionUpload());
  expect((await ana.get('/sessions')).body.items).toEqual([]);
});

test('the log names a failure without the contact, token or coordinates', async () => {
  const ana = await broken.signUp();
  const upload = sessionUpload();
  await ana.put(`/sessions/${randomUUID()}?lat=55.9508`, upload);

  const log = broken.logLines.join('');
  const secrets = [ana.contact, ana.token, '55.9508', upload.segments[0].polyline.slice(0, 6)];
  expect(log).toContain('ER_NO_SUCH_TABLE');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

test('the OpenAPI document describes the upload', async () => {
  const { body } = await server.guest.get('/openapi.json');
  expect(body.paths['/sessions/{id}'].put).toMatchObject({
    requestBody: { required: true },
    security: [{ token: [] }],
  });
});

test('a large upload with a stale token is told so, time after time', async () => {
  const upload = sessionUpload({ distanceM: 60_000 });
  const statuses = [];
  for (let tries = 0; tries < 5; tries++) {
    statuses.push((await server.guest.put(`/sessions/${randomUUID()}`, upload)).status);
  }
  expect(statuses).toEqual([401, 401, 401, 401, 401]);
});
