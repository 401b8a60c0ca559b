import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZES } from '../../stylesheets/theme';
import { Screen } from '../app/Screen';
import { Heading } from '../generic/AppText';
import { SearchableList } from '../lists/SearchableList';
import { useFindList } from './use-find-list';

/** The finds of every land. */
export const FindsScreen = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen>
      <SearchableList
        header={
          <Heading variant="title" style={styles.title}>
            {t('finds.all')}
          </Heading>
        }
        {...useFindList()}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  title: { margin: SIZES.screenPadding, marginBottom: 2 },
});
