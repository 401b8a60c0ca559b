import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { commonStyles, useTheme } from '../../stylesheets/theme';
import { Button } from '../generic/Button';
import { CircleAlertIcon } from '../generic/icons';
import { MessageView } from '../generic/MessageView';
import { Screen } from './Screen';

/** Shown while `query` has no data. Null data means a deleted entity, which closes the screen. */
export const QueryFallback = ({
  query,
}: {
  query: UseQueryResult;
}): ReactElement => {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const isDeleted = query.data === null;

  useFocusEffect(
    useCallback(() => {
      if (isDeleted) {
        navigation.goBack();
      }
    }, [isDeleted, navigation]),
  );

  return query.isError ? (
    <MessageView
      icon={CircleAlertIcon}
      title={t('errors.readTitle')}
      message={t('errors.readMessage')}
    >
      <Button label={t('common.retry')} onPress={() => query.refetch()} />
    </MessageView>
  ) : (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={theme.accent}
      style={commonStyles.fill}
    />
  );
};

export const QueryFallbackScreen = ({
  query,
}: {
  query: UseQueryResult;
}): ReactElement => (
  <Screen>
    <QueryFallback query={query} />
  </Screen>
);
