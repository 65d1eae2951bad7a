import { EditEventScreen } from '@/screens/app/events/EditEvent.screen';
import { EntrantsScreen } from '@/screens/app/events/Entrants.screen';
import { EventBoardScreen } from '@/screens/app/events/EventBoard.screen';
import { EventDetailScreen } from '@/screens/app/events/EventDetail.screen';
import { FinishedEventsScreen } from '@/screens/app/events/FinishedEvents.screen';
import { ManageEventScreen } from '@/screens/app/events/ManageEvent.screen';
import { NewEventScreen } from '@/screens/app/events/NewEvent.screen';
import { OrganisedEventsScreen } from '@/screens/app/events/OrganisedEvents.screen';
import type { ScreenTable } from './screen-table';

export type EventsParams = {
  EventDetail: { id: string };
  EventBoard: { id: string };
  FinishedEvents: undefined;
  OrganisedEvents: undefined;
  NewEvent: undefined;
  ManageEvent: { id: string };
  EditEvent: { id: string };
  Entrants: { id: string };
};

export const eventsScreens: ScreenTable<EventsParams> = {
  EventDetail: { component: EventDetailScreen, title: (t) => t('events:detail.title') },
  EventBoard: { component: EventBoardScreen, title: (t) => t('events:board.title') },
  FinishedEvents: { component: FinishedEventsScreen, title: (t) => t('events:list.finished') },
  OrganisedEvents: { component: OrganisedEventsScreen, title: (t) => t('events:list.organised') },
  NewEvent: { component: NewEventScreen, title: (t) => t('events:form.newTitle') },
  ManageEvent: { component: ManageEventScreen, title: (t) => t('events:manage.title') },
  EditEvent: { component: EditEventScreen, title: (t) => t('events:form.editTitle') },
  Entrants: { component: EntrantsScreen, title: (t) => t('events:entrants.title') },
};
