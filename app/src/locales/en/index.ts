import { activity } from './activity';
import { challenges } from './challenges';
import { chat } from './chat';
import { common } from './common';
import { cues } from './cues';
import { events } from './events';
import { groups } from './groups';
import { guides } from './guides';
import { habits } from './habits';
import { history } from './history';
import { home } from './home';
import { invites } from './invites';
import { map } from './map';
import { moderation } from './moderation';
import { onboarding } from './onboarding';
import { profile } from './profile';
import { record } from './record';
import { routes } from './routes';
import { units } from './units';

export const en = {
  activity,
  challenges,
  chat,
  common,
  cues,
  events,
  groups,
  guides,
  habits,
  history,
  home,
  invites,
  map,
  moderation,
  onboarding,
  profile,
  record,
  routes,
  units,
};
