import { durationText } from '@wayfellow/core';
import { stringify } from 'csv-stringify/sync';
import type { Sql } from '../lib/database';
import type { Entrant } from '../schemas/event.schema';

const HEADINGS = ['Rank', 'Name', 'Time', 'Seconds', 'Session distance (m)', 'Status', 'Reason'];

interface ResultRow extends Omit<Entrant, 'userId' | 'registeredAt'> {
  place: number;
}

/** Every entrant: finishers by rank, then the others. */
export async function resultsCsv(sql: Sql, eventId: string): Promise<string> {
  const rows = await sql.all<ResultRow>(
    `SELECT display_name AS displayName, result_seconds AS resultSeconds,
       result_distance_m AS resultDistanceM, disqualified_reason AS disqualifiedReason,
       RANK() OVER (ORDER BY ranked_seconds IS NULL, ranked_seconds) AS place
     FROM registrations JOIN users ON users.id = user_id
     WHERE event_id = ? ORDER BY place, display_name, user_id`,
    [eventId],
  );
  return stringify([HEADINGS, ...rows.map(toCells)], {
    // Without a byte order mark, Excel reads the file in the system's legacy encoding.
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Some spreadsheets split cells at semicolons as well.
    quoted_match: ';',
  });
}

function toCells(row: ResultRow): (string | number | null)[] {
  const status = statusOf(row);
  return [
    status === 'Finished' ? row.place : null,
    row.displayName,
    row.resultSeconds === null ? null : timeWithHours(row.resultSeconds),
    row.resultSeconds,
    row.resultDistanceM,
    status,
    row.disqualifiedReason,
  ];
}

function statusOf(row: ResultRow): 'Finished' | 'Disqualified' | 'No result' {
  if (row.disqualifiedReason !== null) return 'Disqualified';
  return row.resultSeconds === null ? 'No result' : 'Finished';
}

/** "0:25:00", since a spreadsheet reads "25:00" as 25 hours. */
function timeWithHours(seconds: number): string {
  const zero = '0:00:00';
  return durationText(seconds).padStart(zero.length, zero);
}
