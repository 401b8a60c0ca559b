import { memoize } from 'es-toolkit/function';
import type { FindListItem } from '../../models/find';
import { formatFindNumber, getFindName } from '../../translation/find-name';
import { formatDate } from '../../translation/locale-formats';

/** The returned function joins everything that a find's row shows, with its whole notes. */
export const createSearchTextGetter = (
  isLandShown: boolean,
): ((find: FindListItem) => string) => {
  // Intl and i18next are too slow on Hermes to call for each of thousands of finds.
  const getDateText = memoize(
    (date: Date) => `${formatDate(date)} ${formatDate(date, 'month')}`,
    { getCacheKey: date => date.toDateString() },
  );
  const getName = memoize(getFindName, {
    getCacheKey: ({ type, customLabel }) => `${type} ${customLabel}`,
  });
  return find =>
    [
      getName(find),
      formatFindNumber(find.findNumber),
      find.notes,
      getDateText(new Date(find.foundAt)),
      find.eventName,
      isLandShown ? find.landName : null,
    ].join('\n');
};
