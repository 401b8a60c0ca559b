import { startOfDay } from 'date-fns/startOfDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { commonStyles, SIZES } from '../../stylesheets/theme';
import { BackupReminder } from '../backup/BackupReminder';
import { RestoreButton } from '../backup/RestoreButton';
import { Heading } from '../generic/AppText';
import { Button } from '../generic/Button';
import { MapIcon, PlusIcon, SearchIcon, SettingsIcon } from '../generic/icons';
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
  const query = useServiceQuery(
    ['land-cards'],
    async services => {
      const [lands, coverages] = await Promise.all([
        services.lands.listLands(),
        services.boundaries.listCoverages(),
      ]);
      return { lands, coverages };
    },
    { isPolledWhileRecording: true },
  );
  const { lands, coverages } = query.data ?? {};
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
        label: t(lands?.length ? 'lands.create' : 'lands.add'),
        icon: PlusIcon,
        onPress: openLandForm,
      }}
    >
      {lands && !query.isError ? (
        <FlatList
          data={lands}
          renderItem={({ item }) => (
            <LandCard
              land={item}
              coverage={coverages?.[item.id]}
              todayMs={todayMs}
            />
          )}
          initialNumToRender={8}
          maxToRenderPerBatch={4}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <>
              <View style={[commonStyles.row, styles.titleRow]}>
                <Heading variant="title" style={commonStyles.fill}>
                  {t('lands.title')}
                </Heading>
                {lands.some(land => land.findCount > 0) && (
                  <Button
                    label={t('finds.all')}
                    icon={SearchIcon}
                    variant="outline"
                    onPress={() => navigation.navigate('Finds')}
                    style={styles.link}
                  />
                )}
              </View>
              <BackupReminder />
            </>
          }
          ListEmptyComponent={
            <MessageView
              icon={MapIcon}
              title={t('lands.emptyTitle')}
              message={t('lands.emptyMessage')}
            >
              <View style={styles.emptyActions}>
                <Button
                  label={t('lands.create')}
                  icon={PlusIcon}
                  onPress={openLandForm}
                />
                <RestoreButton />
              </View>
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
  titleRow: { minHeight: SIZES.touchTarget, marginLeft: 4, marginVertical: 7 },
  emptyActions: { gap: 8 },
  link: { borderWidth: 0, paddingHorizontal: 4 },
});
