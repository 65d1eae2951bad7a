import { randomUUID } from 'node:crypto';
import type { Backend } from '../backend';
import type { Sql } from '../lib/database';
import { FROM_NEWEST, instantCursor, type Page, PAGE_SIZE, toPage } from '../lib/page';
import { notFound } from '../lib/refusal';
import type { Report, ReportDraft } from '../schemas/report.schema';
import { type RateLimit, spendTry } from './rate-limit.service';
import { lockUser } from './user.service';

const REPORTS_FROM_USER: RateLimit = {
  name: 'reports-from-user',
  tries: 30,
  perSeconds: 600,
  refusal: 'You have sent many reports already.',
};

const SELECT_MY_REPORTS = `
  SELECT id, reporter_id AS reporterId, client_id AS clientId, target_type AS targetType,
    target_id AS targetId, text, created_at AS createdAt, status
  FROM reports WHERE reporter_id = ?`;

/** Each is given the target and the reporter, and finds a row if the reporter may report it. */
const FIND_TARGET = {
  message: `
    SELECT 1 FROM messages
    JOIN memberships ON memberships.group_id = messages.group_id
    JOIN users ON users.id = memberships.user_id
    WHERE messages.id = ? AND users.id = ? AND users.verified`,
  // Anyone can be reported, or leaving the group would be a way out of it.
  user: 'SELECT 1 FROM users WHERE id = ?',
  group: `
    SELECT 1 FROM mover_groups WHERE id = ?
      AND (visibility = 'public' OR id IN (SELECT group_id FROM memberships WHERE user_id = ?))`,
};

interface ReportRow extends Omit<Report, 'createdAt'> {
  createdAt: Date;
}

function toReport(row: ReportRow): Report {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

/** With a client id the report is filed once, and a replay answers with it as it is now. */
export async function fileReport(
  backend: Backend,
  reporterId: string,
  { clientId = null, targetType, targetId = null, text }: ReportDraft,
): Promise<Report> {
  await spendTry(backend, REPORTS_FROM_USER, reporterId);

  return backend.db.transaction(async (tx) => {
    await lockUser(tx, reporterId);
    const existing = await tx.first<ReportRow>(`${SELECT_MY_REPORTS} AND client_id = ?`, [
      reporterId,
      clientId,
    ]);
    if (existing) return toReport(existing);

    const isReportable =
      targetType === 'other' || (await tx.first(FIND_TARGET[targetType], [targetId, reporterId]));
    if (!isReportable) throw notFound(targetType);

    const id = randomUUID();
    const createdAt = new Date(backend.clock.now());
    await tx.run(
      `INSERT INTO reports (id, reporter_id, client_id, target_type, target_id, text, created_at)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [id, reporterId, clientId, targetType, targetId, text, createdAt],
    );
    return toReport({
      id,
      reporterId,
      clientId,
      targetType,
      targetId,
      text,
      createdAt,
      status: 'open',
    });
  });
}

export async function listReports(
  sql: Sql,
  reporterId: string,
  cursor = FROM_NEWEST,
): Promise<Page<Report>> {
  const rows = await sql.all<ReportRow>(
    `${SELECT_MY_REPORTS} AND (created_at, id) < (?, ?)
     ORDER BY created_at DESC, id DESC LIMIT ${PAGE_SIZE + 1}`,
    [reporterId, cursor.at, cursor.id],
  );
  return toPage(rows.map(toReport), ({ createdAt, id }) => instantCursor(createdAt, id));
}
