import { randomUUID } from 'node:crypto';
import { SOCKET_CLOSE } from '@wayfellow/core';
import { authFrameSchema, requestFrameSchema } from '@wayfellow/server/schemas/socket.schema';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { toJSONSchema } from 'zod';
import { connectSocket, openSocket } from '../../support/socket';
import { suiteServer } from '../../support/suite-server';
import { sessionUpload } from '../../support/uploads';
import { awkwardSegment } from './awkward';
import { foundClub } from './club';
import { mostly } from './nearly-valid';
import { jsonTexts, listOperations, requestsFor } from './requests';

const SEEDS = Array.from({ length: Number(process.env.BAD_INPUT_SEEDS ?? 1) }, (_, seed) => seed);
const ERROR_LEVEL = 50;

const server = await suiteServer();
const operations = await listOperations(server);

beforeEach(async () => {
  server.logLines.length = 0;
  await server.db.run('DELETE FROM rate_limits');
});

/** The server keeps what each input did, so a failure is shown as it came, without shrinking. */
function forEachInput(inputs, { seed, numRuns }, check) {
  return fc.assert(fc.asyncProperty(inputs, check), { seed, numRuns, endOnFailure: true });
}

function loggedErrors() {
  const entries = server.logLines.splice(0).map((line) => JSON.parse(line));
  return entries.filter(({ level }) => level >= ERROR_LEVEL);
}

async function expectNoServerError({ method, address, body, token }) {
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
  const response = await fetch(server.url + address, { method, headers, body });
  await response.arrayBuffer();

  expect(loggedErrors()).toEqual([]);
  expect(response.status).toBeLessThan(500);
}

function framesFor(schema, club) {
  return mostly(jsonTexts(toJSONSchema(schema, { io: 'input' }), club.real), fc.uint8Array(), 20);
}

describe.each(SEEDS)('with seed %i', (seed) => {
  const takingInput = operations.filter(
    ({ parameters, bodySchema }) => parameters[0] ?? bodySchema,
  );

  test.each(takingInput)('bad input to $method $path is no server error', async (operation) => {
    const requests = requestsFor(operation, await foundClub(server));
    const numRuns = operation.bodySchema ? 60 : 15;

    await forEachInput(requests, { seed, numRuns }, expectNoServerError);
  });

  test('what one odd request leaves behind breaks no later one', async () => {
    const club = await foundClub(server);
    const keepingTheClub = operations.filter(
      ({ method, path }) => method !== 'DELETE' && path !== '/auth/sign-out',
    );
    const requests = fc.oneof(...keepingTheClub.map((operation) => requestsFor(operation, club)));

    await forEachInput(requests, { seed, numRuns: 500 }, expectNoServerError);
  });

  test('an odd track breaks nothing that stores, shares or exports it', async () => {
    const { users, real } = await foundClub(server);
    const [{ token }] = users;
    const send = (method, address, fields) =>
      expectNoServerError({ method, address, body: JSON.stringify(fields), token });
    const upload = sessionUpload({ seconds: 1200, startedAt: real.startedAt[0] });

    await forEachInput(awkwardSegment, { seed, numRuns: 40 }, async (segment) => {
      const id = randomUUID();
      await send('PUT', `/sessions/${id}`, { ...upload, segments: [segment] });
      await send('GET', `/sessions/${id}`);
      await send('PUT', `/routes/${id}`, { name: 'Odd', polyline: segment.polyline });
      await send('GET', `/routes/${id}/preview`);
      await send('POST', `/groups/${real.groupId[0]}/messages`, {
        clientId: id,
        text: '',
        routeId: id,
      });
      for (const kind of ['sessions', 'routes']) {
        const { body } = await users[0].post(`/${kind}/${id}/gpx-link`);
        if (body.url) await send('GET', body.url.replace(server.backend.settings.PUBLIC_URL, ''));
      }
    });
  });

  test('a bad frame is no server error, and the socket goes on', async () => {
    const club = await foundClub(server);
    const socket = await connectSocket(server, club.users[0]);

    await forEachInput(
      framesFor(requestFrameSchema, club),
      { seed, numRuns: 120 },
      async (frame) => {
        socket.ws.send(frame);
        await socket.say('no group', 'Its refusal comes after the answer to the frame');

        expect(loggedErrors()).toEqual([]);
      },
    );
  });

  test('a bad first frame is no server error', async () => {
    const frames = framesFor(authFrameSchema, await foundClub(server));

    await forEachInput(frames, { seed, numRuns: 30 }, async (frame) => {
      const socket = await openSocket(server);
      socket.ws.once('message', socket.close);
      socket.ws.send(frame);

      expect(await socket.closed).not.toBe(SOCKET_CLOSE.serverError);
    });
  });
});
