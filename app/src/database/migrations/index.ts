import { createDocuments } from './001-documents';
import { createOutbox } from './002-outbox';
import { createSessions } from './003-sessions';
import { createTrackPoints } from './004-track-points';
import { createHabits } from './005-habits';
import { createChats } from './006-chats';
import { createRoutes } from './007-routes';

/** A phone remembers how many of these it has run, so add to the end and never edit one. */
export const MIGRATIONS = [
  createDocuments,
  createOutbox,
  createSessions,
  createTrackPoints,
  createHabits,
  createChats,
  createRoutes,
];
