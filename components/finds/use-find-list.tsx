import { useCallback, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ListRenderItem } from 'react-native';
import type { FindListItem } from '../../models/find';
import { commonStyles, SIZES, useTheme } from '../../stylesheets/theme';
import { useServices } from '../app/app-context';
import { useServiceQuery } from '../app/queries';
import { QueryFallback } from '../app/QueryFallback';
import { MessageView } from '../generic/MessageView';
import { SearchField } from '../generic/SearchField';
import type { ListContent } from '../lists/SearchableList';
import { FindRow } from './FindRow';
import { createSearchTextGetter } from './search-text';
import { useOpenFind } from './use-open-find';

const PAGE_SIZE = 40;

/** The searchable finds of one land, or of every land if `landId` is omitted. */
export const useFindList = (landId?: string): ListContent<FindListItem> => {
  const { t } = useTranslation();
  const theme = useTheme();
  const { finds } = useServices();
  const openFind = useOpenFind();
  const isLandShown = landId === undefined;
  const [searchText, setSearchText] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const searchFinds = useMemo(
    () =>
      finds.createSearch({
        landId,
        getSearchText: createSearchTextGetter(isLandShown),
      }),
    [finds, isLandShown, landId],
  );
  const query = useServiceQuery(
    ['find-list', landId ?? null, searchText, String(limit)],
    async (_services, signal) => ({
      ...(await searchFinds(searchText, limit, signal)),
      searchedText: searchText,
    }),
    { keepsPreviousData: true },
  );
  const result = query.isError ? undefined : query.data;
  const hasNoFinds =
    result?.searchedText.trim() === '' && result.items.length === 0;

  const renderItem = useCallback<ListRenderItem<FindListItem>>(
    ({ item }) => (
      <FindRow find={item} isLandShown={isLandShown} onPress={openFind} />
    ),
    [isLandShown, openFind],
  );

  const renderEmptyState = (): ReactElement => {
    if (!result) {
      return <QueryFallback query={query} />;
    }
    return hasNoFinds ? (
      <MessageView
        title={t('finds.emptyTitle')}
        message={t('finds.emptyMessage')}
      />
    ) : (
      <MessageView
        title={t('finds.noMatchTitle')}
        message={t('finds.noMatchMessage', {
          text: result.searchedText.trim(),
        })}
      />
    );
  };

  return {
    toolbar:
      hasNoFinds && searchText === '' ? null : (
        <View style={[commonStyles.row, styles.search]}>
          <SearchField
            label={t('finds.search')}
            value={searchText}
            onChange={text => {
              setSearchText(text);
              setLimit(PAGE_SIZE);
            }}
          />
          {result && result.searchedText !== searchText && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={theme.accent}
              style={styles.activity}
            />
          )}
        </View>
      ),
    data: result?.items ?? [],
    renderItem,
    ListEmptyComponent: renderEmptyState(),
    onEndReached: () => {
      if (result?.hasMore) {
        setLimit(result.items.length + PAGE_SIZE);
      }
    },
  };
};

const styles = StyleSheet.create({
  search: { flex: 1, marginRight: SIZES.screenPadding },
  activity: { position: 'absolute', right: SIZES.touchTarget },
});
