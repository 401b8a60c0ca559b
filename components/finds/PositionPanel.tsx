import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Find } from '../../models';
import { getGridReference } from '../../models/grid-reference';
import { createThemedStyles, SIZES } from '../../stylesheets/theme';
import { formatCoordinate } from '../../translation/measurements';
import { useUnits } from '../app/app-context';
import { AppText, Caption } from '../generic/AppText';
import { useIsNarrow } from '../generic/use-is-narrow';
import { FindDirection } from './FindDirection';
import { formatPositionAccuracy } from './position-text';

const TEXT_PROPS = { selectable: true, maxFontSizeMultiplier: 1.3 };

type Props = { find: Find; isCompassOn: boolean };

/** The way to `find`, and its position as selectable text. */
export const PositionPanel = ({ find, isCompassOn }: Props): ReactElement => {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const gridReference = getGridReference(find);
  const accuracy = formatPositionAccuracy(find, useUnits());
  return (
    <View style={styles.panel}>
      <FindDirection target={find} isCompassOn={isCompassOn} />
      <View style={styles.position}>
        {gridReference !== null && (
          <AppText
            {...TEXT_PROPS}
            variant={isNarrow ? 'label' : 'strong'}
            style={styles.gridReference}
          >
            {gridReference}
          </AppText>
        )}
        <View style={styles.coordinate}>
          <Caption {...TEXT_PROPS}>{formatCoordinate(find)}</Caption>
          {accuracy !== null && <Caption {...TEXT_PROPS}>{accuracy}</Caption>}
        </View>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: SIZES.radius,
    backgroundColor: theme.panel,
  },
  position: { flexGrow: 1, flexBasis: 128 },
  gridReference: { textAlign: 'right' },
  coordinate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
}));
