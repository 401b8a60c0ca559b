import type { ReactElement } from 'react';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import type { CalendarDate } from '../../models';
import { parseCalendarDate } from '../../models/calendar-date';
import { createSwathEntry, swathEntrySchema } from '../../models/swath-entry';
import type { SwathEntry } from '../../models/swath-entry';
import { logError } from '../../services/errors';
import type { PendingImport } from '../../services/exchange/types';
import { createThemedStyles, SIZES } from '../../stylesheets/theme';
import { decimalSeparator, formatDate } from '../../translation/locale-formats';
import { getSwathUnitLabel } from '../../translation/measurements';
import { useServices } from '../app/app-context';
import { useProgressTask } from '../app/use-progress-task';
import { createResolver } from '../forms/create-resolver';
import { getFailureAdvice } from '../forms/failure-messages';
import { FormScreen } from '../forms/FormScreen';
import { SwathField } from '../forms/TextField';
import { AppText, Caption } from '../generic/AppText';
import { useShowDialog } from '../generic/DialogProvider';
import { useSingleFlight } from '../generic/use-single-flight';
import { useAppNavigation } from '../navigation';
import { describeAdditions, describeResult } from './import-texts';
import { OmissionList } from './OmissionList';

const importFormSchema = z.object({ swathM: swathEntrySchema });

const formatDay = (date: CalendarDate): string =>
  formatDate(parseCalendarDate(date));

export const ImportForm = ({
  summary,
  commitImport,
}: PendingImport): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const showDialog = useShowDialog();
  const runTask = useProgressTask();
  const [saveError, setSaveError] = useState<string | null>(null);
  const { units, defaultSwathM } = useServices().settings.store.getState();
  const form = useForm<{ swathM: SwathEntry }, unknown, { swathM: number }>({
    defaultValues: {
      swathM: createSwathEntry(defaultSwathM, units, decimalSeparator),
    },
    resolver: createResolver(importFormSchema),
  });

  const importFile = async ({ swathM }: { swathM: number }): Promise<void> => {
    setSaveError(null);
    try {
      await runTask(t('exchange.importing'), async options => {
        const result = await commitImport(swathM, options);
        navigation.goBack();
        showDialog({
          title: t('exchange.importedTitle'),
          message: describeResult(result),
        });
      });
    } catch (error) {
      logError('import a GPX file', error);
      setSaveError(t('errors.unchanged', { advice: getFailureAdvice(error) }));
    }
  };
  const saveForm = useSingleFlight(() => form.handleSubmit(importFile)());

  const { eventDates, defaultDate } = summary;
  const first = formatDay(eventDates[0]);
  const last = formatDay(eventDates[eventDates.length - 1]);
  return (
    <FormScreen
      title={t('exchange.import')}
      subtitle={summary.fileName}
      saveLabel={t('exchange.importAction')}
      saveForm={saveForm}
      saveError={saveError}
    >
      <View style={styles.panel}>
        <Caption>{t('exchange.willAdd')}</Caption>
        <AppText variant="heading">{describeAdditions(summary)}</AppText>
        <AppText>
          {first === last ? first : t('exchange.dateRange', { first, last })}
        </AppText>
        {defaultDate !== null && (
          <Caption>
            {t('exchange.defaultDate', { date: formatDay(defaultDate) })}
          </Caption>
        )}
      </View>
      {summary.needsSwath && (
        <SwathField
          control={form.control}
          name="swathM"
          label={t('events.swath', { unit: getSwathUnitLabel(units) })}
          hint={t('form.swathHint')}
        />
      )}
      <OmissionList summary={summary} />
    </FormScreen>
  );
};

const useStyles = createThemedStyles(theme => ({
  panel: {
    gap: 4,
    padding: 14,
    borderRadius: SIZES.radius,
    backgroundColor: theme.panel,
  },
}));
