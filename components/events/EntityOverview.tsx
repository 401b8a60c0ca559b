import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EventOverview, LandOverview } from '../../models/read-models';
import { commonStyles } from '../../stylesheets/theme';
import { formatArea } from '../../translation/measurements';
import { FootprintThumbnail } from '../map/FootprintThumbnail';
import { useServiceQuery } from '../app/queries';
import { useUnits } from '../app/app-context';
import { AppText, Caption } from '../generic/AppText';
import { CountPill } from '../generic/CountPill';
import { useIsNarrow } from '../generic/use-is-narrow';

type Props = {
  entity: LandOverview | EventOverview;
  subtitle: string;
  /** Replaces the covered area. */
  areaText?: string;
  /** The line below `subtitle`. */
  children: ReactNode;
};

/** The content of a land's card or an event's row. */
export const EntityOverview = ({
  entity,
  subtitle,
  areaText,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const units = useUnits();
  const isNarrow = useIsNarrow();
  const outline = useServiceQuery(['outline', entity.id], ({ footprints }) =>
    footprints.getOutline({
      type: 'landId' in entity ? 'event' : 'land',
      id: entity.id,
    }),
  );
  const findPill = (
    <CountPill label={t('counts.finds', { count: entity.findCount })} />
  );
  const area = entity.coveredAreaM2 > 0 && (
    <Caption>{areaText ?? formatArea(entity.coveredAreaM2, units)}</Caption>
  );
  return (
    <View style={styles.overview}>
      <FootprintThumbnail
        geoJson={outline.data ?? null}
        style={[styles.thumbnail, isNarrow && styles.narrowThumbnail]}
      />
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          <AppText variant="strong" style={styles.name}>
            {entity.name}
          </AppText>
          {!isNarrow && findPill}
        </View>
        <View style={styles.line}>
          <Caption>{subtitle}</Caption>
          {!isNarrow && area}
        </View>
        {children}
        {isNarrow && (
          <View style={[commonStyles.wrappingRow, commonStyles.row]}>
            {findPill}
            {area}
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  overview: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  thumbnail: { width: 76, height: 66 },
  narrowThumbnail: { width: 66 },
  lines: { flex: 1, gap: 2 },
  name: { flex: 1, minWidth: 0 },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
