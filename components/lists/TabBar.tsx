import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  commonStyles,
  createThemedStyles,
  SIZES,
} from '../../stylesheets/theme';
import { AppText } from '../generic/AppText';
import { Touchable } from '../generic/Touchable';

type Props<Value> = {
  tabs: { value: Value; label: string; accessibilityLabel: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export const TabBar = <Value extends string>({
  tabs,
  value,
  onChange,
}: Props<Value>): ReactElement => {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-label={tab.accessibilityLabel}
            aria-selected={isSelected}
            style={[
              commonStyles.centered,
              styles.tab,
              isSelected && styles.selected,
            ]}
            onPress={() => onChange(tab.value)}
          >
            <AppText
              variant="strong"
              color={isSelected ? 'accent' : 'secondaryText'}
              maxFontSizeMultiplier={1.4}
            >
              {tab.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(theme => ({
  bar: {
    flexDirection: 'row',
    marginHorizontal: SIZES.screenPadding,
    marginTop: 4,
  },
  tab: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderBottomColor: theme.divider,
  },
  selected: {
    paddingBottom: 0,
    borderBottomWidth: 3,
    borderBottomColor: theme.accent,
  },
}));
