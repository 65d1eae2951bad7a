import type { ReactNode } from 'react';
import { EventListPage } from './components/EventListPage';

export function FinishedEventsScreen(): ReactNode {
  return <EventListPage list="finished" />;
}
