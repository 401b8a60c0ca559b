import { i18n } from '.';
import type { Find } from '../models';

export const getFindName = ({
  type,
  customLabel,
}: Pick<Find, 'type' | 'customLabel'>): string =>
  customLabel ?? i18n.t(`finds.types.${type}`);
