import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Timestamp } from '../../models';
import { roundCoverage } from '../../models/boundary-coverage';
import type { BoundaryCoverage } from '../../models/boundary-coverage';
import type { LandOverview } from '../../models/read-models';
import { createThemedStyles, SIZES } from '../../stylesheets/theme';
import { i18n } from '../../translation';
import { formatDate } from '../../translation/locale-formats';
import { formatCoveredSince } from '../boundary/coverage-text';
import { Caption } from '../generic/AppText';
import { EntityOverview } from '../events/EntityOverview';
import { Touchable } from '../generic/Touchable';
import { useAppNavigation } from '../navigation';

const formatLastVisit = (
  lastVisitedAt: Timestamp | null,
  todayMs: number,
): string => {
  if (lastVisitedAt === null) {
    return i18n.t('lands.notVisited');
  }
  const date = new Date(lastVisitedAt);
  switch (differenceInCalendarDays(todayMs, date)) {
    case 0:
      return i18n.t('lands.visitedToday');
    case 1:
      return i18n.t('lands.visitedYesterday');
    default:
      return i18n.t('lands.visitedOn', { date: formatDate(date) });
  }
};

type Props = {
  land: LandOverview;
  coverage?: BoundaryCoverage | null;
  todayMs: number;
};

export const LandCard = memo(({ land, coverage, todayMs }: Props) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Touchable
      style={useStyles().card}
      onPress={() => navigation.navigate('LandDetail', { landId: land.id })}
    >
      <EntityOverview
        entity={land}
        subtitle={t('counts.events', { count: land.eventCount })}
        areaText={
          coverage
            ? t('coverage.share', {
                percent: roundCoverage(coverage).covered.percent,
              })
            : undefined
        }
      >
        <Caption>{formatLastVisit(land.lastVisitedAt, todayMs)}</Caption>
        {land.coveredSince !== null && (
          <Caption>
            {formatCoveredSince(land.coveredSince, 'coveredSince')}
          </Caption>
        )}
      </EntityOverview>
    </Touchable>
  );
});

const useStyles = createThemedStyles(theme => ({
  card: {
    marginBottom: 12,
    padding: 10,
    borderRadius: SIZES.radius,
    borderWidth: 1,
    borderColor: theme.divider,
  },
}));
