import type { ReactNode } from 'react';
import { EventListPage } from './components/EventListPage';

export function OrganisedEventsScreen(): ReactNode {
  return <EventListPage list="organised" />;
}
