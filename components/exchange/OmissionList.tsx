import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImportSummary } from '../../services/exchange/types';
import { AppText, Caption } from '../generic/AppText';
import { listOmissions } from './import-texts';

export const OmissionList = ({
  summary,
}: {
  summary: ImportSummary;
}): ReactElement | null => {
  const { t } = useTranslation();
  const lines = listOmissions(summary);
  return lines.length === 0 ? null : (
    <View style={styles.list}>
      <AppText role="heading" variant="label" color="accent">
        {t('exchange.omitted')}
      </AppText>
      {lines.map(line => (
        <Caption key={line}>{line}</Caption>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ list: { gap: 6 } });
