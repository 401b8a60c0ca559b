import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { commonStyles, SIZES, useTheme } from '../../stylesheets/theme';
import { AppText } from './AppText';
import { CheckIcon } from './icons';
import type { IconComponent } from './icons';
import { Touchable } from './Touchable';

export type MenuItem = {
  label: string;
  icon?: IconComponent;
  /** Set on every item of a single-choice menu. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress: () => void;
};

export const MenuRow = ({
  label,
  icon: Icon,
  isSelected,
  isDestructive,
  onPress,
}: MenuItem): ReactElement => {
  const theme = useTheme();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={styles.row}
      onPress={onPress}
    >
      {Icon && (
        <Icon size={22} color={isDestructive ? theme.error : theme.accent} />
      )}
      <AppText
        variant={isSelected ? 'strong' : 'body'}
        color={isDestructive ? 'error' : 'text'}
        style={commonStyles.fill}
      >
        {label}
      </AppText>
      {isSelected && <CheckIcon size={22} color={theme.accent} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
});
