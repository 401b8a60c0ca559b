import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { roundPassMetrics } from '../../models/pass-rounding';
import type { EventDetail } from '../../models/read-models';
import {
  commonStyles,
  createThemedStyles,
  SIZES,
} from '../../stylesheets/theme';
import { PassMetrics } from '../passes/PassMetrics';
import { useUnits } from '../app/app-context';
import { Caption, Heading } from '../generic/AppText';
import { Button } from '../generic/Button';
import { ClipboardListIcon, PencilIcon } from '../generic/icons';
import { Touchable } from '../generic/Touchable';
import { useAppNavigation } from '../navigation';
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
  const units = useUnits();
  const navigation = useAppNavigation();
  const { id: eventId, landId, passes, status } = useLiveEvent(event).event;
  return (
    <View style={styles.details}>
      <View>
        <Heading>{t('passes.title')}</Heading>
        <Caption style={styles.hint}>
          {t(passes.length === 0 ? 'passes.empty' : 'passes.selectHint')}
        </Caption>
        {roundPassMetrics(passes, units).map(pass => {
          const isDrawn = pass.id === drawnPassId;
          return (
            <Touchable
              key={pass.id}
              role="radio"
              aria-checked={isDrawn}
              style={[styles.pass, isDrawn && styles.drawnPass]}
              onPress={() => onPassPress(pass.id)}
            >
              <View style={[styles.radio, isDrawn && styles.checkedRadio]} />
              <PassMetrics pass={pass} />
            </Touchable>
          );
        })}
      </View>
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
  hint: { marginBottom: 4 },
  pass: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    borderRadius: SIZES.radius,
  },
  drawnPass: { backgroundColor: theme.panel },
  radio: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: theme.fieldBorder,
  },
  checkedRadio: { borderWidth: 6, borderColor: theme.accent },
}));
