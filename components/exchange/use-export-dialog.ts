import { useTranslation } from 'react-i18next';
import { EXPORT_FORMATS } from '../../services/exchange/types';
import type { ExportFormat, ExportTarget } from '../../services/exchange/types';
import { decimalSeparator } from '../../translation/locale-formats';
import { useServices } from '../app/app-context';
import { useProgressTask } from '../app/use-progress-task';
import { useReportFailure } from '../forms/failure-messages';
import { useShowDialog } from '../generic/DialogProvider';
import {
  LayersIcon,
  ListIcon,
  MapIcon,
  Navigation2Icon,
} from '../generic/icons';

const FORMAT_ICONS = {
  kml: MapIcon,
  csv: ListIcon,
  gpx: Navigation2Icon,
  geojson: LayersIcon,
};

/** The returned function asks for a format, and then shares the export. */
export const useExportDialog = (): ((target: ExportTarget) => void) => {
  const { t } = useTranslation();
  const { exchange } = useServices();
  const showDialog = useShowDialog();
  const runTask = useProgressTask();
  const reportFailure = useReportFailure();

  const shareExport = (target: ExportTarget, format: ExportFormat): void => {
    const locale = {
      labels: t('exchange.labels', { returnObjects: true }),
      findTypeNames: t('finds.types', { returnObjects: true }),
      decimalSeparator,
    };
    runTask(t('exchange.exporting'), (options, { closeDialog }) =>
      exchange.shareExport(target, format, locale, {
        ...options,
        onPrepared: closeDialog,
      }),
    ).catch(error =>
      reportFailure(
        {
          title: t('exchange.exportFailed'),
          description: `export ${target.type} ${target.id} as ${format}`,
        },
        error,
      ),
    );
  };

  return target =>
    showDialog({
      title: t('exchange.exportTitle', { context: target.type }),
      message: t('exchange.exportMessage'),
      dismissLabel: t('common.cancel'),
      items: EXPORT_FORMATS.map(format => ({
        label: t(`exchange.formats.${format}`),
        detail: t(`exchange.formatContents.${format}`),
        icon: FORMAT_ICONS[format],
        onPress: () => shareExport(target, format),
      })),
    });
};
