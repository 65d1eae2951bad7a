import type { Device } from '@/device/device';
import { openAccountBase } from './account-base';
import type { AccountBase } from './account-base';
import { bestEffort } from './best-effort';
import { createBlocks } from './blocks.service';
import type { Blocks } from './blocks.service';
import { createChats } from './chat/chat.service';
import type { Chats } from './chat/chat.service';
import { createCoach } from './coach/coach';
import type { Coach } from './coach/coach';
import { createCues } from './cues.service';
import type { Cues } from './cues.service';
import { createEvents } from './events/events.service';
import type { Events } from './events/events.service';
import { cueTheLine } from './events/race';
import { createGroups } from './groups/groups.service';
import type { Groups } from './groups/groups.service';
import { createInvites } from './groups/invites.service';
import type { Invites } from './groups/invites.service';
import { createHabits } from './habits/habits';
import type { Habits } from './habits/habits';
import { createProfile } from './profile.service';
import type { Profile, User } from './profile.service';
import { createRecorder } from './recorder/recorder.service';
import type { Recorder } from './recorder/recorder.service';
import { createReports } from './reports.service';
import type { Reports } from './reports.service';
import { createRouteGuide } from './routes/route-guide.service';
import type { RouteGuide } from './routes/route-guide.service';
import { createRouteTimes } from './routes/route-times.service';
import type { RouteTimes } from './routes/route-times.service';
import { createRoutes } from './routes/routes.service';
import type { Routes } from './routes/routes.service';
import { createSessions } from './sessions.service';
import type { Sessions } from './sessions.service';
import { createSocket } from './socket/socket.service';
import type { LiveSocket } from './socket/socket.service';

/** A signed-in mover's services. */
export interface Account extends AccountBase {
  socket: LiveSocket;
  profile: Profile;
  groups: Groups;
  invites: Invites;
  chat: Chats;
  blocks: Blocks;
  reports: Reports;
  sessions: Sessions;
  routes: Routes;
  routeTimes: RouteTimes;
  routeGuide: RouteGuide;
  recorder: Recorder;
  cues: Cues;
  coach: Coach;
  events: Events;
  habits: Habits;
}

/** A sign-in passes the user that the server answered with. A relaunch has theirs in SQLite. */
export function openAccount(device: Device, id: string, user?: User): Account {
  const base = openAccountBase(device, id);
  try {
    return addFeatures(base, user);
  } catch (error) {
    // Or the half that was built would keep its socket and go on syncing.
    base.lifetime.end();
    throw error;
  }
}

function addFeatures(base: AccountBase, user?: User): Account {
  const socket = createSocket(base);
  const blocks = createBlocks(base, socket);
  const profile = createProfile(base, user);
  const sessions = createSessions(base);
  const routes = createRoutes(base);
  const routeTimes = createRouteTimes(base, routes, sessions);
  const recorder = createRecorder(base, profile, sessions);
  const cues = createCues(base);
  const events = createEvents(base, socket);
  bestEffort(() => cueTheLine(recorder, events.entered, cues));

  return {
    ...base,
    socket,
    profile,
    groups: createGroups(base, socket),
    invites: createInvites(base),
    chat: createChats(base, socket, blocks),
    blocks,
    reports: createReports(base),
    sessions,
    routes,
    routeTimes,
    routeGuide: createRouteGuide(base, { cues, recorder, routes, routeTimes }),
    recorder,
    cues,
    coach: createCoach(base, { recorder, profile, cues }),
    events,
    habits: createHabits(base, profile),
  };
}
