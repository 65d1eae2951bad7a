import fc from 'fast-check';
import {
  awkwardAddress,
  awkwardCursor,
  awkwardDate,
  awkwardInstant,
  awkwardNumber,
  awkwardPolyline,
  awkwardSegment,
  awkwardText,
  marred,
} from './awkward';

/** For the fields whose inner form JSON Schema doesn't describe. */
const AWKWARD_BY_NAME = {
  contact: awkwardAddress,
  cursor: awkwardCursor,
  polyline: awkwardPolyline,
  segments: fc.array(awkwardSegment, { maxLength: 2 }),
};

export function mostly(usual, unusual, odds) {
  return fc.oneof({ arbitrary: usual, weight: odds }, { arbitrary: unusual, weight: 1 });
}

/**
 * Values for a JSON Schema with most of their fields right, so that the wrong ones reach the
 * services. `real` lists values that exist on the server, by the name of the field that takes them.
 */
export function nearlyValid(schema, real, name = '', odds = 1) {
  const usual = fitting(schema, real, name);
  const anyJson = fc.jsonValue({ maxDepth: 2 });
  if (schema.properties || schema.oneOf) return mostly(usual, anyJson, 30);
  return mostly(usual, mostly(awkward(schema, usual, name), anyJson, 8), odds);
}

function fitting(schema, real, name) {
  const options = schema.oneOf ?? schema.anyOf;
  if (options) return fc.oneof(...options.map((option) => fitting(option, real, name)));
  if (schema.properties) return fittingObject(schema, real);
  if (schema.const) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (real[name]) return fc.constantFrom(...real[name]);
  if (schema.format === 'uuid') return fc.uuid();
  if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern));
  if (hasType(schema, 'boolean')) return fc.boolean();
  if (hasType(schema, 'array')) return fc.array(nearlyValid(schema.items, real));
  if (hasType(schema, 'number', 'integer')) return fittingNumber(schema);
  return fc.string({ unit: 'grapheme', minLength: schema.minLength, maxLength: schema.maxLength });
}

/** The more fields there are, the rarer each goes wrong, or one would always hide the next. */
function fittingObject({ properties, required = [] }, real) {
  const fields = Object.entries(properties).map(([name, schema]) => [
    name,
    nearlyValid(schema, real, name, Object.keys(properties).length),
  ]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: required });
}

function fittingNumber({ minimum = 0, maximum = Number.MAX_SAFE_INTEGER }) {
  const between = fc.integer({ min: Math.ceil(minimum), max: Math.floor(maximum) });
  return fc.oneof(between, fc.constantFrom(minimum, maximum));
}

function awkward(schema, usual, name) {
  const marredText = usual.chain((value) => marred(typeof value === 'string' ? value : ''));
  if (name in AWKWARD_BY_NAME) return mostly(AWKWARD_BY_NAME[name], marredText, 3);
  if (schema.format === 'date') return awkwardDate;
  if (schema.format === 'date-time') return awkwardInstant;
  if (schema.format === 'uuid') return mostly(fc.uuid(), marredText, 3);
  if (hasType(schema, 'number', 'integer')) return awkwardNumber;
  return fc.oneof(awkwardText(schema.maxLength), marredText);
}

function hasType({ type }, ...wanted) {
  return [type].flat().some((name) => wanted.includes(name));
}
