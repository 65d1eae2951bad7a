import { activity } from './activity';
import { common } from './common';
import { history } from './history';
import { home } from './home';
import { map } from './map';
import { onboarding } from './onboarding';
import { profile } from './profile';
import { record } from './record';
import { units } from './units';

export const en = {
  activity,
  common,
  history,
  home,
  map,
  onboarding,
  profile,
  record,
  units,
};
