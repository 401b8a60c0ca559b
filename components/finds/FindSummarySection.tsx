import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FindType } from '../../models';
import type { FindSummary } from '../../models/find';
import { DEFAULT_MARKERS } from '../../models/markers';
import type { EventOverview } from '../../models/read-models';
import { commonStyles, SIZES, useTheme } from '../../stylesheets/theme';
import { getFindTitle } from '../../translation/find-name';
import { formatNumber } from '../../translation/locale-formats';
import { AppText, Caption, Heading } from '../generic/AppText';
import { ChevronRightIcon } from '../generic/icons';
import { Touchable } from '../generic/Touchable';
import { PhotoStrip } from '../photos/PhotoStrip';
import { FindChooser } from './FindChooser';
import { MarkerDisc } from './MarkerDisc';
import { useOpenFind } from './use-open-find';

/** Leaves room for the count after the longest bar. */
const MAX_BAR_PERCENT = 70;

type BarProps = {
  type: FindType;
  count: number;
  maxCount: number;
  onPress: () => void;
};

const FindTypeBar = ({
  type,
  count,
  maxCount,
  onPress,
}: BarProps): ReactElement => {
  const { t } = useTranslation();
  const label = t(`finds.types.${type}`);
  const marker = DEFAULT_MARKERS[type];
  return (
    <Touchable
      aria-label={`${label} ${count}`}
      style={[commonStyles.row, styles.row]}
      onPress={onPress}
    >
      <MarkerDisc {...marker} />
      <AppText maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </AppText>
      <View style={[commonStyles.row, commonStyles.fill]}>
        <View
          style={[
            styles.bar,
            {
              width: `${(MAX_BAR_PERCENT * count) / maxCount}%`,
              backgroundColor: marker.markerColor,
            },
          ]}
        />
        <AppText variant="value" maxFontSizeMultiplier={1.2}>
          {formatNumber(count)}
        </AppText>
      </View>
      <ChevronRightIcon size={20} color={useTheme().secondaryText} />
    </Touchable>
  );
};

type Props = { event: EventOverview; summary: FindSummary };

/** An event's finds by type, and their photos. Each leads to its finds. */
export const FindSummarySection = ({
  event,
  summary: { typeCounts, photos },
}: Props): ReactElement => {
  const { t } = useTranslation();
  const openFind = useOpenFind();
  const [listedFindIds, setListedFindIds] = useState<string[] | null>(null);
  return (
    <View style={styles.section}>
      <Heading>{t('counts.finds', { count: event.findCount })}</Heading>
      <View>
        {event.findCount === 0 && <Caption>{t('summary.noFinds')}</Caption>}
        {typeCounts.map(({ type, count, findIds }) => (
          <FindTypeBar
            key={type}
            type={type}
            count={count}
            maxCount={typeCounts[0].count}
            onPress={() =>
              count === 1 ? openFind(findIds[0]) : setListedFindIds(findIds)
            }
          />
        ))}
      </View>
      <PhotoStrip
        photos={photos}
        getPhotoLink={index => ({
          label: t('photos.openFind', { title: getFindTitle(photos[index]) }),
          onPress: () => openFind(photos[index].findId),
        })}
      />
      {listedFindIds && (
        <FindChooser
          findIds={listedFindIds}
          onChoose={openFind}
          onClose={() => setListedFindIds(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: 4 },
  row: { minHeight: SIZES.touchTarget },
  label: { width: 72 },
  bar: { minWidth: 4, height: 16, borderRadius: 3 },
});
