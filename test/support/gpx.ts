import { gpx } from '@tmcw/togeojson';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

/** A GPX file's one track as GeoJSON, by parsers that aren't ours. Malformed XML throws. */
export function readGpx(text) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return gpx(parser.parseFromString(text, 'text/xml')).features[0];
}
