import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { parseCalendarDate } from '../../models/calendar-date';
import type { EventDetail } from '../../models/read-models';
import { commonStyles, createThemedStyles } from '../../stylesheets/theme';
import { formatDate, formatNumber } from '../../translation/locale-formats';
import { formatArea } from '../../translation/measurements';
import { useUnits } from '../app/app-context';
import { useIsRebuilding } from '../events/RebuildProgress';
import { AppText, Caption } from '../generic/AppText';
import { useIsNarrow } from '../generic/use-is-narrow';
import { FootprintThumbnail } from '../map/FootprintThumbnail';

/** The footprint picture beside the date, the pass count and the area. */
export const SummaryHeader = ({
  event,
}: {
  event: EventDetail;
}): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const units = useUnits();
  const isNarrow = useIsNarrow();
  const isRebuilding = useIsRebuilding(event.id);
  const date = parseCalendarDate(event.date);
  const count = event.passCount;
  return (
    <View style={styles.header}>
      <FootprintThumbnail
        geoJson={event.footprintGeoJson}
        style={isNarrow ? styles.narrowPicture : styles.picture}
      />
      <View style={styles.column}>
        <View style={[commonStyles.row, styles.datePanel]}>
          <View style={commonStyles.fill}>
            <Caption maxFontSizeMultiplier={1.2}>
              {formatDate(date, 'weekday')}
            </Caption>
            <AppText
              variant={isNarrow ? 'label' : 'strong'}
              maxFontSizeMultiplier={1.2}
            >
              {formatDate(date)}
            </AppText>
          </View>
          <View
            accessible
            role="group"
            aria-label={t('counts.passes', { count })}
            style={styles.passCount}
          >
            <AppText
              variant="brand"
              color="onPrimary"
              maxFontSizeMultiplier={1.2}
            >
              {formatNumber(count)}
            </AppText>
            <Caption color="onPrimary" maxFontSizeMultiplier={1.2}>
              {t('summary.passUnit', { count })}
            </Caption>
          </View>
        </View>
        <View>
          <AppText variant="metric" maxFontSizeMultiplier={1.2}>
            {isRebuilding
              ? t('common.pendingValue')
              : formatArea(event.coveredAreaM2, units)}
          </AppText>
          <Caption>{t('summary.coveredArea')}</Caption>
        </View>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  header: { flexDirection: 'row', gap: 12 },
  picture: { width: '40%' },
  narrowPicture: { width: '32%' },
  column: { flex: 1, gap: 8 },
  datePanel: {
    padding: 4,
    paddingLeft: 10,
    borderRadius: 8,
    backgroundColor: theme.panel,
  },
  passCount: {
    minWidth: 58,
    alignItems: 'center',
    padding: 4,
    borderRadius: 6,
    backgroundColor: theme.primary,
  },
}));
