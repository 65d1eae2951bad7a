import type { Backend } from '../backend';
import type { Page } from '../lib/page';
import type { Change } from '../schemas/change.schema';
import { deletionChanges, latestRevision } from './revision.service';
import { routeChanges } from './route.service';
import { sessionChanges } from './session.service';
import { stepChanges } from './step.service';

const REVISIONS_PER_PAGE = 200;

const SOURCES = [sessionChanges, routeChanges, stepChanges, deletionChanges];

/**
 * Every revision up to the latest is already committed, so reading no further than that can't
 * skip one. A page may be empty and still have a next, where later changes replaced all of its own.
 */
export async function listChanges(
  { db }: Backend,
  userId: string,
  after: number,
): Promise<Page<Change>> {
  const latest = await latestRevision(db, userId);
  if (after >= latest) return { items: [], next: null };

  const upTo = Math.min(after + REVISIONS_PER_PAGE, latest);
  const changes = await Promise.all(SOURCES.map((read) => read(db, { userId, after, upTo })));
  return {
    items: changes.flat().sort((a, b) => a.revision - b.revision),
    next: upTo < latest ? String(upTo) : null,
  };
}
