import { expect, test } from 'vitest';
import { asTyped, blankEvent, changesTo, eventFormSchema, fieldsOf } from './event-form';

const NOW = Date.parse('2027-03-01T12:00:00Z');
const typed = (fields = {}) => ({ ...blankEvent(NOW), name: 'Harbour Dash', ...fields });

function faultsOf(fields, state = 'draft') {
  const { error } = eventFormSchema('metric', state, NOW).safeParse(typed(fields));
  return (error?.issues ?? []).map(({ path, message }) => `${path}: ${message}`);
}

test('a window that ends before it starts gets a clear message beside its end', () => {
  expect(faultsOf({ liveEnd: new Date(NOW + 60_000) })).toEqual([
    'liveEnd: The live window must end after it starts.',
  ]);
});

test('a start that has passed is refused', () => {
  expect(faultsOf({ liveStart: new Date(NOW) })).toEqual([
    'liveStart: That start has already passed.',
  ]);
});

test("a live event's past start doesn't stop an edit", () => {
  expect(faultsOf({ liveStart: new Date(NOW) }, 'live')).toEqual([]);
});

test.each(['', 'ten', '0', '5000'])('the distance "%s" is refused with the limits', (text) => {
  expect(faultsOf({ distance: 'other', otherDistance: text })).toEqual([
    'otherDistance: Enter a distance from 100 m to 400 km.',
  ]);
});

test("a typed distance is in the organiser's units, with a comma or a point", () => {
  const { distanceM } = fieldsOf(typed({ distance: 'other', otherDistance: ' 2,5 ' }), 'imperial');
  expect(distanceM).toBe(4023);
});

test("mending the name doesn't nudge a distance that is shown rounded", () => {
  const event = { ...fieldsOf(typed(), 'metric'), distanceM: 7000 };
  const edited = { ...asTyped(event, 'imperial'), name: 'Harbour Sprint' };
  expect(changesTo(event, edited, 'imperial')).toEqual({ name: 'Harbour Sprint' });
});
