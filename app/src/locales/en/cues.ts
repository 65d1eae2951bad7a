/** These are spoken, so they have no symbols or abbreviations. */
export const cues = {
  step: {
    timed: '{{label}}. {{time}}.',
    late: '{{label}}. {{time}} to go.',
    open: '{{label}}.',
  },
  workoutComplete: 'Workout complete. Well done. Recording goes on until you finish.',
  metric: {
    total_one: '{{count}} kilometre in {{time}}.',
    total_other: '{{count}} kilometres in {{time}}.',
    pace: '{{total}} Last kilometre, {{time}}.',
    speed: '{{total}} {{count}} kilometres an hour.',
  },
  imperial: {
    total_one: '{{count}} mile in {{time}}.',
    total_other: '{{count}} miles in {{time}}.',
    pace: '{{total}} Last mile, {{time}}.',
    speed: '{{total}} {{count}} miles an hour.',
  },
  hours_one: '{{count}} hour',
  hours_other: '{{count}} hours',
  minutes_one: '{{count}} minute',
  minutes_other: '{{count}} minutes',
  seconds_one: '{{count}} second',
  seconds_other: '{{count}} seconds',
} as const;
