import { authRoutes } from './auth.route';
import { changeRoutes } from './change.route';
import { healthRoutes } from './health.route';
import { profileRoutes } from './profile.route';
import { routeRoutes } from './route.route';
import { createRouter } from './router';
import { sessionRoutes } from './session.route';

export const api = createRouter()
  .route('/', healthRoutes)
  .route('/', authRoutes)
  .route('/', profileRoutes)
  .route('/', sessionRoutes)
  .route('/', routeRoutes)
  .route('/', changeRoutes);

/** The app's client is typed from this, so every router chains its routes. */
export type Api = typeof api;
