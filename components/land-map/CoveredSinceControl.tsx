import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CalendarDate, Land } from '../../models';
import { parseCalendarDate, toCalendarDate } from '../../models/calendar-date';
import { calendarDateSchema } from '../../models/values';
import { commonStyles, useTheme } from '../../stylesheets/theme';
import { formatDate } from '../../translation/locale-formats';
import { usePlatformComponents, useServices } from '../app/app-context';
import { useReportFailure } from '../forms/failure-messages';
import { AppText, Caption } from '../generic/AppText';
import { Button } from '../generic/Button';
import { Dialog } from '../generic/Dialog';
import { ChevronDownIcon } from '../generic/icons';
import { Touchable } from '../generic/Touchable';
import { useIsNarrow } from '../generic/use-is-narrow';

const MAX_FONT_SCALE = 1.3;

type DialogProps = {
  initialDate: CalendarDate | null;
  onSelect: (date: CalendarDate | null) => void;
  onDismiss: () => void;
};

const CoveredSinceDialog = ({
  initialDate,
  onSelect,
  onDismiss,
}: DialogProps): ReactElement => {
  const { t } = useTranslation();
  const { DatePicker } = usePlatformComponents();
  const today = toCalendarDate(useServices().clock.getTimeMs());
  const [date, setDate] = useState(initialDate ?? today);
  const isValid = calendarDateSchema.safeParse(date).success && date <= today;
  return (
    <Dialog
      title={t('coverage.sinceTitle')}
      message={t('coverage.sinceMessage')}
      onDismiss={onDismiss}
      footer={
        <>
          <Button
            label={t('coverage.useDate')}
            disabled={!isValid}
            onPress={() => onSelect(date)}
          />
          {initialDate !== null && (
            <Button
              label={t('coverage.anyDate')}
              variant="outline"
              onPress={() => onSelect(null)}
            />
          )}
          <Button
            label={t('common.cancel')}
            variant="outline"
            onPress={onDismiss}
          />
        </>
      }
    >
      <DatePicker
        value={date}
        accessibilityLabel={t('coverage.dateLabel')}
        onChange={setDate}
      />
      {!isValid && (
        <Caption role="alert" color="error">
          {t('coverage.futureDate')}
        </Caption>
      )}
    </Dialog>
  );
};

export const CoveredSinceControl = ({
  land: { id, coveredSince },
}: {
  land: Land;
}): ReactElement => {
  const { t } = useTranslation();
  const theme = useTheme();
  const { lands } = useServices();
  const reportFailure = useReportFailure();
  const variant = useIsNarrow() ? 'label' : 'strong';
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const valueText = coveredSince
    ? formatDate(parseCalendarDate(coveredSince))
    : t('coverage.anyDate');

  const saveDate = (date: CalendarDate | null): void => {
    setIsDialogOpen(false);
    lands.setCoveredSince(id, date).catch(error =>
      reportFailure(
        {
          title: t('coverage.sinceFailure'),
          description: `set coveredSince of land ${id}`,
        },
        error,
      ),
    );
  };

  return (
    <>
      <Touchable
        aria-label={`${t('coverage.sinceTitle')} ${valueText}`}
        style={styles.row}
        onPress={() => setIsDialogOpen(true)}
      >
        <AppText
          variant={variant}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={commonStyles.fill}
        >
          {t('coverage.sinceTitle')}
        </AppText>
        <AppText
          variant={variant}
          color="accent"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {valueText}
        </AppText>
        <ChevronDownIcon size={20} color={theme.accent} />
      </Touchable>
      {isDialogOpen && (
        <CoveredSinceDialog
          initialDate={coveredSince}
          onSelect={saveDate}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // The touch target starts below the sheet's handle, and extends over the bar beneath the text.
  row: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginTop: 8,
    paddingBottom: 38,
    marginBottom: -28,
  },
});
