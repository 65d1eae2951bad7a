import { describe, expect, test } from 'vitest';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer();
const ana = await server.signUp();
const fetchGuides = async () => (await ana.get('/guides')).body.items;
const starters = await fetchGuides();

describe('what staff write', () => {
  function writeGuide(id, kind, body) {
    return server.db.run(
      `INSERT INTO guides (id, kind, activity_type, level, title, summary, body)
       VALUES (?, ?, 'run', 'beginner', 'By staff', 'Typed by hand', ?)`,
      [id, kind, body],
    );
  }

  const loggedMistake = (id) =>
    server.logLines.map((line) => JSON.parse(line)).find(({ guideId }) => guideId === id)?.mistake;

  test.each([
    ['no-unit', 'workout', '5: Jog', 'found "5: Jog"'],
    ['no-time', 'workout', '0 min: Jog', 'A step lasts from a second'],
    ['no-steps', 'workout', '', 'A workout has from 1'],
    ['no-meals', 'mealPlan', 'Day 1', 'A day needs a meal.'],
    ['lost-workout', 'trainingPlan', 'Week 1\n  easy-31', 'There is no workout "easy-31".'],
    ['meal-as-workout', 'trainingPlan', 'Week 1\n  everyday-meals', 'There is no workout'],
  ])('the mistake %s is logged, and the other guides load', async (id, kind, body, mistake) => {
    const before = await fetchGuides();
    await writeGuide(id, kind, body);
    expect(await fetchGuides()).toEqual(before);
    expect(loggedMistake(id)).toContain(mistake);
  });

  test('a new guide is served at once', async () => {
    await writeGuide('lunch-jog', 'workout', '20 min: Jog');
    expect((await fetchGuides()).find(({ id }) => id === 'lunch-jog').steps).toEqual([
      { label: 'Jog', seconds: 1200 },
    ]);
  });

  test('an unpublished guide is left out', async () => {
    await writeGuide('unfinished', 'workout', '20 min: Jog');
    await server.db.run("UPDATE guides SET published = FALSE WHERE id = 'unfinished'");
    expect((await fetchGuides()).map(({ id }) => id)).not.toContain('unfinished');
  });
});

describe('the starter content', () => {
  const skippedAtStart = server.logLines.filter((line) => line.includes('A guide was skipped'));
  const ofKind = (kind) => starters.filter((guide) => guide.kind === kind);
  const guide = (id) => starters.find((starter) => starter.id === id);

  function weeklySeconds(planId) {
    return guide(planId).weeks.map(({ workoutIds }) =>
      workoutIds
        .flatMap((id) => guide(id).steps)
        .reduce((sum, { seconds = 0 }) => sum + seconds, 0),
    );
  }

  test('none of it is skipped', () => {
    expect(skippedAtStart).toEqual([]);
  });

  test.each(['run', 'walk', 'ride'])('it has several workouts for a %s', (type) => {
    expect(
      ofKind('workout').filter(({ activityType }) => activityType === type).length,
    ).toBeGreaterThanOrEqual(4);
  });

  test('it has four seven-day meal plans, marked as general guidance', () => {
    const mealPlan = { days: { length: 7 }, summary: expect.stringContaining('general guidance') };
    expect(ofKind('mealPlan')).toMatchObject(Array(4).fill(mealPlan));
  });

  test.each(['first-5k', 'half-marathon', 'marathon'])(
    'no week of %s is over 12%% longer than the longest before it',
    (planId) => {
      const weeks = weeklySeconds(planId);
      const rises = weeks
        .slice(1)
        .map((week, index) => week / Math.max(...weeks.slice(0, index + 1)));
      expect(Math.max(...rises)).toBeLessThanOrEqual(1.12);
    },
  );

  test.each(['half-marathon', 'marathon'])('%s tapers before race week', (planId) => {
    const weeks = weeklySeconds(planId);
    expect(weeks.at(-2)).toBeLessThan(0.75 * Math.max(...weeks));
  });
});
