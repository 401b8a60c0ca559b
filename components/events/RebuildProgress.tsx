import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../app/app-context';
import { Caption } from '../generic/AppText';
import { ProgressBar } from '../generic/ProgressBar';
import { useVisibleStore } from '../app/live-state';

/** True while the areas of `eventId` and its passes are incomplete. */
export const useIsRebuilding = (eventId: string): boolean =>
  useVisibleStore(
    useServices().footprints.store,
    state => typeof state.rebuildProgress[eventId] === 'number',
  );

/** Renders nothing unless the footprint of `eventId` is being rebuilt, or cannot be. */
export const RebuildProgress = ({
  eventId,
}: {
  eventId: string;
}): ReactElement | null => {
  const { t } = useTranslation();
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
  return (
    <ProgressBar
      label={t('events.rebuilding', { percent })}
      percent={percent}
    />
  );
};
