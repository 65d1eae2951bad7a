import { authRoutes } from './auth.route';
import { challengeRoutes } from './challenge.route';
import { changeRoutes } from './change.route';
import { chatRoutes } from './chat.route';
import { entrantRoutes } from './entrant.route';
import { eventResultRoutes } from './event-result.route';
import { eventRoutes } from './event.route';
import { exportRoutes } from './export.route';
import { groupRoutes } from './group.route';
import { guideRoutes } from './guide.route';
import { habitRoutes } from './habit.route';
import { healthRoutes } from './health.route';
import { inviteRoutes } from './invite.route';
import { memberRoutes } from './member.route';
import { moderationRoutes } from './moderation.route';
import { profileRoutes } from './profile.route';
import { routeRoutes } from './route.route';
import { createRouter } from './router';
import { sessionRoutes } from './session.route';

export const api = createRouter()
  .route('/', healthRoutes)
  .route('/', authRoutes)
  .route('/', profileRoutes)
  .route('/', exportRoutes)
  .route('/', sessionRoutes)
  .route('/', habitRoutes)
  .route('/', challengeRoutes)
  .route('/', routeRoutes)
  .route('/', groupRoutes)
  .route('/', memberRoutes)
  .route('/', inviteRoutes)
  .route('/', chatRoutes)
  .route('/', moderationRoutes)
  .route('/', eventRoutes)
  .route('/', entrantRoutes)
  .route('/', eventResultRoutes)
  .route('/', guideRoutes)
  .route('/', changeRoutes);

/** The app's client is typed from this, so every router chains its routes. */
export type Api = typeof api;
