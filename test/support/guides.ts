/** As staff would, in the database console. Writing an id again replaces the guide. */
export function writeWorkout(server, id, body) {
  return server.db.run(
    `REPLACE INTO guides (id, kind, activity_type, level, title, summary, body)
     VALUES (?, 'workout', 'run', 'beginner', 'Short intervals', 'By staff', ?)`,
    [id, body],
  );
}

export const INTERVALS = `
1 min: Warm up
Repeat 2
  45 sec: Run fast
  90 sec: Jog
1 min: Cool down`;
