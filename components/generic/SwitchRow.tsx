import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { commonStyles, SIZES, useTheme } from '../../stylesheets/theme';
import { AppText } from './AppText';
import { blockSecondTap } from './double-tap-guard';
import { GuardedPressable } from './Touchable';

type Props = {
  label: string;
  symbol?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch's touch target. */
export const SwitchRow = ({
  label,
  symbol,
  value,
  onChange,
}: Props): ReactElement => {
  const theme = useTheme();
  return (
    <GuardedPressable
      accessible={false}
      tabIndex={-1}
      style={[commonStyles.row, styles.row]}
      onPress={() => onChange(!value)}
    >
      {symbol}
      <AppText style={commonStyles.fill}>{label}</AppText>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={isOn => {
          blockSecondTap();
          onChange(isOn);
        }}
        trackColor={{ true: theme.accent, false: theme.fieldBorder }}
        thumbColor={theme.onPrimary}
      />
    </GuardedPressable>
  );
};

const styles = StyleSheet.create({ row: { minHeight: SIZES.touchTarget } });
