import { COORDINATE_DECIMALS } from '@wayfellow/core';
import type { ActivityType, Fix, LatLng, Segment } from '@wayfellow/core';

const GPX_TYPES: Record<ActivityType, string> = {
  run: 'running',
  walk: 'walking',
  ride: 'cycling',
};

// XML has no way to write these, not even escaped.
const NOT_XML = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** One `trkseg` for each segment, which is how GPX marks a pause. */
export function trackGpx(name: string, type: ActivityType, segments: Segment[]): string {
  return gpxDocument([
    `<name>${escapeText(name)}</name>`,
    `<type>${GPX_TYPES[type]}</type>`,
    ...segments.map((fixes) => trackSegment(fixes.map(timedPoint))),
  ]);
}

/** A track without times. GPX's own `rte` is a list of turns, which a device joins up its own way. */
export function lineGpx(name: string, points: LatLng[]): string {
  return gpxDocument([
    `<name>${escapeText(name)}</name>`,
    trackSegment(points.map((point) => `<trkpt ${position(point)}/>`)),
  ]);
}

function gpxDocument(trackLines: string[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Wayfellow" xmlns="http://www.topografix.com/GPX/1/1">',
    '<trk>',
    ...trackLines,
    '</trk>',
    '</gpx>',
    '',
  ].join('\n');
}

function trackSegment(points: string[]): string {
  return `<trkseg>\n${points.join('\n')}\n</trkseg>`;
}

function timedPoint(fix: Fix): string {
  const elevation = fix.altM === null ? '' : `<ele>${fix.altM.toFixed(1)}</ele>`;
  const time = `<time>${new Date(fix.t).toISOString()}</time>`;
  return `<trkpt ${position(fix)}>${elevation}${time}</trkpt>`;
}

function position({ lat, lng }: LatLng): string {
  // GPX longitudes stop short of 180.
  const lon = lng === 180 ? -180 : lng;
  return `lat="${lat.toFixed(COORDINATE_DECIMALS)}" lon="${lon.toFixed(COORDINATE_DECIMALS)}"`;
}

function escapeText(text: string): string {
  return text
    .replace(NOT_XML, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}
