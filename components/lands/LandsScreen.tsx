import { startOfDay } from 'date-fns/startOfDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { SIZES } from '../../stylesheets/theme';
import { Heading } from '../generic/AppText';
import { Button } from '../generic/Button';
import { MapIcon, PlusIcon, SettingsIcon } from '../generic/icons';
import { useClockSelector } from '../app/live-state';
import { MessageView } from '../generic/MessageView';
import { useServiceQuery } from '../app/queries';
import { QueryFallback } from '../app/QueryFallback';
import { Screen } from '../app/Screen';
import type { ScreenProps } from '../navigation';
import { LandCard } from './LandCard';

export const LandsScreen = ({
  navigation,
}: ScreenProps<'Lands'>): ReactElement => {
  const { t } = useTranslation();
  const query = useServiceQuery(['lands'], ({ lands }) => lands.listLands(), {
    isPolledWhileRecording: true,
  });
  const todayMs = useClockSelector(nowMs => startOfDay(nowMs).getTime());
  const openLandForm = (): void => navigation.navigate('LandForm', {});
  return (
    <Screen
      leftAction={{
        label: t('settings.title'),
        icon: SettingsIcon,
        onPress: () => navigation.navigate('Settings'),
      }}
      rightAction={{
        // The empty state has its own button named Create land.
        label: t(query.data?.length ? 'lands.create' : 'lands.add'),
        icon: PlusIcon,
        onPress: openLandForm,
      }}
    >
      {query.data && !query.isError ? (
        <FlatList
          data={query.data}
          renderItem={({ item }) => <LandCard land={item} todayMs={todayMs} />}
          initialNumToRender={8}
          maxToRenderPerBatch={4}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Heading variant="title" style={styles.title}>
              {t('lands.title')}
            </Heading>
          }
          ListEmptyComponent={
            <MessageView
              icon={MapIcon}
              title={t('lands.emptyTitle')}
              message={t('lands.emptyMessage')}
            >
              <Button
                label={t('lands.create')}
                icon={PlusIcon}
                onPress={openLandForm}
              />
            </MessageView>
          }
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: 12 },
  title: { marginHorizontal: 4, marginVertical: SIZES.screenPadding },
});
