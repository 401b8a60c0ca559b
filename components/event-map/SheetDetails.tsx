import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EventDetail } from '../../models/read-models';
import {
  commonStyles,
  createThemedStyles,
  SIZES,
} from '../../stylesheets/theme';
import { Button } from '../generic/Button';
import { ClipboardListIcon, PencilIcon } from '../generic/icons';
import { useAppNavigation } from '../navigation';
import { PassList } from '../passes/PassList';
import { useLiveEvent } from '../recording/use-live-event';

type Props = {
  event: EventDetail;
  drawnPassId: string | null;
  onPassPress: (passId: string) => void;
  /** The legend. */
  children: ReactNode;
};

/** The expanded sheet: passes, legend and links. */
export const SheetDetails = ({
  event,
  drawnPassId,
  onPassPress,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const liveEvent = useLiveEvent(event).event;
  const { id: eventId, landId, status } = liveEvent;
  return (
    <View style={styles.details}>
      <PassList
        event={liveEvent}
        selection={{ passId: drawnPassId, onPress: onPassPress }}
      />
      {children}
      <View style={commonStyles.wrappingRow}>
        {status !== 'finished' && (
          <Button
            label={t('events.summary')}
            icon={ClipboardListIcon}
            variant="outline"
            onPress={() => navigation.navigate('EventSummary', { eventId })}
            style={commonStyles.grow}
          />
        )}
        <Button
          label={t('events.edit')}
          icon={PencilIcon}
          variant="outline"
          onPress={() => navigation.navigate('EventForm', { landId, eventId })}
          style={commonStyles.grow}
        />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  details: {
    gap: 14,
    padding: SIZES.screenPadding,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: theme.divider,
  },
}));
