import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EventStatus } from '../../models';
import { useTheme } from '../../stylesheets/theme';
import { AppText } from '../generic/AppText';

export const StatusLabel = ({
  status,
}: {
  status: EventStatus;
}): ReactElement => {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <View style={styles.label}>
      <View style={[styles.dot, { backgroundColor: theme[status] }]} />
      <AppText variant="label" color={status} maxFontSizeMultiplier={1.3}>
        {t(`events.status.${status}`)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
