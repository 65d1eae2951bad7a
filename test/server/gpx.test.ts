import { randomUUID } from 'node:crypto';
import { decodeSegments, encodeLine, sessionTitleSchema } from '@wayfellow/core';
import { lineGpx } from '@wayfellow/server/lib/gpx';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { COURSES } from '../../dev/stand-ins/courses';
import { readGpx } from '../support/gpx';
import { followLink } from '../support/links';
import { suiteServer } from '../support/suite-server';
import { sessionUpload } from '../support/uploads';

const server = await suiteServer();

const LINE = [
  { lat: 55.95, lng: -3.18 },
  { lat: 55.951234, lng: -0.000001 },
];
const PAUSED_RUN = sessionUpload({
  course: COURSES.park,
  legs: [
    { distanceM: 500, seconds: 150, pauseSeconds: 120 },
    { distanceM: 400, seconds: 130 },
  ],
});
const RECORDED = decodeSegments(PAUSED_RUN.segments, Date.parse(PAUSED_RUN.startedAt));

async function download(collection, body) {
  const ana = await server.signUp();
  const path = `/${collection}/${randomUUID()}`;
  await ana.put(path, body);
  return followLink(server, (await ana.post(`${path}/gpx-link`)).body.url);
}

async function exported(collection, body) {
  return readGpx(await (await download(collection, body)).text());
}

describe('an outside parser reads', () => {
  test('a pause as a break between two lines', async () => {
    const { geometry } = await exported('sessions', PAUSED_RUN);
    expect(geometry.coordinates.map((line) => line.length)).toEqual([151, 131]);
  });

  test('every position and altitude as recorded', async () => {
    const { geometry } = await exported('sessions', PAUSED_RUN);
    expect(geometry.coordinates).toEqual(
      RECORDED.map((fixes) => fixes.map(({ lng, lat, altM }) => [lng, lat, altM])),
    );
  });

  test('every time as recorded', async () => {
    const { properties } = await exported('sessions', PAUSED_RUN);
    expect(properties.coordinateProperties.times.flat().map(Date.parse)).toEqual(
      RECORDED.flat().map(({ t }) => t),
    );
  });

  test('an unknown altitude as none, not as sea level', async () => {
    const upload = sessionUpload();
    upload.segments[0].altitudesM.fill(null);
    const { geometry } = await exported('sessions', upload);
    expect(geometry.coordinates[0]).toHaveLength(2);
  });

  test('a title with <&> in it', async () => {
    const title = `Hills <&> "dales" ]]> &amp; 🏃`;
    const { properties } = await exported('sessions', { ...PAUSED_RUN, title });
    expect(properties.name).toBe(title);
  });

  test('an untitled ride by its activity', async () => {
    const { properties } = await exported('sessions', sessionUpload({ type: 'ride' }));
    expect(properties).toMatchObject({ name: 'Ride', type: 'cycling' });
  });

  test("a route's name and line", async () => {
    const route = await exported('routes', { name: 'A <&> B', polyline: encodeLine(LINE) });
    expect(route).toMatchObject({
      properties: { name: 'A <&> B' },
      geometry: { coordinates: LINE.map(({ lng, lat }) => [lng, lat]) },
    });
  });

  test('any title that can be typed', () => {
    const titles = fc.string().map(sessionTitleSchema.parse).filter(Boolean);
    fc.assert(
      fc.property(titles, (title) => readGpx(lineGpx(title, LINE)).properties.name === title),
      { seed: 7 },
    );
  });
});

test('characters that XML forbids are left out', () => {
  expect(lineGpx('a\uffff\u0000b', LINE)).toContain('<name>ab</name>');
});

test('longitude 180 is written as -180, the only form that GPX allows', () => {
  expect(lineGpx('Taveuni', [{ lat: -16.8, lng: 180 }])).toContain('lon="-180.000000"');
});

test("the file is named for the session's date and title", async () => {
  const { headers } = await download('sessions', { ...PAUSED_RUN, title: 'Hills <&> dales' });
  expect(headers.get('Content-Disposition')).toContain(`${PAUSED_RUN.localDate}-Hills-dales.gpx`);
});
