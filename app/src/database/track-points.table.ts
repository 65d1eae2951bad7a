import type { Fix } from '@wayfellow/core';
import type { AccountDatabase } from './account-database';

export function insertFixes(database: AccountDatabase, sessionId: string, fixes: Fix[]): void {
  for (const { t, lat, lng, altM, accuracyM } of fixes) {
    database.run(
      `INSERT OR IGNORE INTO track_points (session_id, t, lat, lng, alt_m, accuracy_m)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [sessionId, t, lat, lng, altM, accuracyM],
    );
  }
}

export function selectFixes(database: AccountDatabase, sessionId: string): Fix[] {
  return database.all(
    `SELECT t, lat, lng, alt_m AS altM, accuracy_m AS accuracyM
     FROM track_points WHERE session_id = ? ORDER BY t`,
    [sessionId],
  );
}

export function deleteFixes(database: AccountDatabase, sessionId: string): void {
  database.run('DELETE FROM track_points WHERE session_id = ?', [sessionId]);
}
