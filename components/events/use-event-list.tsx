import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItem } from 'react-native';
import type { EventOverview } from '../../models/read-models';
import { matchesQuery } from '../../models/text-search';
import { IconButton } from '../generic/IconButton';
import { ArrowDownIcon, ArrowUpIcon } from '../generic/icons';
import { MessageView } from '../generic/MessageView';
import { SearchField } from '../generic/SearchField';
import type { ListContent } from '../lists/SearchableList';
import { getEventSearchText } from './event-texts';
import { EventRow } from './EventRow';

const renderRow: ListRenderItem<EventOverview> = ({ item }) => (
  <EventRow event={item} />
);

/** `events` are newest first. `footer` describes all of them, so a search that omits some hides it. */
export const useEventList = (
  events: EventOverview[],
  footer: ReactElement,
): ListContent<EventOverview> => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [isNewestFirst, setIsNewestFirst] = useState(true);

  // An added event clears the search, which could hide it.
  const [eventCount, setEventCount] = useState(events.length);
  if (events.length !== eventCount) {
    setEventCount(events.length);
    if (events.length > eventCount) {
      setSearchText('');
    }
  }

  const data = useMemo(() => {
    const matches = events.filter(
      event =>
        searchText === '' ||
        matchesQuery(getEventSearchText(event), searchText),
    );
    return isNewestFirst ? matches : matches.reverse();
  }, [events, isNewestFirst, searchText]);
  const hasEvents = events.length > 0;

  return {
    data,
    renderItem: renderRow,
    toolbar: hasEvents ? (
      <>
        <SearchField
          label={t('events.search')}
          value={searchText}
          onChange={setSearchText}
        />
        <IconButton
          label={t(
            isNewestFirst ? 'events.sortOldestFirst' : 'events.sortNewestFirst',
          )}
          icon={isNewestFirst ? ArrowDownIcon : ArrowUpIcon}
          onPress={() => setIsNewestFirst(!isNewestFirst)}
        />
      </>
    ) : null,
    ListEmptyComponent: hasEvents ? (
      <MessageView
        title={t('events.noMatchTitle')}
        message={t('events.noMatchMessage', { name: searchText.trim() })}
      />
    ) : (
      <MessageView
        title={t('events.emptyTitle')}
        message={t('events.emptyMessage')}
      />
    ),
    ListFooterComponent:
      hasEvents && data.length === events.length ? footer : undefined,
  };
};
