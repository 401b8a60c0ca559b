import type { ReactElement } from 'react';
import type { EventOverview } from '../../models/read-models';
import { SearchableList } from '../lists/SearchableList';
import { useEventList } from './use-event-list';

type Props = {
  events: EventOverview[];
  header: ReactElement;
  footer: ReactElement;
};

export const EventList = ({ events, header, footer }: Props): ReactElement => (
  <SearchableList header={header} {...useEventList(events, footer)} />
);
