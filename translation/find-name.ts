import { i18n } from '.';
import type { FindTitleFields } from '../models/find';
import type { Find } from '../models';

export const getFindName = ({
  type,
  customLabel,
}: Pick<Find, 'type' | 'customLabel'>): string =>
  customLabel ?? i18n.t(`finds.types.${type}`);

/** "#214", without digit grouping. */
export const formatFindNumber = (findNumber: number): string =>
  `#${findNumber}`;

/** "Coin #214". */
export const getFindTitle = (find: FindTitleFields): string =>
  `${getFindName(find)} ${formatFindNumber(find.findNumber)}`;
