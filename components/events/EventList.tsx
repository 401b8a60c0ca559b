import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import type { ListRenderItem } from 'react-native';
import type { EventOverview } from '../../models/read-models';
import { matchesQuery } from '../../models/text-search';
import { commonStyles, SIZES } from '../../stylesheets/theme';
import { IconButton } from '../generic/IconButton';
import { ArrowDownIcon, ArrowUpIcon } from '../generic/icons';
import { MessageView } from '../generic/MessageView';
import { EventRow } from './EventRow';
import { SearchField } from '../generic/SearchField';

const renderRow: ListRenderItem<EventOverview> = ({ item }) => (
  <EventRow event={item} />
);

type Props = {
  /** Newest first. */
  events: EventOverview[];
  header: ReactElement;
  /** Describes every event, so it is hidden while a search leaves some out. */
  footer: ReactElement;
};

export const EventList = ({ events, header, footer }: Props): ReactElement => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [isNewestFirst, setIsNewestFirst] = useState(true);
  const visibleEvents = useMemo(() => {
    const matches = events.filter(event =>
      matchesQuery(event.name, searchText),
    );
    return isNewestFirst ? matches : matches.reverse();
  }, [events, isNewestFirst, searchText]);
  const hasEvents = events.length > 0;

  // Scrolls `header` away, so that matches appear above the keyboard.
  const listRef = useRef<FlatList<EventOverview>>(null);
  const toolbarOffsetRef = useRef(0);
  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', () =>
        listRef.current?.scrollToOffset({ offset: toolbarOffsetRef.current }),
      );
      return () => subscription.remove();
    }, []),
  );

  return (
    <FlatList
      ref={listRef}
      data={visibleEvents}
      renderItem={renderRow}
      initialNumToRender={5}
      maxToRenderPerBatch={3}
      windowSize={5}
      // Android's default detaches the header's native map when it scrolls out of view.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={commonStyles.grow}
      ListHeaderComponent={
        <>
          {header}
          {hasEvents && (
            <View
              style={styles.toolbar}
              onLayout={({ nativeEvent }) => {
                toolbarOffsetRef.current = nativeEvent.layout.y;
              }}
            >
              <SearchField
                label={t('events.search')}
                value={searchText}
                onChange={setSearchText}
              />
              <IconButton
                label={t(
                  isNewestFirst
                    ? 'events.sortOldestFirst'
                    : 'events.sortNewestFirst',
                )}
                icon={isNewestFirst ? ArrowDownIcon : ArrowUpIcon}
                onPress={() => setIsNewestFirst(!isNewestFirst)}
              />
            </View>
          )}
        </>
      }
      ListEmptyComponent={
        hasEvents ? (
          <MessageView
            title={t('events.noMatchTitle')}
            message={t('events.noMatchMessage', { name: searchText.trim() })}
          />
        ) : (
          <MessageView
            title={t('events.emptyTitle')}
            message={t('events.emptyMessage')}
          />
        )
      }
      ListFooterComponent={
        hasEvents && visibleEvents.length === events.length ? footer : undefined
      }
    />
  );
};

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SIZES.screenPadding,
    paddingTop: 10,
    paddingBottom: 4,
  },
});
