import type { ExportLocale } from '../../formats/export-source';
import { en } from '../../translation/resources/en';

export const ENGLISH_EXPORT_LOCALE: ExportLocale = {
  labels: en.exchange.labels,
  findTypeNames: en.finds.types,
  decimalSeparator: '.',
};
