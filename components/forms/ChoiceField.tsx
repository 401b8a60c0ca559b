import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { DimensionValue } from 'react-native';
import {
  commonStyles,
  createThemedStyles,
  SIZES,
} from '../../stylesheets/theme';
import { AppText } from '../generic/AppText';
import { Touchable } from '../generic/Touchable';
import { Field } from './Field';

type Props<Value> = {
  label: string;
  options: { value: Value; label: string; symbol?: ReactNode }[];
  value: Value;
  onChange: (value: Value) => void;
  columnCount: number;
  /** Shows only each option's symbol; its label remains the accessible name. */
  isSymbolOnly?: boolean;
};

export const ChoiceField = <Value extends string>({
  label,
  options,
  value,
  onChange,
  columnCount,
  isSymbolOnly,
}: Props<Value>): ReactElement => {
  const styles = useStyles();
  // Too wide for one more column; each option then grows to fill the row.
  const flexBasis: DimensionValue = `${100 / (columnCount + 1)}%`;
  return (
    <Field label={label}>
      <View
        role="radiogroup"
        aria-label={label}
        style={commonStyles.wrappingRow}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              style={[
                commonStyles.centered,
                styles.option,
                isSelected && styles.selected,
                { flexBasis },
              ]}
              onPress={() => onChange(option.value)}
            >
              {option.symbol}
              {!isSymbolOnly && (
                <AppText
                  variant={isSelected ? 'strong' : 'body'}
                  color={isSelected ? 'accent' : 'text'}
                  maxFontSizeMultiplier={1.3}
                >
                  {option.label}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
};

const useStyles = createThemedStyles(theme => ({
  option: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    gap: 2,
    paddingVertical: 8,
    borderRadius: SIZES.radius,
    borderWidth: 1,
    borderColor: theme.divider,
    paddingHorizontal: 1,
  },
  selected: {
    paddingVertical: 7,
    paddingHorizontal: 0,
    borderWidth: 2,
    borderColor: theme.accent,
    backgroundColor: theme.panel,
  },
}));
