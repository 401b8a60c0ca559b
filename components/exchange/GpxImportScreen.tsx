import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ImportError } from '../../formats/import-error';
import { logError } from '../../services/errors';
import type {
  ImportSummary,
  PendingImport,
} from '../../services/exchange/types';
import { commonStyles } from '../../stylesheets/theme';
import { useServices } from '../app/app-context';
import { Screen } from '../app/Screen';
import { useProgressTask } from '../app/use-progress-task';
import { Button } from '../generic/Button';
import { CircleAlertIcon, FileInputIcon } from '../generic/icons';
import { MessageView } from '../generic/MessageView';
import { useSingleFlight } from '../generic/use-single-flight';
import type { ScreenProps } from '../navigation';
import { appendOmissions, describeReadFailure } from './import-texts';
import { ImportForm } from './ImportForm';

type Rejection = { title: string; message: string };

export const GpxImportScreen = ({
  route,
}: ScreenProps<'GpxImport'>): ReactElement => {
  const { t } = useTranslation();
  const { exchange } = useServices();
  const runTask = useProgressTask();
  const [pendingImport, setPendingImport] = useState<PendingImport | null>(
    null,
  );
  const [rejection, setRejection] = useState<Rejection | null>(null);

  useEffect(
    () => () => {
      pendingImport?.releaseFile();
    },
    [pendingImport],
  );

  const describeEmptyImport = (summary: ImportSummary): Rejection =>
    summary.duplicates
      ? {
          title: t('exchange.duplicateTitle'),
          message: t('exchange.duplicateMessage', {
            name: summary.duplicates.landName,
          }),
        }
      : {
          title: t('exchange.nothingTitle'),
          message: appendOmissions(t('exchange.nothingMessage'), summary),
        };

  const chooseFile = useSingleFlight(async () => {
    try {
      const picked = await runTask(t('exchange.reading'), options =>
        exchange.pickGpxFile(route.params.landId, options),
      );
      if (picked?.summary.eventDates.length === 0) {
        setRejection(describeEmptyImport(picked.summary));
        await picked.releaseFile();
      } else {
        setPendingImport(picked);
      }
    } catch (error) {
      if (!(error instanceof ImportError)) {
        logError('read a GPX file', error);
      }
      setRejection({
        title: t('exchange.rejectedTitle'),
        message: describeReadFailure(error),
      });
    }
  });

  return pendingImport ? (
    <ImportForm {...pendingImport} />
  ) : (
    <Screen>
      <ScrollView aria-live="polite" contentContainerStyle={commonStyles.grow}>
        <MessageView
          icon={rejection ? CircleAlertIcon : FileInputIcon}
          title={rejection?.title ?? t('exchange.import')}
          message={rejection?.message ?? t('exchange.importMessage')}
        >
          <Button
            label={t(
              rejection ? 'exchange.chooseAnotherFile' : 'exchange.chooseFile',
            )}
            onPress={() => chooseFile()}
          />
        </MessageView>
      </ScrollView>
    </Screen>
  );
};
