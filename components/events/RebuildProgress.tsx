import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../stylesheets/theme';
import { useServices } from '../app/app-context';
import { Caption } from '../generic/AppText';
import { useVisibleStore } from '../app/live-state';

/** Renders nothing unless the footprint of `eventId` is being rebuilt, or cannot be. */
export const RebuildProgress = ({
  eventId,
}: {
  eventId: string;
}): ReactElement | null => {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = useVisibleStore(useServices().footprints.store, state => {
    const progress = state.rebuildProgress[eventId];
    return typeof progress === 'number' ? Math.floor(progress * 100) : progress;
  });
  if (percent === undefined) {
    return null;
  }
  if (percent === 'failed') {
    return (
      <Caption role="alert" color="error">
        {t('events.mergeFailed')}
      </Caption>
    );
  }
  const label = t('events.rebuilding', { percent });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Caption>{label}</Caption>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  track: { marginTop: 4, borderRadius: 2, backgroundColor: theme.divider },
  bar: { height: 4, borderRadius: 2, backgroundColor: theme.accent },
}));
