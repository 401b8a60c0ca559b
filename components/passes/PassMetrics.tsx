import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RoundedPass } from '../../models/pass-rounding';
import { commonStyles, useTheme } from '../../stylesheets/theme';
import { formatArea, formatDuration } from '../../translation/measurements';
import { useUnits } from '../app/app-context';
import { useIsRebuilding } from '../events/RebuildProgress';
import { AppText, Caption } from '../generic/AppText';
import { PauseIcon, ScissorsIcon } from '../generic/icons';
import type { IconComponent } from '../generic/icons';
import { formatPassLength, formatPassStart } from './pass-texts';

const Note = ({
  icon: Icon,
  text,
}: {
  icon: IconComponent;
  text: string;
}): ReactElement => (
  <View style={styles.note}>
    <Icon size={14} color={useTheme().secondaryText} />
    <Caption style={commonStyles.shrink}>{text}</Caption>
  </View>
);

/** A pass's start, active duration, distance and added area, and the time that is not in them. */
export const PassMetrics = ({ pass }: { pass: RoundedPass }): ReactElement => {
  const { t } = useTranslation();
  const units = useUnits();
  const isRebuilding = useIsRebuilding(pass.eventId);
  const { duration, distance } = formatPassLength(pass, units);
  return (
    <View style={styles.metrics}>
      <View style={styles.columns}>
        <View style={commonStyles.fill}>
          <View style={styles.line}>
            <AppText variant="strong" color="accent" style={styles.name}>
              {t('passes.name', { index: pass.index })}
            </AppText>
            <Caption>{formatPassStart(pass)}</Caption>
          </View>
          <View style={styles.line}>
            <Caption color="text">{`${duration} ·`}</Caption>
            <Caption color="text">{distance}</Caption>
          </View>
        </View>
        <Caption maxFontSizeMultiplier={1.3} style={styles.area}>
          <AppText variant="value" maxFontSizeMultiplier={1.3}>
            {isRebuilding
              ? t('common.pendingValue')
              : `+${formatArea(pass.addedAreaM2, units)}`}
          </AppText>
          {`\n${t('passes.addedAreaScope')}`}
        </Caption>
      </View>
      {pass.pausedDurationS >= 1 && (
        <Note
          icon={PauseIcon}
          text={t('passes.paused', {
            duration: formatDuration(pass.pausedDurationS),
          })}
        />
      )}
      {pass.trim && (
        <Note
          icon={ScissorsIcon}
          text={t('passes.trimmed', {
            duration: formatDuration(pass.trimmedDurationS),
          })}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  metrics: { flex: 1, paddingVertical: 8 },
  columns: { flexDirection: 'row', gap: 8 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 4,
  },
  name: { marginRight: 4 },
  area: { textAlign: 'right' },
  note: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
