import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { commonStyles, SIZES, useTheme } from '../../stylesheets/theme';
import { AppText } from './AppText';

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
    <Pressable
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
        onValueChange={onChange}
        trackColor={{ true: theme.accent, false: theme.fieldBorder }}
        thumbColor={theme.onPrimary}
      />
    </Pressable>
  );
};

const styles = StyleSheet.create({ row: { minHeight: SIZES.touchTarget } });
